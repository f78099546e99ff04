/** Returns the type of each link that the Auth emulator would have emailed to `email`. */
export async function fetchEmailedLinkTypes(email) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const projectId = process.env.GCLOUD_PROJECT;
  const response = await fetch(`http://${host}/emulator/v1/projects/${projectId}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes.filter((link) => link.email === email).map((link) => link.requestType);
}
