/** The tone and icon of each outcome of an imported row. */
export const OUTCOME_STYLES = {
  error: { tone: 'down', icon: 'alert-circle' },
  create: { tone: 'running', icon: 'add' },
  update: { tone: 'brand', icon: 'sync' },
  unchanged: { tone: 'neutral', icon: 'checkmark' },
  skip: { tone: 'idle', icon: 'remove' },
};
