import { mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { REPOSITORY_ROOT } from '../../scripts/lib/backgroundProcess.js';
import { launchChromium } from '../../scripts/lib/chromium.js';
import { startEmulators } from '../../scripts/lib/emulators.js';
import { runScript } from '../../scripts/lib/runScript.js';
import { buildBrowserBundle, startMetro } from '../startMetro.js';
import { createSceneTools } from './sceneTools.js';

const SCENES_URL = new URL('./scenes/', import.meta.url);

/** Runs one scene, and returns whether it finished. */
async function runScene(sceneName, scene, context) {
  const { closePages, ...tools } = createSceneTools(context);
  try {
    await scene({ ...tools, getDemoPlant: context.getDemoPlant });
    await closePages({});
    return true;
  } catch (error) {
    console.error(`  failed: ${error.stack}`);
    await closePages({ failedSceneName: sceneName });
    return false;
  }
}

// Usage: npm run capture:screenshots -- [area] [scene name pattern]
runScript(async ({ addCleanup }) => {
  const [requestedArea, scenePattern = ''] = process.argv.slice(2);
  const areas = requestedArea
    ? [requestedArea]
    : readdirSync(SCENES_URL)
        .filter((name) => name.endsWith('.js'))
        .map((name) => basename(name, '.js'));

  const stack = { stackName: 'screenshots', addCleanup };
  const browser = await launchChromium(stack);
  await startEmulators(stack);
  initializeApp();
  const { url: metroUrl } = await startMetro(stack);
  await buildBrowserBundle(metroUrl);

  let demoPlant;
  const getDemoPlant = () =>
    (demoPlant ??= import('../seed/seedDemoPlants.js').then((seed) => seed.seedDemoPlants()));

  let failureCount = 0;
  for (const area of areas) {
    const outputDirectory = join(REPOSITORY_ROOT, 'screenshots', area);
    mkdirSync(outputDirectory, { recursive: true });
    const { scenes } = await import(new URL(`${area}.js`, SCENES_URL));
    for (const [sceneName, scene] of Object.entries(scenes)) {
      if (!new RegExp(scenePattern).test(sceneName)) continue;
      console.log(`${area}: ${sceneName}`);
      const context = { browser, metroUrl, outputDirectory, getDemoPlant };
      const hasFinished = await runScene(sceneName, scene, context);
      if (!hasFinished) failureCount += 1;
    }
  }
  console.log(`Screenshots are in screenshots/. Failed scenes: ${failureCount}.`);
  return failureCount > 0 ? 1 : 0;
});
