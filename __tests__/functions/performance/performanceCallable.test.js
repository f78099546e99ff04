import { performance as performanceCallable } from '../../../functions/performance/index.js';
import {
  buildDowntime,
  buildEntry,
  buildRunInterval,
  buildSession,
  MONDAY,
} from '../../../test-utils/performanceRecords.js';
import {
  createKioskAccount,
  createStaffAccount,
  runCallableAs,
} from '../../../test-utils/testAccounts.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

const REQUEST = { from_date: MONDAY, to_date: MONDAY, group_by: 'machine' };

async function createManagedPlant() {
  const plant = await createWorkingPlant();
  const manager = await createStaffAccount(plant, 'manager');
  const fetchReport = (overrides) =>
    runCallableAs(manager, performanceCallable, { ...REQUEST, ...overrides });
  return {
    ...plant,
    fetchReport,
    // The rules require an entry's job card, and the card totals trigger depends on it.
    addMachineRecord: (collectionName, record) =>
      plant.addRecord(collectionName, {
        ...record,
        machine_id: plant.machine.id,
        job_card_id: plant.jobCard.id,
      }),
  };
}

function expectTotal(plant, expected, overrides) {
  const check = async () =>
    expect((await plant.fetchReport(overrides)).total).toMatchObject(expected);
  // The interval keeps the polling under the callable's rate limit.
  return waitUntil(check, { intervalMs: 600 });
}

test.each([
  ['checkSessions', buildSession('06:00', '14:00'), { planned_min: 450 }],
  ['productionEntries', buildEntry('08:00', { good: 50 }), { good: 50 }],
  ['downtimeEvents', buildDowntime('09:00', '09:45'), { unplanned_downtime_min: 45 }],
  ['runIntervals', buildRunInterval('07:00', '08:00'), { planned_min: 450 }],
])('the deployed trigger of %s updates the report', async (collectionName, record, expected) => {
  const plant = await createManagedPlant();
  await plant.addMachineRecord(collectionName, record);
  await expectTotal(plant, expected);
});

test('a deleted run interval no longer counts', async () => {
  const plant = await createManagedPlant();
  const { id } = await plant.addMachineRecord('runIntervals', buildRunInterval('07:00', '08:00'));
  await expectTotal(plant, { planned_min: 450 });
  await plant.ref.collection('runIntervals').doc(id).delete();
  await expectTotal(plant, { planned_min: 0 });
});

test('a null operator filter keeps the time without an operator', async () => {
  const plant = await createManagedPlant();
  await plant.addMachineRecord('checkSessions', buildSession('06:00', '12:00'));
  await expectTotal(plant, { planned_min: 112.5 }, { filters: { operator_id: null } });
});

test("changing a machine's cycle time or a reason leaves past figures alone", async () => {
  const plant = await createManagedPlant();
  const { toolChange } = plant.reasons;
  await plant.addMachineRecord('productionEntries', buildEntry('08:00', { good: 100 }));
  await plant.addMachineRecord(
    'downtimeEvents',
    buildDowntime('09:00', '09:45', { reason_id: toolChange.id }),
  );
  await plant.updateRecord('machines', plant.machine.id, { ideal_cycle_sec: 5 });
  await plant.updateRecord('reasons', toolChange.id, { planned: true });

  // These make the triggers recompute the shift after the change.
  await plant.addMachineRecord('productionEntries', buildEntry('10:00', { rework: 1 }));
  await plant.addMachineRecord('downtimeEvents', buildDowntime('11:00', '11:01'));
  await expectTotal(plant, { rework: 1, ideal_min: 50, unplanned_downtime_min: 46 });
});

test.each([
  [{ to_date: '2027-01-06' }, { field: 'to_date', key: 'performance:errors.periodLength' }],
  [{ to_date: '2026-01-04' }, { field: 'to_date', key: 'performance:errors.periodOrder' }],
  [{ from_date: '5 January' }, { field: 'from_date' }],
  [{ group_by: 'product' }, { field: 'group_by' }],
  [{ filters: { machine_id: 'a/b' } }, { field: 'filters.machine_id' }],
])('refuses %j', async (overrides, expectedDetails) => {
  const plant = await createManagedPlant();
  await expect(plant.fetchReport(overrides)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: expectedDetails,
  });
});

test('refuses a kiosk', async () => {
  const plant = await createWorkingPlant();
  const kiosk = await createKioskAccount(plant, plant.machine.id);
  await expect(runCallableAs(kiosk, performanceCallable, REQUEST)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
