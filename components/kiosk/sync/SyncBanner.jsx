import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncSummary } from '../../../hooks/kiosk/useSyncSummary.js';
import { TonePill } from '../../common/TonePill.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { SyncSheet } from './SyncSheet.jsx';

/** Counts what is not on the server yet, and opens the list of it. */
export function SyncBanner() {
  const { t } = useTranslation('kiosk');
  const { label, tone, icon } = useSyncSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TouchSurface
        label={label}
        accessibilityHint={t('sync.showItems')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <TonePill label={label} tone={tone} icon={icon} style={tone === 'neutral' && styles.flat} />
      </TouchSurface>
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '42%' },
  flat: { backgroundColor: 'transparent', borderColor: 'transparent', paddingHorizontal: 0 },
});
