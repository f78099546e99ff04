import { postSignal } from '../../../functions/signals/index.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';

/** Calls the handler in this process, so that 121 requests fit in one rate-limit window. */
async function sendRequest(key) {
  const result = { headers: {} };
  const response = {
    status(status) {
      result.status = status;
      return response;
    },
    set: (headers) => Object.assign(result.headers, headers),
    json: (body) => Object.assign(result, { body }),
  };
  await postSignal({ method: 'POST', headers: { authorization: `Bearer ${key}` } }, response);
  return result;
}

beforeAll(() => {
  getAdminSdk();
});

test('answers 429 with Retry-After to the 121st request of a key in a minute', async () => {
  const responses = await Promise.all(Array.from({ length: 121 }, () => sendRequest('smk_busy')));
  expect(responses.filter(({ status }) => status === 429)).toMatchObject([
    { headers: { 'Retry-After': expect.stringMatching(/^\d+$/) } },
  ]);
});
