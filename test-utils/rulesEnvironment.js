import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { addTestCleanup } from './cleanups.js';

const PROJECT_ID = 'demo-shiftmark-no-triggers';

/**
 * Moves this test file to an emulator project that has the rules but no deployed triggers, so its
 * documents change only when a test changes them. Call it before the first use of the Admin SDK.
 * Returns `connectAs(account)`, which gives a client Firestore, signed out for null.
 */
export function setUpRulesProject() {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write, and these tests expect many.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    addTestCleanup(() => environment.cleanup());
  });

  return function connectAs(account) {
    const context = account
      ? environment.authenticatedContext(account.uid, account.claims)
      : environment.unauthenticatedContext();
    return context.firestore();
  };
}

export async function expectDenied(request) {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

export async function expectAllowed(request) {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}
