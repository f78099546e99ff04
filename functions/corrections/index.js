export { acceptReviewItem, discardReviewItem } from './reviewCallables.js';
export { acknowledgeSupervisorCall } from './acknowledgeSupervisorCall.js';
export {
  endDowntime,
  explainDowntime,
  retimeDowntime,
  voidDowntime,
} from './downtimeCorrections.js';
export { editEntry, voidEntry } from './entryCorrections.js';
export { reopenJobCard } from './reopenJobCard.js';
export { checkOutOperator, retimeSession } from './sessionCorrections.js';
