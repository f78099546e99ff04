export const KIND_ICONS = {
  'job-cards': 'albums-outline',
  operators: 'people-outline',
  machines: 'hardware-chip-outline',
};

export const OUTCOME_LOOKS = {
  error: { tone: 'down', icon: 'alert-circle' },
  create: { tone: 'running', icon: 'add' },
  update: { tone: 'brand', icon: 'sync' },
  unchanged: { tone: 'neutral', icon: 'checkmark' },
  skip: { tone: 'idle', icon: 'remove' },
};
