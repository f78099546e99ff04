// The secure store limits the size of a value and cannot list its keys. Credentials are therefore
// JSON in numbered chunks, in one of two slots, and a small manifest names the valid slot. Chunks
// are written first to last and removed last to first, so counting from 0 finds all that exist.

const MANIFEST_KEY = 'credentials.manifest';
const SLOTS = ['a', 'b'];
const CHUNK_LENGTH = 1900;

const getChunkKey = (slot, index) => `credentials.${slot}.${index}`;
const getOtherSlot = (slot) => SLOTS.find((candidate) => candidate !== slot);

/** Escapes characters beyond ASCII, so that a chunk's length is its size in bytes. */
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

async function readChunks(secureStorage, slot) {
  const chunks = [];
  for (;;) {
    const chunk = await secureStorage.getItem(getChunkKey(slot, chunks.length));
    if (!chunk) return chunks;
    chunks.push(chunk);
  }
}

async function clearSlot(secureStorage, slot) {
  const chunks = await readChunks(secureStorage, slot);
  for (let index = chunks.length - 1; index >= 0; index--) {
    await secureStorage.removeItem(getChunkKey(slot, index));
  }
}

async function readManifest(secureStorage) {
  const manifest = parseOrNull(await secureStorage.getItem(MANIFEST_KEY));
  return SLOTS.includes(manifest?.slot) ? manifest : null;
}

function writeManifest(secureStorage, manifest) {
  return secureStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

/** Returns `{ kioskUid, lastContactAt, credentials }`. Each is null when absent or unreadable. */
export async function readCredentialCache(secureStorage) {
  const manifest = await readManifest(secureStorage);
  if (!manifest) return { kioskUid: null, lastContactAt: null, credentials: null };
  const chunks = await readChunks(secureStorage, manifest.slot);
  // An interrupted write can leave templates in the other slot.
  await clearSlot(secureStorage, getOtherSlot(manifest.slot));
  return {
    kioskUid: manifest.kiosk_uid,
    lastContactAt: manifest.last_contact_at,
    credentials: parseOrNull(chunks.join('')),
  };
}

/** Replaces the cache. If this is interrupted, the previous credentials stay readable. */
export async function writeCredentialCache(
  secureStorage,
  { kioskUid, lastContactAt, credentials },
) {
  const previousManifest = await readManifest(secureStorage);
  const slot = getOtherSlot(previousManifest?.slot);
  const json = stringifyAsAscii(credentials);

  await clearSlot(secureStorage, slot);
  for (let index = 0; index * CHUNK_LENGTH < json.length; index++) {
    const chunk = json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    await secureStorage.setItem(getChunkKey(slot, index), chunk);
  }
  await writeManifest(secureStorage, { slot, kiosk_uid: kioskUid, last_contact_at: lastContactAt });
  await clearSlot(secureStorage, getOtherSlot(slot));
}

export async function writeLastContact(secureStorage, lastContactAt) {
  const manifest = await readManifest(secureStorage);
  if (manifest) await writeManifest(secureStorage, { ...manifest, last_contact_at: lastContactAt });
}

/** Removes all templates and PIN hashes. The manifest stays, and tells an expired cache from none. */
export async function eraseCredentialCache(secureStorage) {
  for (const slot of SLOTS) await clearSlot(secureStorage, slot);
}
