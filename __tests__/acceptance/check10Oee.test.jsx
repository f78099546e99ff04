import { addMorningShift, openPerformanceTab } from '../../test-utils/performanceScreen.js';
import { createWorkingPlant } from '../../test-utils/testPlant.js';

// The check names a 30 s cycle, but its figures follow from 18 s. See docs/oee.md.
test.each([
  [30, ['Availability 90.0%', 'Performance 100.0%', 'Quality 97.6%', 'OEE 87.8%']],
  [18, ['Availability 90.0%', 'Performance 60.7%', 'Quality 97.6%', 'OEE 53.3%']],
])(
  'check 10: 480 min, 30 of break, 45 down, 800 good and 20 scrap at a %i s cycle',
  async (cycleSec, expectedLabels) => {
    const plant = await createWorkingPlant();
    await addMorningShift(plant, {
      downMinutes: 45,
      good: 800,
      scrap: 20,
      ideal_cycle_sec: cycleSec,
    });

    const app = await openPerformanceTab(plant);

    for (const label of expectedLabels) expect(await app.findByLabelText(label)).toBeOnTheScreen();
  },
);
