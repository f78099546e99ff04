// Exports the production entry for Android and iOS, and checks what the bundles hold.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { DEMO_PASSWORD } from '../dev/demoAccounts.js';
import { REPOSITORY_ROOT } from './lib/backgroundProcess.js';
import { runScript } from './lib/runScript.js';

const PLATFORMS = ['android', 'ios'];
const FACE_MODEL_COUNT = 3;
const TOOLING_PATTERN =
  /^\/?(dev|test-utils|__tests__|benchmarks|scripts)\/|node_modules\/(@litertjs|@vladmandic|@tensorflow|firebase-admin|react-native-web)\//;

function checkBundle(outputDirectory, platform, { bundle, assets }) {
  const models = assets.filter(({ ext }) => ext === 'tflite');
  assert.equal(
    models.length,
    FACE_MODEL_COUNT,
    `Expected ${FACE_MODEL_COUNT} face models on ${platform}.`,
  );

  const { sources } = JSON.parse(readFileSync(join(outputDirectory, `${bundle}.map`)));
  assert.ok(
    sources.some((path) => /^\/?App\.jsx$/.test(path)),
    'Expected source paths relative to the repository.',
  );
  assert.deepEqual(
    sources.filter((path) => TOOLING_PATTERN.test(path)),
    [],
    `The ${platform} bundle holds tooling.`,
  );

  const content = readFileSync(join(outputDirectory, bundle));
  assert.ok(!content.includes(DEMO_PASSWORD), `The ${platform} bundle holds the demo password.`);
  console.log(`${platform}: ${sources.length} modules, ${models.length} face models, no tooling.`);
}

runScript(async () => {
  const outputDirectory = join(REPOSITORY_ROOT, 'dist');
  const exportArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  // The Hermes compiler for Linux is published for x64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') exportArguments.push('--no-bytecode');
  await execa('expo', exportArguments, {
    cwd: REPOSITORY_ROOT,
    preferLocal: true,
    stdio: 'inherit',
  });

  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json')));
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform, fileMetadata[platform]);
});
