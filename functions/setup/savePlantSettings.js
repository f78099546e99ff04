import { ADMIN_ROLES, plantSettingsSchema } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';

export const savePlantSettings = defineCallable(
  { roles: ADMIN_ROLES, schema: plantSettingsSchema },
  async ({ data, plantRef }) => {
    await plantRef.update(data);
    return { id: plantRef.id };
  },
);
