import { SUPERVISING_ROLES } from '@shiftmark/domain';
import { useStaffUser } from '../useStaffUser.js';

/** Whether the user may correct records, acknowledge calls and enrol faces. Managers only read. */
export function useCanSupervise() {
  return SUPERVISING_ROLES.includes(useStaffUser().role);
}
