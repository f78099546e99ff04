import { emailAddress, REQUIRED_MESSAGE } from '@shiftmark/domain';
import pTimeout from 'p-timeout';
import { object, string } from 'yup';
import { SIGN_IN_TIMEOUT_MS } from '../../constants/timeouts.js';
import { signInStaff } from '../../services/api/authentication.js';
import { createUserError } from '../../utils/userMessages.js';
import { useServices } from '../common/useServices.js';
import { useSubmitForm } from '../common/useSubmitForm.js';

const signInSchema = object({
  email: emailAddress(),
  password: string().required(REQUIRED_MESSAGE),
});

const REFUSAL_CODES = [
  'auth/invalid-credential',
  'auth/invalid-email',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/wrong-password',
];

export function useSignInForm() {
  const { firebase } = useServices();

  async function submit(credentials) {
    try {
      await pTimeout(signInStaff(firebase, credentials), {
        milliseconds: SIGN_IN_TIMEOUT_MS,
        message: createUserError('auth:signIn.slow'),
      });
    } catch (error) {
      throw REFUSAL_CODES.includes(error.code) ? createUserError('auth:signIn.refused') : error;
    }
  }

  return useSubmitForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    submit,
  });
}
