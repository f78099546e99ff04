import {
  addReasons,
  saveMachine,
  saveOperator,
  savePlantSettings,
  saveReason,
  setRecordArchived,
} from '../../../functions/setup/index.js';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';
import { createAdministeredPlant, expectRefusal } from '../../../test-utils/setupFixtures.js';
import { createKioskAccount } from '../../../test-utils/testAccounts.js';

const archive = (call, collection, id) =>
  call(setRecordArchived, { collection, id, archived: true });

test('editing a machine cannot change its status', async () => {
  const { plant, call } = await createAdministeredPlant();
  const machine = await plant.addRecord('machines', { status: 'down' });
  await call(saveMachine, { ...machine, name: 'Mill', status: 'running' });
  expect(await plant.fetchRecord('machines', machine.id)).toMatchObject({
    name: 'Mill',
    status: 'down',
  });
});

test('refuses to archive a machine with a paired kiosk', async () => {
  const { plant, call } = await createAdministeredPlant();
  const machine = await plant.addRecord('machines');
  await createKioskAccount(plant, machine.id);
  await expectRefusal(archive(call, 'machines', machine.id), {
    key: 'setup:refusals.machineHasKiosk',
  });
});

test('restores an archived machine', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await plant.addRecord('machines', { archived: true });
  await call(setRecordArchived, { collection: 'machines', id, archived: false });
  expect(await plant.fetchRecord('machines', id)).toMatchObject({ archived: false });
});

test('refuses to archive a record outside the master data', async () => {
  const { admin, call } = await createAdministeredPlant();
  await expectRefusal(archive(call, 'staffUsers', admin.uid), { field: 'collection' });
});

test('records when an operator was deactivated', async () => {
  const { plant, call } = await createAdministeredPlant();
  const operator = await plant.addRecord('operators');
  await call(saveOperator, { ...operator, active: false });
  expect((await plant.fetchRecord('operators', operator.id)).deactivated_at).toBeGreaterThan(0);
});

test('archiving an operator deletes their face data', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await plant.addRecord('operators', { enrolled_at: 1 });
  await plant.addRecord('faceTemplates', { id, ciphertext: 'template' });
  await archive(call, 'operators', id);
  expect(await plant.fetchRecords('faceTemplates')).toEqual([]);
  expect(await plant.fetchRecord('operators', id)).toMatchObject({ enrolled_at: null });
});

test('refuses to archive an operator who is checked in', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await plant.addRecord('operators');
  const machine = await plant.addRecord('machines');
  await plant.addRecord('checkSessions', {
    operator_id: id,
    machine_id: machine.id,
    check_in_at: Date.now(),
    check_out_at: null,
  });
  await expectRefusal(archive(call, 'operators', id), { key: 'setup:refusals.operatorCheckedIn' });
});

test('archiving a reason makes it inactive', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await plant.addRecord('reasons');
  await archive(call, 'reasons', id);
  expect(await plant.fetchRecord('reasons', id)).toMatchObject({ active: false });
});

test('refuses to change the kind of a reason', async () => {
  const { plant, call } = await createAdministeredPlant();
  const reason = await plant.addRecord('reasons');
  await expectRefusal(call(saveReason, { ...reason, kind: 'scrap' }), { field: 'kind' });
});

test('addReasons skips existing and repeated reasons', async () => {
  const { plant, call } = await createAdministeredPlant();
  const burrs = { kind: 'rework', label: 'Burrs' };
  await call(addReasons, { reasons: [RECORD_DEFAULTS.reasons] });
  const result = await call(addReasons, { reasons: [RECORD_DEFAULTS.reasons, burrs, burrs] });
  expect(result).toEqual({ added_count: 1 });
  expect(await plant.fetchRecords('reasons')).toHaveLength(2);
});

test('saves the plant’s name, time zone and match threshold', async () => {
  const { plant, call } = await createAdministeredPlant();
  const settings = { name: 'Werk Süd', timezone: 'Europe/Berlin' };
  await call(savePlantSettings, { ...settings, match_threshold: '0,7' });
  expect((await plant.ref.get()).data()).toMatchObject({ ...settings, match_threshold: 0.7 });
});
