/** The dev server's routes for the browser preview. */
export const MODEL_ROUTE = '/face-assets/models/';
export const WASM_ROUTE = '/face-assets/wasm/';
export const SAMPLE_ROUTE = '/face-assets/sample.jpg';

/** `parameters` are those of `renderSampleFrame`. */
export function getSampleUrl(parameters) {
  const definedEntries = Object.entries(parameters).filter(([, value]) => value);
  return `${SAMPLE_ROUTE}?${new URLSearchParams(definedEntries)}`;
}
