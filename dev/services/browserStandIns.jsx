import { format, parse } from 'date-fns';
import { getDocumentAsync } from 'expo-document-picker';
import { assertFileSize } from '../../services/device/createFiles.js';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const doNothing = () => {};

function BrowserDateTimePicker({ mode, value, themeVariant, onValueChange }) {
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      defaultValue={format(value, pattern)}
      onChange={({ target }) =>
        target.value && onValueChange({}, parse(target.value, pattern, value))
      }
      style={{
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: '22px Inter_500Medium',
        colorScheme: themeVariant,
      }}
    />
  );
}

async function pickFile({ mimeTypes, maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: true });
  if (canceled) return null;
  const [{ name, size, base64: dataUrl }] = assets;
  assertFileSize(size, maxBytes);
  return { name, size, base64: dataUrl.split(',')[1] };
}

async function shareFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function subscribeToConnection(listener) {
  const report = () => listener(navigator.onLine);
  const controller = new AbortController();
  for (const name of ['online', 'offline'])
    window.addEventListener(name, report, { signal: controller.signal });
  return () => controller.abort();
}

/** Stand-ins for the device services that a browser lacks. */
export const BROWSER_STAND_INS = {
  DateTimePicker: BrowserDateTimePicker,
  files: { pickFile, shareFile },
  network: { subscribe: subscribeToConnection },
  haptics: { tap: doNothing, success: doNothing, warning: doNothing, error: doNothing },
  display: { keepAwake: () => doNothing, lockLandscape: () => doNothing },
  openSettings: () => window.alert('On a phone, this opens the app’s settings.'),
};
