import { addDaysToDate, MINUTE_MS, toLocalDate, toTimestamp } from '@shiftmark/domain';
import { buildDowntime, buildEntry, buildSession } from './performanceRecords.js';
import { renderStaffApp } from './renderApp.jsx';
import { fetchRawReport, fetchRollupReport } from './rollupPlant.js';
import { createWorkingPlant } from './testPlant.js';
import { waitUntil } from './waitUntil.js';

/** The fields of a morning shift whose OEE is 77.8%. */
export const ROUNDING_CASE = { downMinutes: 35, good: 700, scrap: 20 };

/** Stores one whole morning shift of a UTC working plant, with one stop and one entry. */
export async function addMorningShift(
  plant,
  { daysAgo = 2, machine = plant.machine, downMinutes = 0, ...entryFields },
) {
  const date = addDaysToDate(toLocalDate(Date.now(), 'UTC'), -daysAgo);
  const toTime = (time) => toTimestamp(date, time, 'UTC');
  const owner = {
    machine_id: machine.id,
    operator_id: plant.operator.id,
    job_card_id: plant.jobCard.id,
    shift_id: plant.shifts[0].id,
    shift_date: date,
  };
  const session = buildSession(toTime('06:00'), toTime('14:00'), owner);
  const link = { ...owner, session_id: session.id };
  const reasonIds = entryFields.scrap ? [plant.reasons.scrap.id] : [];
  const entry = buildEntry(toTime('13:00'), { ...link, reason_ids: reasonIds, ...entryFields });
  const stop = buildDowntime(toTime('09:00'), toTime('09:00') + downMinutes * MINUTE_MS, {
    ...link,
    reason_id: plant.reasons.toolChange.id,
  });

  await plant.addRecord('checkSessions', session);
  await plant.addRecord('productionEntries', entry);
  if (downMinutes > 0) await plant.addRecord('downtimeEvents', stop);
  return { date, entry };
}

export async function openPerformanceTab(plant) {
  const app = await renderStaffApp(plant, 'manager');
  await app.press('Performance', 'tab');
  return app;
}

function waitForRollups(plant) {
  const now = Date.now();
  const toDate = toLocalDate(now, 'UTC');
  const fromDate = addDaysToDate(toDate, -60);
  const request = { plantRef: plant.ref, fromDate, toDate, groupBy: 'machine', now };
  const check = async () =>
    expect(await fetchRollupReport(request)).toEqual(await fetchRawReport(request));
  return waitUntil(check, { intervalMs: 500 });
}

/** Opens the tab once the triggers have finished, so that its first report is the final one. */
export async function openFinishedReport(plant) {
  await waitForRollups(plant);
  const app = await openPerformanceTab(plant);
  await app.findByText('How this is calculated');
  return app;
}

/** Opens the finished report of a new plant with one morning shift. */
export async function openOneShift(shiftFields = ROUNDING_CASE) {
  const plant = await createWorkingPlant();
  const shift = await addMorningShift(plant, shiftFields);
  return { plant, shift, app: await openFinishedReport(plant) };
}
