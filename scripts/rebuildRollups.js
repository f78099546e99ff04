import { parseArgs } from 'node:util';
import { documentId, isoDate } from '@shiftmark/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { rebuildPlantRollups } from '../functions/performance/rebuildPlantRollups.js';
import { PrerequisiteError } from './lib/prerequisites.js';
import { runScript } from './lib/runScript.js';

const USAGE = `Usage: npm run rebuild-rollups -- --project <firebase_project_id> --plant <plant_id> \\
  [--from <YYYY-MM-DD>]`;

function parseOptions() {
  const textOption = { type: 'string' };
  try {
    const { values } = parseArgs({
      options: { project: textOption, plant: textOption, from: textOption },
    });
    if (!values.project) throw new Error('--project is required.');
    if (!documentId().isValidSync(values.plant)) throw new Error('--plant must be a plant id.');
    if (!isoDate().optional().isValidSync(values.from)) throw new Error('--from must be a date.');
    return values;
  } catch (error) {
    throw new PrerequisiteError(`${error.message}\n${USAGE}`);
  }
}

await runScript(async () => {
  const options = parseOptions();
  initializeApp({ projectId: options.project });
  const plantRef = getFirestore().collection('plants').doc(options.plant);
  if (!(await plantRef.get()).exists) {
    throw new PrerequisiteError(`Project "${options.project}" has no plant "${options.plant}".`);
  }

  const result = await rebuildPlantRollups({ plantRef, now: Date.now(), fromDate: options.from });
  console.log(
    result
      ? `Rebuilt ${result.fromDate} to ${result.toDate}. Machines: ${result.machineCount}.`
      : 'The plant has no records, so there is nothing to rebuild.',
  );
});
