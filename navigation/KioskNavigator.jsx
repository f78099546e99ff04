import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DowntimeSheetHost } from '../components/kiosk/downtime/DowntimeSheetHost.jsx';
import { TimezoneContext } from '../hooks/common/useFormatters.js';
import { useLanguageOverride } from '../hooks/common/useLanguageOverride.js';
import { KioskCredentialsProvider } from '../hooks/face/KioskCredentialsProvider.jsx';
import { useBlockingCondition } from '../hooks/kiosk/useBlockingCondition.js';
import { useKioskDevice } from '../hooks/kiosk/useKioskDevice.js';
import { KioskLockContext, useKioskLock, useKioskLockState } from '../hooks/kiosk/useKioskLock.js';
import { selectPlant, selectSessionOperator } from '../redux/kiosk/index.js';
import { CheckOutScreen } from '../screens/kiosk/CheckOutScreen.jsx';
import { FaceCheckInScreen } from '../screens/kiosk/FaceCheckInScreen.jsx';
import { IdleScreen } from '../screens/kiosk/IdleScreen.jsx';
import { JobCardsScreen } from '../screens/kiosk/JobCardsScreen.jsx';
import { KioskConditionScreen } from '../screens/kiosk/KioskConditionScreen.jsx';
import { ProductionEntryScreen } from '../screens/kiosk/ProductionEntryScreen.jsx';
import { SupervisorCheckInScreen } from '../screens/kiosk/SupervisorCheckInScreen.jsx';
import { KIOSK_ROUTES } from './routes/kioskRoutes.js';

const Stack = createNativeStackNavigator();

// The header stays where it is from screen to screen, so screens replace each other without motion.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false };

const WORK_SCREENS = {
  [KIOSK_ROUTES.jobCards]: JobCardsScreen,
  [KIOSK_ROUTES.productionEntry]: ProductionEntryScreen,
  [KIOSK_ROUTES.checkOut]: CheckOutScreen,
};

/** A stack whose screens are replaced opens the first new one, so `resumeRoute` comes first. */
function renderWorkScreens(resumeRoute, rememberRoute) {
  const names = new Set([resumeRoute.name, ...Object.keys(WORK_SCREENS)]);
  return [...names].map((name) => (
    <Stack.Screen
      key={name}
      name={name}
      component={WORK_SCREENS[name]}
      initialParams={name === resumeRoute.name ? resumeRoute.params : undefined}
      listeners={({ route }) => ({ focus: () => rememberRoute(route) })}
    />
  ));
}

/** A new `navigationKey` removes the check-in screens, which returns the stack to Idle. */
function renderLockedScreens(timeoutCount) {
  return (
    <>
      <Stack.Screen name={KIOSK_ROUTES.idle} component={IdleScreen} />
      <Stack.Group navigationKey={String(timeoutCount)}>
        <Stack.Screen name={KIOSK_ROUTES.faceCheckIn} component={FaceCheckInScreen} />
        <Stack.Screen name={KIOSK_ROUTES.supervisorCheckIn} component={SupervisorCheckInScreen} />
      </Stack.Group>
    </>
  );
}

function KioskStack() {
  const { isUnlocked, timeoutCount, getResumeRoute, rememberRoute } = useKioskLock();
  const resumeRoute = useMemo(() => isUnlocked && getResumeRoute(), [isUnlocked, getResumeRoute]);
  const operatorLanguage = useSelector(selectSessionOperator)?.language ?? null;
  useLanguageOverride(isUnlocked ? operatorLanguage : null);

  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ children }) =>
        isUnlocked ? <DowntimeSheetHost>{children}</DowntimeSheetHost> : children
      }
    >
      {isUnlocked
        ? renderWorkScreens(resumeRoute, rememberRoute)
        : renderLockedScreens(timeoutCount)}
    </Stack.Navigator>
  );
}

function KioskScreens() {
  const { isUnlocked } = useKioskLock();
  const { condition, dismissCondition } = useBlockingCondition({ isUnlocked });
  if (condition) {
    return <KioskConditionScreen condition={condition} onContinue={dismissCondition} />;
  }
  return <KioskStack />;
}

export function KioskNavigator() {
  const timezone = useSelector(selectPlant)?.timezone ?? 'UTC';
  const lock = useKioskLockState();
  useKioskDevice();

  return (
    <KioskCredentialsProvider>
      <TimezoneContext value={timezone}>
        <KioskLockContext value={lock}>
          <View
            style={styles.fill}
            onTouchStart={lock.recordActivity}
            onPointerDown={lock.recordActivity}
          >
            <KioskScreens />
          </View>
        </KioskLockContext>
      </TimezoneContext>
    </KioskCredentialsProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
