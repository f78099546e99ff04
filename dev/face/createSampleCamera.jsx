import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { Image, View } from 'react-native';

/**
 * Creates a stand-in camera that shows sample faces, with controls for what it sees and allows.
 * `loadFrame({ faceName, defect, captureIndex })` gives JPEG bytes, and `getPreviewUri` an image.
 */
export function createSampleCamera({ loadFrame, getPreviewUri = () => null }) {
  const listeners = new Set();
  let captureIndex = 0;
  let state = {
    faceName: null,
    defect: null,
    qrText: null,
    isFailing: false,
    permission: 'granted',
    permissionAnswer: 'granted',
  };

  function update(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const useCameraState = () => useSyncExternalStore(subscribe, () => state);

  async function captureFrame() {
    if (state.isFailing) throw new Error('The sample camera is set to fail.');
    const { faceName, defect } = state;
    return loadFrame({ faceName, defect, captureIndex: captureIndex++ });
  }

  function FacePreview({ onReady, onError, style }) {
    const { faceName, defect, isFailing } = useCameraState();
    const reportStart = useEffectEvent(() => (isFailing ? onError() : onReady({ captureFrame })));
    useEffect(() => {
      reportStart();
    }, []);

    const uri = faceName && getPreviewUri({ faceName, defect });
    return (
      <View testID="face-preview" style={style}>
        {uri ? <Image source={{ uri }} resizeMode="contain" style={{ flex: 1 }} /> : null}
      </View>
    );
  }

  function QrScanner({ onScan, onError, style }) {
    const { qrText, isFailing } = useCameraState();
    const reportView = useEffectEvent(() => {
      if (isFailing) onError?.();
      else if (qrText) onScan(qrText);
    });
    useEffect(() => {
      reportView();
    }, [qrText, isFailing]);
    return <View testID="qr-scanner" style={style} />;
  }

  async function requestPermission() {
    if (state.permission !== 'blocked') update({ permission: state.permissionAnswer });
    return state.permission;
  }

  return {
    getPermission: async () => state.permission,
    requestPermission,
    FacePreview,
    QrScanner,

    useCameraState,
    showFace: (faceName, { defect = null } = {}) => update({ faceName, defect }),
    showQrCode: (qrText) => update({ qrText }),
    setFailing: (isFailing) => update({ isFailing }),
    /** `answer` is what the person chooses when the app asks. */
    setPermission: (permission, { answer = 'granted' } = {}) =>
      update({ permission, permissionAnswer: answer }),
  };
}
