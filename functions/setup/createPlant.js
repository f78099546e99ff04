import { randomUUID } from 'node:crypto';
import {
  FORMAT_VERSION,
  MIN_MATCH_THRESHOLD,
  plantSettingsSchema,
  staffInviteSchema,
} from '@shiftmark/domain';
import { parseRequestData } from '../lib/requestLimits.js';
import { createStaffUser } from '../staff/createStaffUser.js';

/**
 * Creates a plant and its first admin, and returns `{ plantId, adminUid }`. `admin` is
 * `{ email, display_name, password? }`. Invalid input or a taken address leaves no plant behind.
 */
export async function createPlant(
  { firestore, auth },
  { plantId = randomUUID(), name, timezone, admin },
) {
  const settings = await parseRequestData(plantSettingsSchema, {
    name,
    timezone,
    match_threshold: MIN_MATCH_THRESHOLD,
  });
  const invite = await parseRequestData(staffInviteSchema, { ...admin, role: 'admin' });

  const plantRef = firestore.doc(`plants/${plantId}`);
  await plantRef.create({ ...settings, credentials_version: 0, format_version: FORMAT_VERSION });
  try {
    const adminUid = await createStaffUser(
      { auth, plantRef },
      { ...invite, password: admin.password },
    );
    return { plantId, adminUid };
  } catch (error) {
    await plantRef.delete();
    throw error;
  }
}
