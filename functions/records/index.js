import { defineRecordTrigger } from './defineRecordTrigger.js';
import { handleDowntimeWrite } from './downtimeTrigger.js';
import { handleEntryWrite } from './entryTrigger.js';
import { handleSessionWrite } from './sessionTrigger.js';

export const onSessionWritten = defineRecordTrigger('checkSessions', handleSessionWrite);
export const onEntryWritten = defineRecordTrigger('productionEntries', handleEntryWrite);
export const onDowntimeWritten = defineRecordTrigger('downtimeEvents', handleDowntimeWrite);
export { onKioskEventCreated } from './kioskEventTrigger.js';
