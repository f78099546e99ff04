/** Returns the address at which the project's `postSignal` function is deployed. */
export function getSignalEndpointUrl({ functions }) {
  const { projectId } = functions.app.options;
  const baseUrl =
    functions.customDomain ?? `https://${functions.region}-${projectId}.cloudfunctions.net`;
  return `${baseUrl}/postSignal`;
}
