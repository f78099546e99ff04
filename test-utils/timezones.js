/** Returns a fixed-offset zone whose current local hour is `localHour`, to fix the current shift. */
export function getTimezoneAtHour(localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 35) % 24) - 11;
  // The sign of an Etc zone is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
