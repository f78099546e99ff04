// The emulator loads the functions from the workspace and ignores their deployment options.
import { readdirSync, readFileSync } from 'node:fs';
import * as deployedFunctions from '../../functions/index.js';

const IMPORTED_PACKAGE_PATTERN = /from '((?:@[\w-]+\/)?\w[\w-]*)(?:\/[^']*)?'/g;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function listImportedPackages(directory) {
  const packageNames = readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.js') && !/^domain|node_modules/.test(path))
    .flatMap((path) => [
      ...readFileSync(`${directory}/${path}`, 'utf8').matchAll(IMPORTED_PACKAGE_PATTERN),
    ])
    .map(([, packageName]) => packageName);
  return [...new Set(packageNames)];
}

/** `__endpoint` is the deployment manifest that the Firebase CLI reads. */
const listFunctionNames = (matchesEndpoint) =>
  Object.entries(deployedFunctions)
    .filter(([, { __endpoint: endpoint }]) => matchesEndpoint(endpoint))
    .map(([name]) => name);

describe.each(['functions', 'functions/domain'])('%s/package.json', (directory) => {
  const { dependencies } = readJson(`${directory}/package.json`);

  test('declares exactly the packages that its files import', () => {
    expect(listImportedPackages(directory).sort()).toEqual(Object.keys(dependencies).sort());
  });

  test('pins each package, since a deploy does not upload the lockfile', () => {
    const isPinned = (version) => /^(\d+\.\d+\.\d+$|file:)/.test(version);
    expect(Object.values(dependencies).filter((version) => !isPinned(version))).toEqual([]);
  });
});

test('no function may have over 10 instances', () => {
  expect(listFunctionNames(({ maxInstances }) => !(maxInstances <= 10))).toEqual([]);
});

test('each trigger is retried, except the one that can run out of time', () => {
  expect(listFunctionNames(({ eventTrigger }) => eventTrigger && !eventTrigger.retry)).toEqual([
    'rollUpTimezoneChange',
  ]);
});

test('rebuilds after a shift change run one at a time', () => {
  expect(deployedFunctions.rollUpShiftChange.__endpoint).toMatchObject({
    maxInstances: 1,
    concurrency: 1,
  });
});

test('only the functions that handle face templates receive the secret', () => {
  expect(
    listFunctionNames((endpoint) => endpoint.secretEnvironmentVariables?.length > 0).sort(),
  ).toEqual(['enrolFace', 'getKioskCredentials']);
});
