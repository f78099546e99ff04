// Generates the Android and iOS projects in a temporary copy, and checks their permissions and
// backup settings. It needs neither platform's SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { REPOSITORY_ROOT } from './lib/backgroundProcess.js';
import { runScript } from './lib/runScript.js';

const CONFIG_PATHS = [
  'package.json',
  'app.json',
  'app.config.js',
  'assets',
  'plugins',
  'localization/native',
  'services/api/firebaseSettings.js',
];
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
// The development client adds the local network text, and its build phase strips it from a release.
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match).sort();

function checkAndroidProject(readProjectFile) {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const permissions = listMatches(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>/,
  );
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  console.log(`android: permissions ${permissions.join(', ')}; backups off.`);
}

function checkIosProject(readProjectFile) {
  const infoPlist = readProjectFile('ios/Shiftmark/Info.plist');
  const usageKeys = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  console.log(`ios: ${usageKeys.join(', ')}; storage excluded from backups.`);
}

runScript(async ({ addCleanup }) => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'shiftmark-prebuild-'));
  addCleanup(() => rmSync(projectDirectory, { recursive: true, force: true }));
  for (const path of CONFIG_PATHS)
    cpSync(join(REPOSITORY_ROOT, path), join(projectDirectory, path), { recursive: true });
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));

  await execa('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: 'inherit',
  });
  const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
  checkAndroidProject(readProjectFile);
  checkIosProject(readProjectFile);
});
