export const INTEGRATIONS_ROUTES = { import: 'Import', signalKey: 'SignalKey' };
