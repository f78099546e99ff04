export { inviteStaffUser } from './inviteStaffUser.js';
export { setStaffUserActive, updateStaffUser } from './updateStaffUser.js';
