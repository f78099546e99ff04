import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../components/common/InitialsAvatar.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { SetupList } from '../../components/setup/SetupList.jsx';
import { useLiveQuery } from '../../hooks/staff/useLiveQuery.js';
import { useStaffUser } from '../../hooks/staff/useStaffUser.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { STAFF_USERS_QUERY } from '../../services/api/queries/setupQueries.js';
import { sortActiveFirst } from '../../utils/textSorting.js';

export function StaffUserListScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { uid } = useStaffUser();
  const query = useLiveQuery(STAFF_USERS_QUERY);
  const staffUsers = sortActiveFirst(query.records, 'display_name');
  const getRoleName = (staffUser) => t(`common:roles.${staffUser.role}`);

  const renderRow = (staffUser) => (
    <ListRow
      leading={<InitialsAvatar name={staffUser.display_name} />}
      title={
        staffUser.id === uid
          ? t('staffUsers.you', { name: staffUser.display_name })
          : staffUser.display_name
      }
      subtitle={`${getRoleName(staffUser)}\n${staffUser.email}`}
      pill={staffUser.active ? null : { label: t('staffUsers.deactivated') }}
      onPress={() => navigation.navigate(SETUP_ROUTES.staffUserForm, { id: staffUser.id })}
    />
  );

  return (
    <SetupList
      name="staffUsers"
      query={query}
      records={staffUsers}
      onAdd={() => navigation.navigate(SETUP_ROUTES.staffInvite)}
      getSearchTexts={(staffUser) => [
        staffUser.display_name,
        staffUser.email,
        getRoleName(staffUser),
      ]}
      header={
        staffUsers.length === 1 && (
          <NoticeBanner title={t('staffUsers.addFirst')} message={t('staffUsers.aloneMessage')} />
        )
      }
      renderRow={renderRow}
    />
  );
}
