/**
 * Returns the steps from an empty plant to a working kiosk, in order, as `{ name, isDone }`.
 * Archived records count, so that the guide does not return to a plant that has finished it.
 */
export function listFirstSteps({ machines, shifts, operators, reasons, hasJobCard, hasKiosk }) {
  return [
    { name: 'machine', isDone: machines.length > 0 },
    { name: 'shift', isDone: shifts.length > 0 },
    { name: 'operator', isDone: operators.length > 0 },
    { name: 'face', isDone: operators.some((operator) => operator.enrolled_at !== null) },
    { name: 'reasons', isDone: reasons.length > 0 },
    { name: 'jobCard', isDone: hasJobCard },
    { name: 'kiosk', isDone: hasKiosk },
  ];
}
