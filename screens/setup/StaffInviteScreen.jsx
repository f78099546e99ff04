import { staffInviteSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/auth/EmailField.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { StaffProfileFields } from '../../components/setup/StaffProfileFields.jsx';
import { useSendPasswordEmail } from '../../hooks/setup/useSendPasswordEmail.js';
import { useSetupForm } from '../../hooks/setup/useSetupForm.js';
import { useCallable } from '../../hooks/staff/useCallable.js';

const INITIAL_VALUES = { email: '', display_name: '', role: 'supervisor' };

export function StaffInviteScreen() {
  const { t } = useTranslation('setup');
  const { mutateAsync: inviteStaffUser } = useCallable('inviteStaffUser');
  const { mutateAsync: sendPasswordEmail } = useSendPasswordEmail();
  const form = useSetupForm({
    initialValues: INITIAL_VALUES,
    schema: staffInviteSchema,
    // If the email fails the form stays, and submitting it again finds the same account.
    async submit(values) {
      await inviteStaffUser(values);
      await sendPasswordEmail(values.email);
    },
  });

  return (
    <SetupForm form={form} title={t('staffUsers.add')} submitLabel={t('staffUsers.sendInvite')}>
      <FieldCard>
        <EmailField autoComplete="off" />
        <StaffProfileFields />
      </FieldCard>
      <NoticeBanner icon="mail-outline" message={t('staffUsers.inviteNotice')} />
    </SetupForm>
  );
}
