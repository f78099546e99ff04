import { MAX_PIN_FAILURES } from '@shiftmark/domain';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../../hooks/common/useServices.js';
import { KioskCredentialsProvider } from '../../../hooks/face/KioskCredentialsProvider.jsx';
import { useApprovalPinCheck } from '../../../hooks/face/useApprovalPinCheck.js';
import { useKioskCredentials } from '../../../hooks/face/useKioskCredentials.js';
import {
  addApprover,
  addEnrolledColleague,
  APPROVAL_PIN,
  createEnrolledPlant,
} from '../../../test-utils/kioskDriver.js';
import { launchStore } from '../../../test-utils/outbox/kioskStore.js';
import { createKioskAccount } from '../../../test-utils/testAccounts.js';
import { createTestDevice } from '../../../test-utils/testDevice.jsx';
import { waitUntil } from '../../../test-utils/waitUntil.js';

let plant;
let services;
let store;

beforeEach(async () => {
  plant = await createEnrolledPlant();
  const account = await createKioskAccount(plant, plant.machine.id);
  services = await (await createTestDevice()).launch(account);
  ({ store } = await launchStore(services, account.pairing));
});

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <KioskCredentialsProvider>{children}</KioskCredentialsProvider>
      </Provider>
    </ServicesContext>
  );
}

const renderKioskHook = (useHook) => renderHook(useHook, { wrapper: Providers });

const expectHookValue = (hook, expectedFields) =>
  waitUntil(() => expect(hook.result.current).toMatchObject(expectedFields));

describe('KioskCredentialsProvider', () => {
  test('loads the face models before the first check-in', () => {
    jest.spyOn(services.faceEngine, 'load');

    renderKioskHook(useKioskCredentials);

    expect(services.faceEngine.load).toHaveBeenCalledTimes(1);
  });

  test('downloads the templates when the face models fail to load', async () => {
    jest.spyOn(services.faceEngine, 'load').mockRejectedValue(new Error('Out of memory'));

    const hook = renderKioskHook(useKioskCredentials);

    await expectHookValue(hook, { status: 'ready', enrolledCount: 1 });
  });

  test('receives a face that is enrolled while it is mounted', async () => {
    const hook = renderKioskHook(useKioskCredentials);
    await expectHookValue(hook, { enrolledCount: 1 });

    await addEnrolledColleague(plant);

    await expectHookValue(hook, { enrolledCount: 2 });
  });
});

describe('useApprovalPinCheck', () => {
  let supervisor;
  let hook;

  beforeEach(async () => {
    supervisor = await addApprover(plant);
    hook = renderKioskHook(useApprovalPinCheck);
    await expectHookValue(hook, { approvers: [{ uid: supervisor.uid }] });
  });

  test('resolves the right PIN to the approver, without the PIN hash', async () => {
    expect(await hook.result.current.checkPin(supervisor.uid, APPROVAL_PIN)).toEqual({
      uid: supervisor.uid,
      display_name: 'Dana Morris',
    });
  });

  test('resolves a wrong PIN to null', async () => {
    expect(await hook.result.current.checkPin(supervisor.uid, '111111')).toBeNull();
  });

  test('resolves the PIN of an unknown approver to null', async () => {
    expect(await hook.result.current.checkPin('unknown-uid', APPROVAL_PIN)).toBeNull();
  });

  test('counts the wrong tries of an earlier dialog', async () => {
    await hook.result.current.checkPin(supervisor.uid, '111111');
    hook.unmount();

    const nextHook = renderKioskHook(useApprovalPinCheck);

    await expectHookValue(nextHook, { remainingTries: MAX_PIN_FAILURES - 1 });
  });
});
