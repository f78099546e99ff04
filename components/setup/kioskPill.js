/** Returns the `TonePill` props of a kiosk from `useKiosks`. */
export function getKioskPill(t, { isOnline }) {
  return isOnline
    ? { tone: 'running', icon: 'wifi', label: t('setup:kiosks.online') }
    : { icon: 'cloud-offline', label: t('setup:kiosks.offline') };
}
