import { addDaysToDate, MINUTE_MS, toLocalDate, toTimestamp } from '@shiftmark/domain';
import { rebuildPlantRollups } from '../functions/performance/rebuildPlantRollups.js';
import { buildDowntime, buildEntry, buildSession } from './performanceRecords.js';
import { renderStaffApp } from './renderApp.jsx';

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

/** Opens the tab on a finished report, without waiting for the emulator's queue of triggers. */
export async function openFinishedReport(plant) {
  await rebuildPlantRollups({ plantRef: plant.ref, now: Date.now() });
  const app = await openPerformanceTab(plant);
  await app.findByText('How this is calculated');
  return app;
}
