import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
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

/** The screens that anyone can reach. A new `navigationKey` returns the stack to Idle. */
function LockedStack() {
  const { timeoutCount } = useKioskLock();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={KIOSK_ROUTES.idle} component={IdleScreen} />
      <Stack.Group navigationKey={String(timeoutCount)}>
        <Stack.Screen name={KIOSK_ROUTES.faceCheckIn} component={FaceCheckInScreen} />
        <Stack.Screen name={KIOSK_ROUTES.supervisorCheckIn} component={SupervisorCheckInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** The screens of a verified operator, in that operator's language. */
function WorkStack() {
  const { getResumeRoute, rememberRoute } = useKioskLock();
  const [initialRoute] = useState(getResumeRoute);
  useLanguageOverride(useSelector(selectSessionOperator)?.language ?? null);

  return (
    <DowntimeSheetHost>
      <Stack.Navigator
        initialRouteName={initialRoute.name}
        screenOptions={SCREEN_OPTIONS}
        screenListeners={({ route }) => ({ focus: () => rememberRoute(route) })}
      >
        <Stack.Screen name={KIOSK_ROUTES.jobCards} component={JobCardsScreen} />
        <Stack.Screen
          name={KIOSK_ROUTES.productionEntry}
          component={ProductionEntryScreen}
          initialParams={initialRoute.params}
        />
        <Stack.Screen name={KIOSK_ROUTES.checkOut} component={CheckOutScreen} />
      </Stack.Navigator>
    </DowntimeSheetHost>
  );
}

function KioskScreens() {
  const { isUnlocked } = useKioskLock();
  const { condition, dismissCondition } = useBlockingCondition({ isUnlocked });
  if (condition) {
    return <KioskConditionScreen condition={condition} onContinue={dismissCondition} />;
  }
  return isUnlocked ? <WorkStack /> : <LockedStack />;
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
