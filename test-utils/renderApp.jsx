import { configure, fireEvent, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../App.jsx';
import { createStore } from '../redux/createStore.js';
import { writeKioskPairing } from '../services/kioskPairingStorage.js';
import { createKioskAccount, createStaffAccount } from './testAccounts.js';
import { createTestDevice } from './testDevice.jsx';

const TABLET_WINDOW = { width: 1280, height: 800, scale: 1, fontScale: 1 };
const PHONE_WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };

configure({ asyncUtilTimeout: Number(process.env.TEST_WAIT_MS ?? 45_000) });

// Listeners update the app between a test's steps, as on a device. `act` cannot wrap those updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/**
 * Renders the whole app on `device`. Returns Testing Library's queries for this app, so that two
 * apps can run in one test, with `press`, `type`, `pickDateTime` and `restart`.
 */
export async function renderApp({ device, account, windowSize = PHONE_WINDOW } = {}) {
  const testDevice = device ?? (await createTestDevice());
  const services = await testDevice.launch(account);
  const { store, persistor } = createStore(services);
  Dimensions.set({ window: windowSize, screen: windowSize });
  const view = render(<App services={services} store={store} persistor={persistor} />);

  const press = async (name, role = 'button') =>
    fireEvent.press(await view.findByRole(role, { name, disabled: false }));

  return {
    ...view,
    device: testDevice,
    services,
    store,
    press,
    type: async (label, text) => fireEvent.changeText(await view.findByLabelText(label), text),
    /** Opens the date or time field `label`, and picks the device-local `date`. */
    async pickDateTime(label, date) {
      await press(label);
      fireEvent(await view.findByTestId('dateTimePicker'), 'valueChange', {}, date);
    },
    /** Kills the app and starts it again from the device's storage. */
    async restart() {
      await persistor.flush();
      view.unmount();
      return renderApp({ device: testDevice, windowSize });
    },
  };
}

/** Renders the app signed in as a new staff user of `plant`. */
export async function renderStaffApp(plant, role, { staffFields, ...options } = {}) {
  const account = await createStaffAccount(plant, role, staffFields);
  return { ...(await renderApp({ account, ...options })), account };
}

/** Renders the app on a tablet that is paired with a machine of `plant`. */
export async function renderKioskApp(
  plant,
  { machineId = plant.machine.id, device, windowSize = TABLET_WINDOW } = {},
) {
  const account = await createKioskAccount(plant, machineId);
  const tablet = device ?? (await createTestDevice());
  await writeKioskPairing(tablet.services.storage, account.pairing);
  return { ...(await renderApp({ device: tablet, account, windowSize })), account };
}
