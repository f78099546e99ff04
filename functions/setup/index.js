export { cancelJobCard, saveJobCard } from './jobCards.js';
export { saveMachine } from './machines.js';
export { saveOperator } from './operators.js';
export { addReasons, saveReason } from './reasons.js';
export { renameKiosk } from './renameKiosk.js';
export { savePlantSettings } from './savePlantSettings.js';
export { setRecordArchived } from './setRecordArchived.js';
export { saveShift } from './shifts.js';
export { saveWorkOrder, setWorkOrderStatus } from './workOrders.js';
