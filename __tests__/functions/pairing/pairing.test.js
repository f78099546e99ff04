import { formatPairingCode } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createPairingCode, pairKiosk, unpairKiosk } from '../../../functions/pairing/index.js';
import { getPairingCodeRef } from '../../../functions/pairing/pairingCodes.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

let plant;
let admin;

beforeEach(async () => {
  plant = await createWorkingPlant();
  admin = await createStaffAccount(plant, 'admin');
});

async function createCode() {
  const kioskFields = { machine_id: plant.machine.id, device_label: 'Lathe tablet' };
  return (await runCallableAs(admin, createPairingCode, kioskFields)).code;
}

const redeemCode = (code) => runCallableAs(null, pairKiosk, { code });
const pairNewKiosk = async () => (await redeemCode(await createCode())).pairing.kiosk_uid;
const decodeToken = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
const UNKNOWN_CODE = { details: { key: 'auth:pairing.unknownCode' } };

function addOpenSession() {
  return plant.addRecord('checkSessions', {
    machine_id: plant.machine.id,
    operator_id: plant.operator.id,
    shift_id: null,
    shift_date: null,
    job_card_id: null,
    approved_by: null,
    check_in_at: Date.now() - 1000,
    check_out_at: null,
    revisions: [],
  });
}

test('a code gives a token with the kiosk role, plant and machine', async () => {
  const { token } = await redeemCode(await createCode());
  expect(decodeToken(token).claims).toEqual({
    role: 'kiosk',
    plant_id: plant.id,
    machine_id: plant.machine.id,
  });
});

test('a code typed in lower case with separators is accepted', async () => {
  const { pairing } = await redeemCode(` ${formatPairingCode(await createCode()).toLowerCase()} `);
  expect(pairing.machine_id).toBe(plant.machine.id);
});

test('two devices that race for one code give one kiosk', async () => {
  const code = await createCode();
  await Promise.allSettled([redeemCode(code), redeemCode(code)]);
  expect(await plant.fetchRecords('kiosks')).toHaveLength(1);
});

test('a used code is refused', async () => {
  const code = await createCode();
  await redeemCode(code);
  await expect(redeemCode(code)).rejects.toMatchObject(UNKNOWN_CODE);
});

test('an expired code is refused', async () => {
  const code = await createCode();
  await getPairingCodeRef(plant.ref.firestore, code).update({
    expires_at: Timestamp.fromMillis(Date.now() - 1),
  });
  await expect(redeemCode(code)).rejects.toMatchObject(UNKNOWN_CODE);
});

test('an archived machine gets no code', async () => {
  await plant.updateRecord('machines', plant.machine.id, { archived: true });
  await expect(createCode()).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('a code is refused once its machine is archived', async () => {
  const code = await createCode();
  await plant.updateRecord('machines', plant.machine.id, { archived: true });
  await expect(redeemCode(code)).rejects.toMatchObject(UNKNOWN_CODE);
});

test('pairing a second kiosk revokes the first', async () => {
  const firstUid = await pairNewKiosk();
  await pairNewKiosk();
  expect(await plant.fetchRecord('kiosks', firstUid)).toMatchObject({ active: false });
});

test('unpairing closes the session that the kiosk left open', async () => {
  const kioskUid = await pairNewKiosk();
  const session = await addOpenSession();
  await runCallableAs(admin, unpairKiosk, { kiosk_uid: kioskUid });
  expect(await plant.fetchRecord('checkSessions', session.id)).toMatchObject({
    close_reason: 'unpaired',
  });
});

test('unpairing again closes the session that an interrupted call left open', async () => {
  const kioskUid = await pairNewKiosk();
  const session = await addOpenSession();
  await plant.updateRecord('kiosks', kioskUid, { active: false });
  await runCallableAs(admin, unpairKiosk, { kiosk_uid: kioskUid });
  expect(await plant.fetchRecord('checkSessions', session.id)).toMatchObject({
    close_reason: 'unpaired',
  });
});

test('unpairing a replaced kiosk leaves the new kiosk’s session open', async () => {
  const replacedUid = await pairNewKiosk();
  await pairNewKiosk();
  const session = await addOpenSession();
  await runCallableAs(admin, unpairKiosk, { kiosk_uid: replacedUid });
  expect(await plant.fetchRecord('checkSessions', session.id)).toMatchObject({
    check_out_at: null,
  });
});
