import { parseArgs } from 'node:util';
import { groupByKey, sumBy } from '@shiftmark/domain';
import { runTestCleanups } from '../test-utils/cleanups.js';
import { runFaultSimulation } from '../test-utils/outbox/simulation/runFaultSimulation.js';
import { ensureTestEmulators } from './lib/emulators.js';
import { PrerequisiteError } from './lib/prerequisites.js';
import { runScript } from './lib/runScript.js';

const MAX_PRINTED_VIOLATIONS = 20;
const OPTIONS = {
  seed: { type: 'string', default: '1' },
  operations: { type: 'string', default: '10000' },
  faults: { type: 'string', default: '500' },
  // The emulator slows with each record that a listener holds, so a long run uses several plants.
  'operations-per-plant': { type: 'string', default: '1000' },
  'without-idempotency-check': { type: 'boolean', default: false },
};

function parseCount(values, name) {
  if (/^[1-9]\d*$/.test(values[name])) return Number(values[name]);
  throw new PrerequisiteError(`--${name} must be a positive integer, not "${values[name]}".`);
}

function formatCounts(names) {
  const groups = [...groupByKey(names, (name) => name)];
  return groups.map(([name, group]) => `${name} ${group.length}`).join(', ') || 'none';
}

function printReports(reports) {
  const collect = (name) => reports.flatMap((report) => report[name]);
  const sum = (name) => sumBy(reports, (report) => report[name]);
  const [faults, reviewCauses, violations] = ['injectedFaults', 'reviewCauses', 'violations'].map(
    collect,
  );
  console.log(`Faults: ${faults.length} (${formatCounts(faults)})`);
  console.log(`Confirmed: ${sum('confirmedCount')}. Stored: ${sum('storedCount')}.`);
  console.log(`In review: ${reviewCauses.length} (${formatCounts(reviewCauses)})`);
  console.log(`Rows corrupted: ${sum('corruptedCount')}.`);
  console.log(`Saved as the app was killed, and never confirmed: ${sum('interruptedCount')}.`);
  console.log(`Violations: ${violations.length}`);
}

runScript(async ({ addCleanup }) => {
  const { values } = parseArgs({ options: OPTIONS });
  const seed = parseCount(values, 'seed');
  const operationCount = parseCount(values, 'operations');
  const faultCount = parseCount(values, 'faults');
  const plantCount = Math.ceil(operationCount / parseCount(values, 'operations-per-plant'));
  await ensureTestEmulators({ addCleanup });
  // As in a release build, redux-persist then does not log each injected write failure.
  process.env.NODE_ENV = 'production';

  const reports = [];
  for (let plantNumber = 1; plantNumber <= plantCount; plantNumber += 1) {
    const report = await runFaultSimulation({
      seed: (seed - 1) * plantCount + plantNumber,
      operationCount: Math.ceil(operationCount / plantCount),
      faultCount: Math.ceil(faultCount / plantCount),
      hasIdempotencyCheck: !values['without-idempotency-check'],
      onProgress: (progress) =>
        console.log(
          `Plant ${plantNumber} of ${plantCount}: ${progress.operationCount} operations, ${progress.faultCount} faults`,
        ),
    });
    await runTestCleanups();
    console.log(`Plant ${plantNumber} of ${plantCount}: ${report.violations.length} violations`);
    report.violations.slice(0, MAX_PRINTED_VIOLATIONS).forEach((text) => console.log(`  ${text}`));
    reports.push(report);
  }
  printReports(reports);
  return reports.some((report) => report.violations.length > 0) ? 1 : 0;
});
