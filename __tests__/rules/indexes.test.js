import { readdirSync, readFileSync } from 'node:fs';
import { toLocalDate } from '@shiftmark/domain';
import * as corrections from '../../functions/corrections/index.js';
import * as reports from '../../functions/performance/index.js';
import { rebuildPlantRollups } from '../../functions/performance/rebuildPlantRollups.js';
import * as recordTriggers from '../../functions/records/index.js';
import { ingestSignals } from '../../functions/signals/ingestSignals.js';
import {
  findCompositeIndex,
  INDEX_CONFIG,
  isQueryIndexed,
} from '../../test-utils/indexCoverage.js';
import { getTestTime } from '../../test-utils/operationSender.js';
import { createRecordScenario } from '../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../test-utils/rulesEnvironment.js';
import { recordServerQueries } from '../../test-utils/serverQueryRecorder.js';
import { runCallableAs } from '../../test-utils/testAccounts.js';

const APP_QUERIES_DIRECTORY = 'services/api/queries';
const COMPOSITE_QUERY_PATTERN = /\.(orderBy|aggregate)\(|'(<|<=|>|>=|!=|not-in)',/;

const period = { startAt: 0, endAt: 1 };
const machinePeriod = { ...period, machineId: 'machine' };
const operatorPeriod = { ...period, operatorId: 'operator' };
const pairing = { machine_id: 'machine', kiosk_uid: 'kiosk' };
const spanArguments = ['checkSessions', 'downtimeEvents', 'runIntervals'].map((name) => [
  name,
  machinePeriod,
]);

// For each query factory of the app, the argument lists that give each shape of its query.
const FACTORY_ARGUMENTS = {
  createAnyRecordQuery: [['machines']],
  createClosedDowntimeExportQuery: [[period], [machinePeriod]],
  createEndedSpansQuery: spanArguments,
  createEntryExportQuery: [[period], [machinePeriod], [operatorPeriod]],
  createHistoryQueries: [[pairing, 0]],
  createJobCardQuery: [['card']],
  createJobCardsByIdQuery: [[['card']]],
  createMachineCountsQuery: [[machinePeriod]],
  createMachineEntriesQuery: [[machinePeriod]],
  createOpenDowntimeExportQuery: [[period], [machinePeriod]],
  createOpenSpansQuery: spanArguments,
  createOperatorSessionsQuery: [[operatorPeriod]],
  createRollupUpdateQuery: [[], ['machine']],
  createSessionRecordsQuery: [
    ['productionEntries', ['session']],
    ['downtimeEvents', ['session']],
  ],
  createStandingQueries: [[pairing]],
  createWorkOrderCardsQuery: [['order']],
};

const appExports = readdirSync(APP_QUERIES_DIRECTORY).flatMap((fileName) =>
  Object.entries(jest.requireActual(`../../${APP_QUERIES_DIRECTORY}/${fileName}`)),
);

function listDescriptors(value) {
  if (value === null || typeof value !== 'object') return [];
  return value.collection ? [value] : Object.values(value).flatMap(listDescriptors);
}

const appQueries = appExports.flatMap(([name, value]) =>
  listDescriptors(
    typeof value === 'function'
      ? FACTORY_ARGUMENTS[name]?.map((values) => value(...values))
      : value,
  ),
);

/** Runs each server path that has an ordered, range or aggregation query. */
async function exerciseServer({ plant, kiosk, build, triggers, correct, supervisor }) {
  const scope = { plantRef: plant.ref, machineId: plant.machine.id, now: Date.now() };
  const postSignal = (state, minute) =>
    ingestSignals({ ...scope, signals: [{ state, part_count: 0, ts: getTestTime(minute) }] });

  const timedOutSession = await kiosk.send(build.checkIn({ minute: -1000 }));
  await kiosk.send(
    build.checkOut({ session: timedOutSession, minute: -10, closeReason: 'handover' }),
  );
  const session = await kiosk.send(build.checkIn());
  await kiosk.send(build.startCard({ session }));
  await kiosk.send(build.entry({ session, values: { good: 700 } }));
  await kiosk.send(build.startDowntime({ session }));
  await postSignal('run', 20);
  await postSignal('down', 10);
  await triggers.deliverAll();

  await correct(corrections.retimeSession, session, { check_in_at: getTestTime(-5) });
  for (const operation of [build.checkIn(), build.startDowntime({ session })]) {
    await correct(corrections.acceptReviewItem, await kiosk.sendToReview(operation));
  }

  const date = toLocalDate(getTestTime(0), 'UTC');
  for (const filters of [{}, { machine_id: plant.machine.id }]) {
    const request = { from_date: date, to_date: date, group_by: 'shift', filters };
    await runCallableAs(supervisor, reports.performance, request);
  }
  await rebuildPlantRollups(scope);
}

const connectAs = setUpRulesProject();
let serverQueries;

beforeAll(async () => {
  const scenario = await createRecordScenario(connectAs, { ...recordTriggers, ...reports });
  serverQueries = await recordServerQueries(() => exerciseServer(scenario));
});

test("FACTORY_ARGUMENTS has each of the app's query factories", () => {
  const factories = appExports.filter(([, value]) => typeof value === 'function');
  expect(Object.keys(FACTORY_ARGUMENTS).sort()).toEqual(factories.map(([name]) => name).sort());
});

test('exerciseServer reaches each server file that may need a composite index', () => {
  const reachedFiles = new Set(serverQueries.flatMap((query) => query.files));
  const queryingFiles = readdirSync('functions', { recursive: true })
    .filter((path) => path.endsWith('.js') && !/^(domain|node_modules)/.test(path))
    .map((path) => `functions/${path}`)
    .filter((path) => COMPOSITE_QUERY_PATTERN.test(readFileSync(path, 'utf8')));
  expect(queryingFiles.filter((path) => !reachedFiles.has(path))).toEqual([]);
});

test("each of the app's queries has an index", () => {
  expect(appQueries.filter((query) => !isQueryIndexed(query))).toEqual([]);
});

test("each of the server's queries has an index", () => {
  expect(serverQueries.filter((query) => !isQueryIndexed(query))).toEqual([]);
});

test('each composite index serves a query', () => {
  const usedIndexes = new Set([...appQueries, ...serverQueries].map(findCompositeIndex));
  expect(INDEX_CONFIG.indexes.filter((index) => !usedIndexes.has(index))).toEqual([]);
});

test.each([
  [
    'a filter beside an ordering',
    { collection: 'operators', where: [['active', '==']], orderBy: [['badge_no']] },
  ],
  [
    'the opposite direction of an index',
    {
      collection: 'productionEntries',
      where: [['machine_id', '==']],
      orderBy: [['recorded_at', 'desc']],
    },
  ],
  ['an exempt field', { collection: 'productionEntries', where: [['remarks', '==']] }],
])('the check finds no index for %s', (_, query) => {
  expect(isQueryIndexed(query)).toBe(false);
});

test('raw signals, pairing codes and import progress expire', () => {
  const policies = INDEX_CONFIG.fieldOverrides.filter((override) => override.ttl);
  expect(
    policies.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
  ).toEqual(['imports.expires_at', 'machineSignals.expires_at', 'pairingCodes.expires_at']);
});
