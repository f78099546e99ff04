import { encodeEmbedding, verifyApprovalPin } from '@shiftmark/domain';
import { storeFaceData } from '../../../functions/face/credentialChanges.js';
import { getKioskCredentials, setApprovalPin } from '../../../functions/face/index.js';
import { createAxisEmbedding } from '../../../test-utils/syntheticEmbeddings.js';
import {
  createKioskAccount,
  createStaffAccount,
  runCallableAs,
} from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

jest.mock('firebase-functions/logger');

let plant;
let kiosk;

beforeEach(async () => {
  plant = await createTestPlant();
  kiosk = await createKioskAccount(plant, 'machine');
});

const fetchCredentials = (account = kiosk) => runCallableAs(account, getKioskCredentials);
const setPin = (account, pin) => runCallableAs(account, setApprovalPin, { pin });

async function addEnrolledOperator(targetPlant, axis) {
  const { id: operatorId } = await targetPlant.addRecord('operators');
  const batch = targetPlant.ref.firestore.batch();
  const recordedBy = { uid: 'supervisor', display_name: 'Dana Morris' };
  const faceData = { operatorId, embedding: createAxisEmbedding(axis), recordedBy, now: 1 };
  storeFaceData(batch, targetPlant.ref, faceData);
  await batch.commit();
  return operatorId;
}

describe('templates', () => {
  test("are those of the kiosk's own plant, decrypted", async () => {
    const operatorId = await addEnrolledOperator(plant, 0);
    await addEnrolledOperator(await createTestPlant(), 1);
    expect(await fetchCredentials()).toMatchObject({
      version: 1,
      templates: [{ operator_id: operatorId, template: encodeEmbedding(createAxisEmbedding(0)) }],
    });
  });

  test('leave out one of another model', async () => {
    const operatorId = await addEnrolledOperator(plant, 0);
    await plant.updateRecord('faceTemplates', operatorId, { model_id: 'other-model' });
    expect((await fetchCredentials()).templates).toEqual([]);
  });

  test('are still delivered when one of them does not decrypt', async () => {
    const operatorId = await addEnrolledOperator(plant, 0);
    const corruptId = await addEnrolledOperator(plant, 1);
    await plant.updateRecord('faceTemplates', corruptId, { ciphertext: 'AAAA' });
    expect((await fetchCredentials()).templates).toMatchObject([{ operator_id: operatorId }]);
  });

  test('are refused to a revoked kiosk', async () => {
    await plant.updateRecord('kiosks', kiosk.uid, { active: false });
    await expect(fetchCredentials()).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('are refused to an admin', async () => {
    const admin = await createStaffAccount(plant, 'admin');
    await expect(fetchCredentials(admin)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('approvers', () => {
  let supervisor;

  beforeEach(async () => {
    supervisor = await createStaffAccount(plant, 'supervisor');
    await setPin(supervisor, '246810');
  });

  test('carry a hash of their latest PIN', async () => {
    await setPin(supervisor, '135791');
    const [approver] = (await fetchCredentials()).approvers;
    expect(verifyApprovalPin('135791', approver.pin_hash)).toBe(true);
  });

  test('with the same PIN have different hashes', async () => {
    await setPin(await createStaffAccount(plant, 'admin'), '246810');
    const [first, second] = (await fetchCredentials()).approvers;
    expect(first.pin_hash.digest).not.toBe(second.pin_hash.digest);
  });

  test.each([{ active: false }, { role: 'manager' }])(
    'leave out staff with %j',
    async (changes) => {
      await plant.updateRecord('staffUsers', supervisor.uid, changes);
      expect((await fetchCredentials()).approvers).toEqual([]);
    },
  );

  test('cannot be managers', async () => {
    const manager = await createStaffAccount(plant, 'manager');
    await expect(setPin(manager, '246810')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('are told the format of a malformed PIN, which the error does not quote', async () => {
    await expect(setPin(supervisor, '24681')).rejects.toMatchObject({
      message: expect.not.stringContaining('24681'),
      details: { key: 'face:errors.pinFormat', field: 'pin' },
    });
  });
});
