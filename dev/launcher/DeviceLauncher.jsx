import { useEffect, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App.jsx';
import { BrandedPage } from '../../components/auth/BrandedPage.jsx';
import { AppearanceProvider } from '../../components/common/AppearanceProvider.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ServicesContext } from '../../hooks/common/useServices.js';
import { DEMO_ACCOUNTS, DEMO_APPROVAL_PIN, DEMO_PASSWORD } from '../demoAccounts.js';
import { BROWSER_STAND_INS } from '../services/browserStandIns.jsx';
import { DEMO_DEVICES } from './demoDevices.js';
import { launchDevice } from './launchDevice.js';

const IS_BROWSER = Platform.OS === 'web';
const LAUNCHER_LOCALE = { languageCode: 'en', regionCode: 'GB' };

function readDeviceNameFromUrl() {
  const name = IS_BROWSER ? new URLSearchParams(window.location.search).get('device') : null;
  return name in DEMO_DEVICES ? name : null;
}

function DeviceList({ onOpen }) {
  return (
    <>
      <AppText variant="display">Open a demo device</AppText>
      {IS_BROWSER && (
        <AppText color="textSecondary">
          Each opens in its own tab. Put the kiosk beside the supervisor.
        </AppText>
      )}
      <RowGroup>
        {Object.entries(DEMO_DEVICES).map(([name, { title, subtitle, icon }]) => (
          <ListRow
            key={name}
            tone="brand"
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => onOpen(name)}
          />
        ))}
      </RowGroup>
      <NoticeBanner
        icon="key-outline"
        title="Demo logins"
        message={[
          ...Object.values(DEMO_ACCOUNTS).map(({ email }) => email),
          `Password: ${DEMO_PASSWORD}`,
          `Approval PIN: ${DEMO_APPROVAL_PIN}`,
        ].join('\n')}
      />
    </>
  );
}

/** The dev entry's first screen: picks a demo device, then runs the app as that device. */
export function DeviceLauncher() {
  const [deviceName, setDeviceName] = useState(readDeviceNameFromUrl);
  const [app, setApp] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (deviceName) launchDevice(deviceName).then(setApp, setError);
  }, [deviceName]);

  if (app) return <App {...app} />;

  const openDevice = IS_BROWSER ? (name) => window.open(`?device=${name}`) : setDeviceName;
  return (
    <SafeAreaProvider>
      <ServicesContext value={BROWSER_STAND_INS}>
        <AppearanceProvider deviceLocale={LAUNCHER_LOCALE}>
          <BrandedPage>
            {!deviceName && <DeviceList onOpen={openDevice} />}
            {deviceName && !error && <ActivityIndicator size="large" />}
            {error && (
              <NoticeBanner tone="down" title="Is “npm run dev” running?" message={error.message} />
            )}
          </BrandedPage>
        </AppearanceProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
