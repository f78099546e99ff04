import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useStaffAccess } from '../hooks/auth/useStaffAccess.js';
import { useLocale } from '../hooks/common/useLocale.js';
import { useServices } from '../hooks/common/useServices.js';
import { useTheme } from '../hooks/common/useTheme.js';
import { restoreKioskPairing, selectIdentity } from '../redux/slices/identitySlice.js';
import { AccessGateScreen } from '../screens/auth/AccessGateScreen.jsx';
import { AuthNavigator } from './AuthNavigator.jsx';
import { KioskNavigator } from './KioskNavigator.jsx';
import { StaffNavigator } from './StaffNavigator.jsx';

/** Each navigator has a container of its own, so none inherits another's history. */
function ThemedContainer({ children }) {
  const { colors, isDark } = useTheme();
  const { direction } = useLocale();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

function StaffGate() {
  const { status, user, retry } = useStaffAccess();
  if (status === 'signedOut')
    return (
      <ThemedContainer key="auth">
        <AuthNavigator />
      </ThemedContainer>
    );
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
  const { hideSplash } = useServices();
  const { restoreStatus, kioskPairing } = useSelector(selectIdentity);

  useEffect(() => {
    if (restoreStatus !== 'pending') hideSplash();
  }, [hideSplash, restoreStatus]);

  if (restoreStatus === 'pending') return null;
  if (restoreStatus === 'failed') {
    return (
      <AccessGateScreen status="storageFailed" onRetry={() => dispatch(restoreKioskPairing())} />
    );
  }
  if (!kioskPairing) return <StaffGate />;
  return (
    <ThemedContainer key={kioskPairing.kiosk_uid}>
      <KioskNavigator />
    </ThemedContainer>
  );
}
