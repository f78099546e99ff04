import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createPlant } from '../functions/setup/createPlant.js';
import { PrerequisiteError } from './lib/prerequisites.js';
import { runScript } from './lib/runScript.js';

const OPTION_NAMES = ['project', 'name', 'timezone', 'admin-email', 'admin-name'];

const USAGE = `Usage: npm run create-plant -- --project <firebase_project_id> --name <plant_name> \\
  --timezone <iana_timezone> --admin-email <address> --admin-name <full_name>`;

const REFUSAL_MESSAGES = {
  name: '--name must have 1 to 80 characters.',
  timezone: '--timezone must be an IANA time zone, such as Europe/Berlin.',
  email: '--admin-email must be a valid address that no other plant uses.',
  display_name: '--admin-name must have 1 to 80 characters.',
};

function parseOptions() {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' }]));
  try {
    const { values } = parseArgs({ options });
    const missingName = OPTION_NAMES.find((name) => !values[name]);
    if (missingName) throw new Error(`--${missingName} is required.`);
    return values;
  } catch (error) {
    throw new PrerequisiteError(`${error.message}\n${USAGE}`);
  }
}

await runScript(async () => {
  const options = parseOptions();
  const email = options['admin-email'].trim();
  initializeApp({ projectId: options.project });
  const auth = getAuth();

  const { plantId } = await createPlant(
    { firestore: getFirestore(), auth },
    {
      name: options.name,
      timezone: options.timezone,
      admin: { email, display_name: options['admin-name'] },
    },
  ).catch((error) => {
    const message = REFUSAL_MESSAGES[error.details?.field];
    throw message ? new PrerequisiteError(message) : error;
  });

  console.log(`Created plant ${plantId}.`);
  console.log(`${email} sets a password with this link, or with "Forgot password" in the app:`);
  console.log(await auth.generatePasswordResetLink(email));
});
