export const TEXT_PART_SEPARATOR = ' · ';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** Wraps `text` in Unicode isolates, so that its digits do not join a neighbour in another script. */
const isolateText = (text) => `\u2068${text}\u2069`;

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
