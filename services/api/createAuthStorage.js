// 480 code points of up to 4 UTF-8 bytes each stay under the 2,000 bytes of a secure store value.
const CHUNK_PATTERN = /[\s\S]{1,480}/gu;

/**
 * Adapts `secureStorage` for Firebase Auth, whose keys hold colons and whose stored user can pass
 * 2,000 bytes. A value is written in chunks to the slot that is not in use, and its header last, so
 * an interrupted write leaves the earlier session whole.
 */
export function createAuthStorage(secureStorage) {
  const getHeaderKey = (key) => key.replace(/[^\w.-]/g, '_');
  const listChunkKeys = (key, { slot, chunkCount }) =>
    Array.from({ length: chunkCount }, (_, index) => `${getHeaderKey(key)}.${slot}.${index}`);
  const readHeader = async (key) => JSON.parse(await secureStorage.getItem(getHeaderKey(key)));
  const removeChunks = (key, header) =>
    header && Promise.all(listChunkKeys(key, header).map(secureStorage.removeItem));

  return {
    async getItem(key) {
      const header = await readHeader(key);
      if (!header) return null;
      const chunks = await Promise.all(listChunkKeys(key, header).map(secureStorage.getItem));
      return chunks.join('');
    },
    async setItem(key, value) {
      const previousHeader = await readHeader(key);
      const chunks = value.match(CHUNK_PATTERN);
      const header = { slot: previousHeader?.slot === 'a' ? 'b' : 'a', chunkCount: chunks.length };
      const chunkKeys = listChunkKeys(key, header);
      await Promise.all(
        chunks.map((chunk, index) => secureStorage.setItem(chunkKeys[index], chunk)),
      );
      await secureStorage.setItem(getHeaderKey(key), JSON.stringify(header));
      await removeChunks(key, previousHeader);
    },
    async removeItem(key) {
      const header = await readHeader(key);
      await secureStorage.removeItem(getHeaderKey(key));
      await removeChunks(key, header);
    },
  };
}
