export function KioskNavigator() {
  return null;
}
