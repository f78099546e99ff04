export { deleteFaceData } from './deleteFaceData.js';
export { enrolFace } from './enrolFace.js';
export { getKioskCredentials } from './getKioskCredentials.js';
export { setApprovalPin } from './setApprovalPin.js';
