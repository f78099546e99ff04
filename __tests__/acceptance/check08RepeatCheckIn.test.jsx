import { fireEvent } from '@testing-library/react-native';
import {
  checkInByFace,
  checkOut,
  createEnrolledPlant,
  expectStoredRecords,
  renderCheckedInKiosk,
} from '../../test-utils/kioskDriver.js';
import { renderStaffApp } from '../../test-utils/renderApp.jsx';

test("a second check-in in the same shift is a second session in the operator's history", async () => {
  const plant = await createEnrolledPlant();
  const kiosk = await renderCheckedInKiosk(plant);
  await checkOut(kiosk);

  await checkInByFace(kiosk);

  const shiftId = plant.shifts[0].id;
  await expectStoredRecords(plant, 'checkSessions', [
    { shift_id: shiftId, close_reason: 'operator' },
    { shift_id: shiftId, check_out_at: null },
  ]);
  const supervisor = await renderStaffApp(plant, 'supervisor');
  fireEvent.press(await supervisor.findByText('Operators'));
  await supervisor.press(/^Priya Nair/);
  expect(await supervisor.findAllByLabelText(/^Session on CNC-04/)).toHaveLength(2);
});
