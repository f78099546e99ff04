import { randomUUID } from 'node:crypto';
import { createStaffAccount, runCallableAs } from './testAccounts.js';
import { createTestPlant } from './testPlant.js';

/** Creates an empty plant with an admin. `call` runs a callable as that admin, with a new id. */
export async function createAdministeredPlant() {
  const plant = await createTestPlant();
  const admin = await createStaffAccount(plant, 'admin');
  const call = (callable, data) => runCallableAs(admin, callable, { id: randomUUID(), ...data });
  return { plant, admin, call };
}

export function expectRefusal(call, details) {
  return expect(call).rejects.toMatchObject({ details });
}

/** Waits for concurrent `calls`, and returns how many succeeded. */
export async function countFulfilled(calls) {
  const results = await Promise.allSettled(calls);
  return results.filter((result) => result.status === 'fulfilled').length;
}
