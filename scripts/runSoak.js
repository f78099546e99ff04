import { parseArgs } from 'node:util';
import { groupByKey } from '@shiftmark/domain';
import { runFaultSimulation } from '../test-utils/outbox/simulation/runFaultSimulation.js';
import { ensureTestEmulators } from './lib/emulators.js';
import { PrerequisiteError } from './lib/prerequisites.js';
import { runScript } from './lib/runScript.js';

const MAX_PRINTED_VIOLATIONS = 20;
const OPTIONS = {
  seed: { type: 'string', default: '1' },
  operations: { type: 'string', default: '10000' },
  faults: { type: 'string', default: '500' },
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

function printReport(report) {
  console.log(`Faults: ${report.injectedFaults.length} (${formatCounts(report.injectedFaults)})`);
  console.log(`Confirmed: ${report.confirmedCount}. Stored: ${report.storedCount}.`);
  console.log(`In review: ${report.reviewCauses.length} (${formatCounts(report.reviewCauses)})`);
  console.log(`Rows corrupted: ${report.corruptedCount}.`);
  console.log(`Saved as the app was killed, and never confirmed: ${report.interruptedCount}.`);
  console.log(`Violations: ${report.violations.length}`);
  report.violations.slice(0, MAX_PRINTED_VIOLATIONS).forEach((text) => console.log(`  ${text}`));
}

runScript(async ({ addCleanup }) => {
  const { values } = parseArgs({ options: OPTIONS });
  const operationCount = parseCount(values, 'operations');
  const faultCount = parseCount(values, 'faults');
  await ensureTestEmulators({ addCleanup });
  // As in a release build, redux-persist then does not log each injected write failure.
  process.env.NODE_ENV = 'production';

  const report = await runFaultSimulation({
    seed: values.seed,
    operationCount,
    faultCount,
    hasIdempotencyCheck: !values['without-idempotency-check'],
    onProgress: (progress) =>
      console.log(`${progress.operationCount} operations, ${progress.faultCount} faults`),
  });
  printReport(report);
  return report.violations.length > 0 ? 1 : 0;
});
