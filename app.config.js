import { FIREBASE_SETTING_NAMES } from './services/api/firebaseSettings.js';

/** Adds the Firebase project, from the environment or `.env`, to the settings in app.json. */
export default function createAppConfig({ config }) {
  const entries = Object.entries(FIREBASE_SETTING_NAMES);
  const firebase = Object.fromEntries(entries.map(([field, name]) => [field, process.env[name]]));
  return { ...config, extra: { firebase } };
}
