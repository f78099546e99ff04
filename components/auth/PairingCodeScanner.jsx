import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/common/useServices.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useCameraPermission } from '../../hooks/face/useCameraPermission.js';
import { AppButton } from '../common/AppButton.jsx';
import { NoticeBanner } from '../common/NoticeBanner.jsx';

/** A button that turns into a QR viewfinder, or says why the camera cannot be used. */
export function PairingCodeScanner({ onScan }) {
  const { t } = useTranslation('auth');
  const { camera, openSettings } = useServices();
  const styles = useThemedStyles(createStyles);
  const { permission, requestPermission, isForeground } = useCameraPermission();
  const [scannerState, setScannerState] = useState('closed');

  if (scannerState === 'open' && permission === 'granted' && isForeground) {
    return (
      <camera.QrScanner
        onScan={onScan}
        onError={() => setScannerState('failed')}
        style={styles.viewfinder}
      />
    );
  }
  if (scannerState === 'open' && permission === 'blocked') {
    return (
      <NoticeBanner
        tone="idle"
        icon="lock-closed-outline"
        message={t('pairing.cameraBlocked')}
        onPress={() => openSettings()}
      />
    );
  }

  function openScanner() {
    setScannerState('open');
    if (permission !== 'granted') requestPermission();
  }

  return (
    <>
      {scannerState === 'failed' && (
        <NoticeBanner tone="idle" message={t('pairing.cameraFailed')} />
      )}
      <AppButton
        variant="tinted"
        icon="qr-code-outline"
        label={t('pairing.scan')}
        onPress={openScanner}
      />
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  viewfinder: {
    height: 260,
    backgroundColor: colors.fill,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
