/** Returns "America/New York" for the IANA name `America/New_York`. */
export function formatTimezoneName(timezone) {
  return timezone.replaceAll('_', ' ');
}
