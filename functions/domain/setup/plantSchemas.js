import { object } from 'yup';
import { createMessage, requiredText } from '../common/index.js';
import { MIN_MATCH_THRESHOLD } from '../face/index.js';
import { isKnownTimezone } from '../time/index.js';
import { typedDecimal } from './numberSchemas.js';

export const MAX_MATCH_THRESHOLD = 0.9;

const THRESHOLD_MESSAGE = createMessage('setup:validation.numberBetween', {
  min: MIN_MATCH_THRESHOLD,
  max: MAX_MATCH_THRESHOLD,
});

export const plantSettingsSchema = object({
  name: requiredText(80),
  timezone: requiredText(64).test(
    'knownTimezone',
    createMessage('setup:validation.unknownTimezone'),
    (timezone) => !timezone || isKnownTimezone(timezone),
  ),
  match_threshold: typedDecimal()
    .min(MIN_MATCH_THRESHOLD, THRESHOLD_MESSAGE)
    .max(MAX_MATCH_THRESHOLD, THRESHOLD_MESSAGE),
});
