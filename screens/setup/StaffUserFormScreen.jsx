import { staffProfileSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ConfirmedActionRow } from '../../components/setup/ConfirmedActionRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { StaffProfileFields } from '../../components/setup/StaffProfileFields.jsx';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useSendPasswordEmail } from '../../hooks/setup/useSendPasswordEmail.js';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { useStaffUser } from '../../hooks/staff/useStaffUser.js';

function PasswordEmailRow({ email }) {
  const { t } = useTranslation('setup');
  const { showError } = useToast();
  const getMessageText = useMessageText();
  const { mutate, isPending } = useSendPasswordEmail();
  return (
    <ListRow
      icon="mail-outline"
      title={t('staffUsers.sendPasswordEmail')}
      trailing={null}
      disabled={isPending}
      onPress={() =>
        mutate(email, { onError: (error) => showError({ title: getMessageText(error) }) })
      }
    />
  );
}

function StaffUserForm({ staffUser }) {
  const { t } = useTranslation('setup');
  const { uid } = useStaffUser();
  const form = useRecordForm({
    callableName: 'updateStaffUser',
    schema: staffProfileSchema,
    record: staffUser,
    defaults: { uid: staffUser.id, display_name: '', role: null },
  });
  const textKey = staffUser.active ? 'staffUsers.deactivate' : 'staffUsers.reactivate';

  return (
    <SetupForm form={form} title={staffUser.display_name} subtitle={staffUser.email}>
      {!staffUser.active && (
        <NoticeBanner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('staffUsers.deactivatedNotice')}
        />
      )}
      <FieldCard>
        <StaffProfileFields />
      </FieldCard>
      {staffUser.id === uid && form.values.role !== 'admin' && (
        <NoticeBanner tone="idle" message={t('staffUsers.ownRoleWarning')} />
      )}
      <RowGroup>
        {staffUser.active && <PasswordEmailRow email={staffUser.email} />}
        <ConfirmedActionRow
          textKey={textKey}
          textParams={{ name: staffUser.display_name }}
          message={t(`${textKey}.message`)}
          icon={staffUser.active ? 'person-remove-outline' : 'person-add-outline'}
          destructive={staffUser.active}
          callableName="setStaffUserActive"
          data={{ uid: staffUser.id, active: !staffUser.active }}
        />
      </RowGroup>
    </SetupForm>
  );
}

export function StaffUserFormScreen() {
  return (
    <EditedRecordLoader collectionName="staffUsers">
      {(staffUser) => <StaffUserForm staffUser={staffUser} />}
    </EditedRecordLoader>
  );
}
