export const TEXT_PART_SEPARATOR = ' · ';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

/**
 * Wraps `text` in Unicode isolates, so that its digits do not join a neighbour in another script.
 * Parts that are already isolated stay as they are: an isolate of isolates runs left to right.
 */
const isolateText = (text) =>
  text.startsWith(ISOLATE_START) ? text : ISOLATE_START + text + ISOLATE_END;

/** Joins the parts that are present with middle dots: "Priya Nair · CNC-04". */
export function joinTextParts(parts) {
  const texts = parts.filter(Boolean);
  const needsIsolation = texts.length > 1 && texts.some((text) => RIGHT_TO_LEFT_PATTERN.test(text));
  return (needsIsolation ? texts.map(isolateText) : texts).join(TEXT_PART_SEPARATOR);
}

/** Joins the parts that are present into one label for a screen reader. */
export function joinSpokenParts(parts) {
  return parts.filter(Boolean).join(', ');
}

export function getJobCardTitle(jobCard) {
  return joinTextParts([jobCard.work_order_number, jobCard.operation]);
}
