import { Camera, CameraView } from 'expo-camera';
import { useRef } from 'react';
import { captureFrame, deleteLeftoverFrames } from './frameCapture.js';

const QR_SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function toPermissionState({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/** Shows the camera. `onReady` gets `{ captureFrame }`, which resolves to a frame's JPEG bytes. */
function FacePreview({ facing, onReady, onError, style }) {
  const cameraViewRef = useRef(null);
  return (
    <CameraView
      ref={cameraViewRef}
      facing={facing}
      animateShutter={false}
      onCameraReady={() => onReady({ captureFrame: () => captureFrame(cameraViewRef.current) })}
      onMountError={onError}
      style={style}
    />
  );
}

/** Shows the back camera and calls `onScan(text)` when a different QR code comes into view. */
function QrScanner({ onScan, onError, style }) {
  const lastTextRef = useRef(null);

  function handleBarcode({ data }) {
    if (data === lastTextRef.current) return;
    lastTextRef.current = data;
    onScan(data);
  }

  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
      style={style}
    />
  );
}

/** A permission state is 'granted', 'undetermined', 'denied' (may ask again) or 'blocked'. */
export function createCamera() {
  deleteLeftoverFrames();
  return {
    getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
    requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
    FacePreview,
    QrScanner,
  };
}
