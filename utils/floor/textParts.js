/** Joins the parts that are present with middle dots: "Priya Nair · CNC-04". */
export function joinTextParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one label for a screen reader. */
export function joinSpokenParts(parts) {
  return parts.filter(Boolean).join(', ');
}

export function getJobCardTitle(jobCard) {
  return joinTextParts([jobCard.work_order_number, jobCard.operation]);
}
