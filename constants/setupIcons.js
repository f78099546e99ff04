/** The icon of each part of Setup. */
export const SETUP_ICONS = {
  machines: 'hardware-chip-outline',
  shifts: 'time-outline',
  operators: 'people-outline',
  kiosks: 'tablet-landscape-outline',
  workOrders: 'document-text-outline',
  jobCards: 'albums-outline',
  reasons: 'pricetags-outline',
  staffUsers: 'id-card-outline',
  plantSettings: 'business-outline',
};
