import { createEnrolledPlant, renderCheckedInKiosk } from '../../test-utils/kioskDriver.js';

test("Mine and Machine list only the machine's, the shift's and the operator's open cards", async () => {
  const plant = await createEnrolledPlant();
  const [morningShift, eveningShift] = plant.shifts;
  const otherMachine = await plant.addRecord('machines', { code: 'PRS-01' });
  const cardFields = {
    'Shift card': { shift_id: morningShift.id },
    'Assigned card': { machine_id: otherMachine.id, assigned_operator_id: plant.operator.id },
    'Other machine': { machine_id: otherMachine.id, shift_id: morningShift.id },
    'Other shift': { shift_id: eveningShift.id },
    'Other operator': { assigned_operator_id: 'colleague' },
    Completed: { machine_id: plant.machine.id, status: 'completed', completed_at: Date.now() },
    Cancelled: { machine_id: plant.machine.id, status: 'cancelled' },
    'Closed order': { machine_id: plant.machine.id, work_order_status: 'closed' },
  };
  for (const [operation, fields] of Object.entries(cardFields)) {
    await plant.addRecord('jobCards', { operation, ...fields });
  }

  const app = await renderCheckedInKiosk(plant);

  const tiles = await app.findAllByLabelText(/, WO-1042, /);
  const operations = tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
  expect(operations.sort()).toEqual(['Assigned card', 'Shift card', 'Turning']);
});
