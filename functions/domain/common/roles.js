export const STAFF_ROLES = ['supervisor', 'manager', 'admin'];

/** Roles that correct records, approve at a kiosk and enrol faces. */
export const SUPERVISING_ROLES = ['supervisor', 'admin'];

export const ADMIN_ROLES = ['admin'];

export const KIOSK_ROLES = ['kiosk'];

/** Returns the collection whose `{uid}` document says whether an identity of `role` is active. */
export function getIdentityCollection(role) {
  return role === 'kiosk' ? 'kiosks' : 'staffUsers';
}
