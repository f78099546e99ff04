import { signInStaff } from '../../services/api/authentication.js';
import { callFunction } from '../../services/api/callFunction.js';
import { pairDeviceAsKiosk } from '../../redux/slices/identitySlice.js';
import { DEMO_ACCOUNTS, DEMO_KIOSK_MACHINE_ID, DEMO_PASSWORD } from '../demoAccounts.js';

const signInAs =
  (account) =>
  ({ services }) =>
    signInStaff(services.firebase, { email: account.email, password: DEMO_PASSWORD });

async function pairDemoKiosk(app) {
  await signInAs(DEMO_ACCOUNTS.admin)(app);
  const kioskFields = { machine_id: DEMO_KIOSK_MACHINE_ID, device_label: 'Demo tablet' };
  const { code } = await callFunction(app.services.firebase, 'createPairingCode', kioskFields);
  await app.store.dispatch(pairDeviceAsKiosk(code));
}

/** The devices that the launcher offers. `prepare` runs when a device is opened signed out. */
export const DEMO_DEVICES = {
  kiosk: {
    title: 'Kiosk',
    subtitle: 'The tablet beside CNC-04, already paired',
    icon: 'tablet-landscape-outline',
    prepare: pairDemoKiosk,
  },
  supervisor: {
    title: 'Supervisor',
    subtitle: 'Watch the floor, correct records, enrol faces',
    icon: 'pulse-outline',
    prepare: signInAs(DEMO_ACCOUNTS.supervisor),
  },
  manager: {
    title: 'Manager',
    subtitle: 'Read OEE over 30 days',
    icon: 'bar-chart-outline',
    prepare: signInAs(DEMO_ACCOUNTS.manager),
  },
  admin: {
    title: 'Admin',
    subtitle: 'Set up the demo plant',
    icon: 'settings-outline',
    prepare: signInAs(DEMO_ACCOUNTS.admin),
  },
  'new-plant': {
    title: 'Admin of an empty plant',
    subtitle: 'Start from nothing',
    icon: 'business-outline',
    prepare: signInAs(DEMO_ACCOUNTS.newPlantAdmin),
  },
  'new-device': {
    title: 'New device',
    subtitle: 'Sign in, or pair it as another kiosk',
    icon: 'phone-portrait-outline',
    prepare: async () => {},
  },
};
