import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLES } from '@shiftmark/domain';
import { useStaffUser } from '../../../hooks/staff/useStaffUser.js';
import { SETUP_ROUTES } from '../../../navigation/routes/setupRoutes.js';
import { EmptyState } from '../../common/EmptyState.jsx';

/** An empty state that Setup resolves. Only an admin gets the button that leads there. */
export function SetupPrompt({ actionLabel, ...emptyStateProps }) {
  const navigation = useNavigation();
  const isAdmin = ADMIN_ROLES.includes(useStaffUser().role);
  const action = {
    icon: 'add',
    label: actionLabel,
    onPress: () => navigation.navigate(SETUP_ROUTES.tab),
  };
  return <EmptyState action={isAdmin ? action : undefined} {...emptyStateProps} />;
}
