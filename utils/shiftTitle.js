/** Returns "Morning shift" for a shift record. A name of several words ("Shift A") is complete. */
export function formatShiftTitle(t, shift) {
  if (!shift) return t('common:shift.outside');
  return shift.name.includes(' ') ? shift.name : t('common:shift.title', { name: shift.name });
}
