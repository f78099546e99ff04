import { MINUTE_MS } from '@shiftmark/domain';
import { renderStaffApp } from '../../test-utils/renderApp.jsx';
import { createWorkingPlant } from '../../test-utils/testPlant.js';
import { postTestSignals } from '../../test-utils/testSignals.js';

test('a down signal without an operator’s reason makes the Live tile read "Unexplained"', async () => {
  const plant = await createWorkingPlant();
  await postTestSignals(plant, plant.machine.id, [{ state: 'run', ts: Date.now() - MINUTE_MS }]);
  const app = await renderStaffApp(plant, 'supervisor');
  await app.findByLabelText(/^CNC-04.*Running/);

  await postTestSignals(plant, plant.machine.id, [{ state: 'down', ts: Date.now() }]);

  expect(await app.findByLabelText(/^CNC-04.*Down/)).toHaveTextContent(/Unexplained/);
});
