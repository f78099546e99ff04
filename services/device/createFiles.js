import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Throws an error whose `code` is 'file-too-large' when `size` is above `maxBytes`. */
export function assertFileSize(size, maxBytes) {
  if (size <= maxBytes) return;
  const error = new Error(`File size ${size} exceeds maxBytes ${maxBytes}.`);
  throw Object.assign(error, { code: 'file-too-large' });
}

/** Returns the picked file as `{ name, size, base64 }`, or null when the user cancels. */
async function pickFile({ mimeTypes, maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: true,
  });
  if (canceled) return null;

  const cachedCopy = new File(assets[0].uri);
  try {
    assertFileSize(cachedCopy.size, maxBytes);
    return { name: assets[0].name, size: cachedCopy.size, base64: await cachedCopy.base64() };
  } finally {
    cachedCopy.delete();
  }
}

/** The file stays in the cache, since the receiving app may read it after the share sheet closes. */
async function shareFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function createFiles() {
  return { pickFile, shareFile };
}
