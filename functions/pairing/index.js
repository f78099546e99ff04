export { createPairingCode } from './createPairingCode.js';
export { pairKiosk } from './pairKiosk.js';
export { unpairKiosk } from './unpairKiosk.js';
