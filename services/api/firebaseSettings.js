/** The environment variable, read at build time, behind each field of the Firebase configuration. */
export const FIREBASE_SETTING_NAMES = {
  projectId: 'FIREBASE_PROJECT_ID',
  apiKey: 'FIREBASE_API_KEY',
  appId: 'FIREBASE_APP_ID',
};

export function listMissingSettings(config) {
  return Object.entries(FIREBASE_SETTING_NAMES)
    .filter(([field]) => !config?.[field])
    .map(([, settingName]) => settingName);
}
