import {
  checkInByFace,
  createEnrolledPlant,
  openJobCard,
  startDowntime,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';

test.each([
  { width: 1280, height: 800, fontScale: 1, hasCallText: true },
  { width: 1280, height: 800, fontScale: 1.3, hasCallText: false },
  { width: 960, height: 600, fontScale: 1, hasCallText: false },
])(
  'with a stop running at $width × $height and font scale $fontScale, the call button has text: $hasCallText',
  async ({ hasCallText, ...dimensions }) => {
    const windowSize = { ...dimensions, scale: 1 };
    const app = await renderKioskApp(await createEnrolledPlant(), { windowSize });
    await checkInByFace(app);
    await openJobCard(app);

    await startDowntime(app);
    await app.press('Close');

    await app.findByLabelText('Call supervisor');
    expect(app.queryByText('Call supervisor') !== null).toBe(hasCallText);
  },
);
