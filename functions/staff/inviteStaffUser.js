import { ADMIN_ROLES, staffInviteSchema } from '@shiftmark/domain';
import { getAuth } from 'firebase-admin/auth';
import { defineCallable } from '../lib/defineCallable.js';
import { createStaffUser } from './createStaffUser.js';

/** Creates the account. The Admin SDK sends no mail, so the app then requests the reset email. */
export const inviteStaffUser = defineCallable(
  { roles: ADMIN_ROLES, schema: staffInviteSchema, callsPerMinute: 30 },
  async ({ data, plantRef }) => ({
    uid: await createStaffUser({ auth: getAuth(), plantRef }, data),
  }),
);
