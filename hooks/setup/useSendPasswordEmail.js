import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { sendPasswordReset } from '../../services/api/authentication.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';
import { useToast } from '../common/useToast.js';

/** Returns a mutation that emails a staff user the link with which they set their password. */
export function useSendPasswordEmail() {
  const { t } = useTranslation('setup');
  const { firebase } = useServices();
  const { language } = useLocale();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: (email) => sendPasswordReset(firebase, { email, language }),
    onSuccess: (result, email) => showSuccess({ title: t('staffUsers.emailSent'), message: email }),
  });
}
