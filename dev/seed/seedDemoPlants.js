import { toLocalDate } from '@shiftmark/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { rebuildPlantRollups } from '../../functions/performance/rebuildPlantRollups.js';
import { createPlant } from '../../functions/setup/createPlant.js';
import { createStaffUser } from '../../functions/staff/createStaffUser.js';
import { runWithoutTriggers } from '../../scripts/lib/emulators.js';
import { DEMO_ACCOUNTS, DEMO_APPROVAL_PIN, DEMO_PASSWORD, DEMO_PLANT_ID } from '../demoAccounts.js';
import { buildDemoMasterData } from './demoMasterData.js';
import { addShiftInProgress } from './demoShift.js';
import { writeHistory } from './history/writeHistory.js';
import { seedApprovalPin, seedFaces } from './seedFaces.js';
import { seedHistory } from './seedHistory.js';

const addPassword = (account) => ({ ...account, password: DEMO_PASSWORD });

/** Creates both plants with their staff, and returns the demo plant's uids by role. */
async function createPlantsAndStaff({ auth, firestore, plantRef, timezone }) {
  const createDemoPlant = (plantId, name, admin) =>
    createPlant({ firestore, auth }, { plantId, name, timezone, admin: addPassword(admin) });
  await createDemoPlant('riverside', 'Riverside plant', DEMO_ACCOUNTS.newPlantAdmin);
  const { adminUid } = await createDemoPlant(
    DEMO_PLANT_ID,
    'Northfield plant',
    DEMO_ACCOUNTS.admin,
  );
  return {
    admin: adminUid,
    supervisor: await createStaffUser({ auth, plantRef }, addPassword(DEMO_ACCOUNTS.supervisor)),
    manager: await createStaffUser({ auth, plantRef }, addPassword(DEMO_ACCOUNTS.manager)),
  };
}

/** Seeds a working plant with 30 days of history, and an empty one, in this machine's time zone. */
export async function seedDemoPlants() {
  const auth = getAuth();
  const firestore = getFirestore();
  const plantRef = firestore.doc(`plants/${DEMO_PLANT_ID}`);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const now = Date.now();
  const masterData = buildDemoMasterData({ now, today: toLocalDate(now, timezone) });
  const records = addShiftInProgress(masterData, { timezone, now });

  const uidsByRole = await runWithoutTriggers(async () => {
    const uids = await createPlantsAndStaff({ auth, firestore, plantRef, timezone });
    await writeHistory(plantRef, records);
    await seedHistory({ plantRef, now });
    await seedFaces({ plantRef, operators: records.operators });
    await seedApprovalPin({ plantRef, uid: uids.supervisor, pin: DEMO_APPROVAL_PIN });
    await rebuildPlantRollups({ plantRef, now });
    return uids;
  });

  const accounts = {};
  for (const [role, uid] of Object.entries(uidsByRole)) {
    accounts[role] = { uid, customToken: await auth.createCustomToken(uid) };
  }
  const openSessions = records.checkSessions.filter((session) => session.check_out_at === null);
  return {
    plantRef,
    records,
    accounts,
    simulatedMachineIds: openSessions.map((session) => session.machine_id),
  };
}
