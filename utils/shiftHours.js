export function formatShiftHours(shift) {
  return `${shift.start_time} – ${shift.end_time}`;
}
