import { emailAddress } from '@shiftmark/domain';
import { useState } from 'react';
import { object } from 'yup';
import { sendPasswordReset } from '../../services/api/authentication.js';
import { useLocale } from '../common/useLocale.js';
import { useServices } from '../common/useServices.js';
import { useSubmitForm } from '../common/useSubmitForm.js';

const passwordResetSchema = object({ email: emailAddress() });

export function usePasswordResetForm(initialEmail) {
  const { firebase } = useServices();
  const { language } = useLocale();
  const [sentToEmail, setSentToEmail] = useState(null);

  async function submit({ email }) {
    try {
      await sendPasswordReset(firebase, { email, language });
    } catch (error) {
      // The answer must not reveal which addresses have an account.
      if (error.code !== 'auth/user-not-found') throw error;
    }
    setSentToEmail(email);
  }

  const form = useSubmitForm({
    initialValues: { email: initialEmail },
    schema: passwordResetSchema,
    submit,
  });
  return { form, sentToEmail };
}
