import {
  checkInByFace,
  checkOut,
  createEnrolledPlant,
  logGoodParts,
  openJobCard,
  startDowntime,
} from '../../test-utils/kioskDriver.js';
import { renderKioskApp, renderStaffApp } from '../../test-utils/renderApp.jsx';
import { waitUntil } from '../../test-utils/waitUntil.js';

function expectTileText(supervisor, pattern) {
  return waitUntil(() => expect(supervisor.getByLabelText(/^CNC-04, /)).toHaveTextContent(pattern));
}

test('the supervisor’s Live tile follows each step at the kiosk', async () => {
  const plant = await createEnrolledPlant();
  const supervisor = await renderStaffApp(plant, 'supervisor');
  const kiosk = await renderKioskApp(plant);

  await checkInByFace(kiosk);
  await expectTileText(supervisor, /Idle.*Priya Nair/);

  await openJobCard(kiosk);
  await expectTileText(supervisor, /Running.*0 of 600/);

  await logGoodParts(kiosk, 50);
  await expectTileText(supervisor, /50 of 600/);

  await startDowntime(kiosk, 'Tool change');
  await expectTileText(supervisor, /Down.*Tool change/);

  await kiosk.press('End downtime');
  await expectTileText(supervisor, /Running/);

  await checkOut(kiosk);
  await expectTileText(supervisor, /Idle.*No operator/);
}, 300_000);
