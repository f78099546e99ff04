import { defineCreateTrigger, defineWriteTrigger } from '../lib/defineTrigger.js';
import { handleDowntimeWrite } from './downtimeTrigger.js';
import { handleEntryWrite } from './entryTrigger.js';
import { handleKioskEvent } from './kioskEventTrigger.js';
import { handleSessionWrite } from './sessionTrigger.js';

export const onSessionWritten = defineWriteTrigger('checkSessions', handleSessionWrite);
export const onEntryWritten = defineWriteTrigger('productionEntries', handleEntryWrite);
export const onDowntimeWritten = defineWriteTrigger('downtimeEvents', handleDowntimeWrite);
export const onKioskEventCreated = defineCreateTrigger('kioskEvents', handleKioskEvent);
