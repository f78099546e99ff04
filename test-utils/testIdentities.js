import { randomUUID } from 'node:crypto';
import { createKioskAccount, createStaffAccount } from './testAccounts.js';
import { createTestPlant } from './testPlant.js';

async function createPlantIdentities(plant, machineId) {
  const otherMachine = await plant.addRecord('machines', { code: 'CNC-99' });
  const demotedAdmin = await createStaffAccount(plant, 'admin');
  await plant.updateRecord('staffUsers', demotedAdmin.uid, { role: 'manager' });
  return {
    manager: await createStaffAccount(plant, 'manager'),
    supervisor: await createStaffAccount(plant, 'supervisor'),
    admin: await createStaffAccount(plant, 'admin'),
    deactivatedAdmin: await createStaffAccount(plant, 'admin', { active: false }),
    demotedAdmin,
    adminWithoutDocument: { uid: randomUUID(), claims: { role: 'admin', plant_id: plant.id } },
    owningKiosk: await createKioskAccount(plant, machineId),
    otherKiosk: await createKioskAccount(plant, otherMachine.id),
    revokedKiosk: await createKioskAccount(plant, machineId, { active: false }),
  };
}

/**
 * Returns `{ identities, foreignPlant }`: an account for each kind of caller, by name. Those named
 * `foreign:…` belong to `foreignPlant`, where their kiosk has the same `machineId`.
 */
export async function createTestIdentities(plant, machineId) {
  const foreignPlant = await createTestPlant();
  const foreignIdentities = await createPlantIdentities(foreignPlant, machineId);
  const identities = {
    signedOut: null,
    noRole: { uid: randomUUID(), claims: {} },
    ...(await createPlantIdentities(plant, machineId)),
  };
  for (const [name, account] of Object.entries(foreignIdentities)) {
    identities[`foreign:${name}`] = account;
  }
  return { identities, foreignPlant };
}

export const STAFF_IDENTITIES = ['manager', 'supervisor', 'admin'];
export const KIOSK_IDENTITIES = ['owningKiosk', 'otherKiosk'];
