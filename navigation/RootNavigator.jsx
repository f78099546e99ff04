import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useStaffAccess } from '../hooks/auth/useStaffAccess.js';
import { useLocale } from '../hooks/common/useLocale.js';
import { useTheme } from '../hooks/common/useTheme.js';
import { restoreKioskPairing, selectIdentity } from '../redux/slices/identitySlice.js';
import { AccessGateScreen } from '../screens/auth/AccessGateScreen.jsx';
import { AuthNavigator } from './AuthNavigator.jsx';
import { KioskNavigator } from './KioskNavigator.jsx';
import { AUTH_ROUTES } from './routes/appRoutes.js';
import { StaffNavigator } from './StaffNavigator.jsx';

const PAIRING_STATE = { routes: [{ name: AUTH_ROUTES.signIn }, { name: AUTH_ROUTES.pairing }] };

/** Each navigator has a container of its own, so none inherits another's history. */
function ThemedContainer(containerProps) {
  const { colors, isDark } = useTheme();
  const { direction } = useLocale();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      {...containerProps}
    />
  );
}

/** `opensPairing` starts a signed-out device on the pairing screen, above the sign-in screen. */
function StaffGate({ opensPairing, onAuthShown }) {
  const { status, user, retry } = useStaffAccess();
  if (status === 'signedOut') {
    return (
      <ThemedContainer
        key="auth"
        initialState={opensPairing ? PAIRING_STATE : undefined}
        onReady={onAuthShown}
      >
        <AuthNavigator />
      </ThemedContainer>
    );
  }
  if (status !== 'granted') return <AccessGateScreen status={status} onRetry={retry} />;
  return (
    <ThemedContainer key={`${user.uid} ${user.role}`}>
      <StaffNavigator user={user} />
    </ThemedContainer>
  );
}

/** A paired device goes straight to the kiosk, and never waits for Auth. */
export function RootNavigator() {
  const dispatch = useDispatch();
  const { restoreStatus, kioskPairing } = useSelector(selectIdentity);
  // A running kiosk loses its pairing only through "Pair again".
  const [wasKiosk, setWasKiosk] = useState(false);
  if (kioskPairing && !wasKiosk) setWasKiosk(true);

  if (restoreStatus === 'failed') {
    return (
      <AccessGateScreen status="storageFailed" onRetry={() => dispatch(restoreKioskPairing())} />
    );
  }
  if (!kioskPairing) {
    return <StaffGate opensPairing={wasKiosk} onAuthShown={() => setWasKiosk(false)} />;
  }
  return (
    <ThemedContainer key={kioskPairing.kiosk_uid}>
      <KioskNavigator />
    </ThemedContainer>
  );
}
