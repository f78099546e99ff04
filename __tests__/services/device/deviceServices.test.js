import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createDisplay } from '../../../services/device/createDisplay.js';
import { createFiles } from '../../../services/device/createFiles.js';
import { createHaptics } from '../../../services/device/createHaptics.js';
import { createNetwork } from '../../../services/device/createNetwork.js';
import { createSecureStorage } from '../../../services/device/createSecureStorage.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

function offerFile(text) {
  const file = new File(Paths.cache, 'jobs.csv');
  file.create({ overwrite: true });
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'jobs.csv', uri: file.uri }],
  });
  return file;
}

describe('files', () => {
  const pickOptions = { mimeTypes: ['text/csv'], maxBytes: 4 };

  test('a picked file arrives as base64', async () => {
    offerFile('a,b');
    expect(await createFiles().pickFile(pickOptions)).toEqual({
      name: 'jobs.csv',
      size: 3,
      base64: 'YSxi',
    });
  });

  test('the picker’s cached copy is deleted', async () => {
    const file = offerFile('a,b');
    await createFiles().pickFile(pickOptions);
    expect(file.exists).toBe(false);
  });

  test('a file above maxBytes is refused', async () => {
    offerFile('a,b,c');
    await expect(createFiles().pickFile(pickOptions)).rejects.toMatchObject({
      code: 'file-too-large',
    });
  });

  test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFiles().pickFile(pickOptions)).toBeNull();
  });

  test('sharing a name again replaces the earlier file', async () => {
    const { shareFile } = createFiles();
    await shareFile({ name: 'report.csv', mimeType: 'text/csv', text: 'first report' });
    await shareFile({ name: 'report.csv', mimeType: 'text/csv', text: 'second' });
    const [sharedUri] = shareAsync.mock.lastCall;
    expect(await new File(sharedUri).text()).toBe('second');
  });
});

test('secure values never move to another device', async () => {
  await createSecureStorage().setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('releasing one keep-awake request leaves another in force', () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
  const display = createDisplay();
  const releaseFirst = display.keepAwake();
  display.keepAwake();
  releaseFirst();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

test('a device without haptics does not fail a tap', async () => {
  selectionAsync.mockRejectedValue(new Error('Haptics are unavailable.'));
  await expect(createHaptics().tap()).resolves.toBeUndefined();
});

test('the network service turns the reachability probe off', () => {
  createNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
