import { createOperationBuilders, createOperationSender, getTestTime } from './operationSender.js';
import { createStaffAccount, runCallableAs } from './testAccounts.js';
import { createWorkingPlant } from './testPlant.js';
import { createTriggerQueue } from './triggerQueue.js';

/** Creates a working plant with a kiosk, a supervisor and a queue for the triggers of `functions`. */
export async function createRecordScenario(connectAs, functions) {
  const plant = await createWorkingPlant();
  const triggers = createTriggerQueue(plant, functions);
  const supervisor = await createStaffAccount(plant, 'supervisor');

  async function pairKiosk(machine) {
    const onCommit = triggers.collectChanges;
    const sender = await createOperationSender({ plant, connectAs, machine, onCommit });
    await sender.commit(sender.planHeartbeat());
    return sender;
  }

  return {
    plant,
    triggers,
    supervisor,
    pairKiosk,
    kiosk: await pairKiosk(plant.machine),
    build: createOperationBuilders(plant),
    pairOtherKiosk: async () => pairKiosk(await plant.addRecord('machines', { code: 'CNC-05' })),
    fetchCard: () => plant.fetchRecord('jobCards', plant.jobCard.id),
    fetchMachine: () => plant.fetchRecord('machines', plant.machine.id),
    fetchLock: () => plant.fetchRecord('machineLocks', plant.machine.id),
    fetchSession: ({ id }) => plant.fetchRecord('checkSessions', id),
    fetchEntry: ({ id }) => plant.fetchRecord('productionEntries', id),
    fetchDowntime: ({ id }) => plant.fetchRecord('downtimeEvents', id),

    addSignalDowntime: (startMinute, fields) =>
      plant.addRecord('downtimeEvents', {
        machine_id: plant.machine.id,
        source: 'signal',
        owner_uid: null,
        session_id: null,
        operator_id: null,
        reason_id: null,
        planned: false,
        start_at: getTestTime(startMinute),
        end_at: null,
        remarks: '',
        status: 'valid',
        revisions: [],
        ...fields,
      }),

    /** Calls a correction on a record that has no revisions yet, then delivers the triggers. */
    async correct(callable, { id }, fields) {
      const data = { id, revision_count: 0, edit_reason: 'Miscounted', ...fields };
      await runCallableAs(supervisor, callable, data);
      await triggers.deliverAll();
    },
  };
}

export async function expectRefusal(call, errorName, details = {}) {
  await expect(call).rejects.toMatchObject({
    details: { key: `records:errors.${errorName}`, ...details },
  });
}
