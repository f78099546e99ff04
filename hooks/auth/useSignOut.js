import { signOutUser } from '../../services/api/authentication.js';
import { useServices } from '../common/useServices.js';

export function useSignOut() {
  const { firebase } = useServices();
  return () => signOutUser(firebase);
}
