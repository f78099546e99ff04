import { MINUTE_MS } from '@shiftmark/domain';
import { FAULTS } from '../../../test-utils/outbox/simulation/faults.js';
import { runFaultSimulation } from '../../../test-utils/outbox/simulation/runFaultSimulation.js';

jest.setTimeout(10 * MINUTE_MS);

// redux-persist logs each injected write failure.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('no confirmed operation is lost or doubled under every kind of fault', async () => {
  const faultNames = Object.keys(FAULTS);
  const faultCount = faultNames.length;
  const report = await runFaultSimulation({ seed: 1, operationCount: 150, faultCount });
  expect(report.violations).toEqual([]);
  expect(new Set(report.injectedFaults)).toEqual(new Set(faultNames));
});

test('the simulation fails without the idempotency check', async () => {
  const { violations } = await runFaultSimulation({
    seed: 1,
    operationCount: 30,
    faultCount: 4,
    faultNames: ['dropReply'],
    hasIdempotencyCheck: false,
  });
  expect(violations).toContainEqual(expect.stringContaining('both stored and in review'));
});
