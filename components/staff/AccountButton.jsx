import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/common/useTheme.js';
import { useStaffUser } from '../../hooks/staff/useStaffUser.js';
import { STAFF_ROUTES } from '../../navigation/routes/appRoutes.js';
import { InitialsAvatar } from '../common/InitialsAvatar.jsx';
import { TouchSurface } from '../common/TouchSurface.jsx';

export function AccountButton() {
  const { t } = useTranslation('account');
  const { sizes } = useTheme();
  const navigation = useNavigation();
  const user = useStaffUser();
  return (
    <TouchSurface label={t('title')} onPress={() => navigation.navigate(STAFF_ROUTES.account)}>
      <InitialsAvatar name={user.display_name} size={sizes.target} />
    </TouchSurface>
  );
}
