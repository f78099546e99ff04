import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PlantDataProvider } from '../components/staff/PlantDataProvider.jsx';
import { StaffTabBar } from '../components/staff/StaffTabBar.jsx';
import { StaffUserContext, useStaffUser } from '../hooks/staff/useStaffUser.js';
import { AccountScreen } from '../screens/staff/account/AccountScreen.jsx';
import { STAFF_ROUTES } from './routes/appRoutes.js';
import { faceScreens } from './screens/faceScreens.js';
import { floorScreens } from './screens/floorScreens.js';
import { integrationsScreens } from './screens/integrationsScreens.js';
import { performanceScreens } from './screens/performanceScreens.js';
import { setupScreens } from './screens/setupScreens.js';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const STAFF_AREAS = [floorScreens, performanceScreens, faceScreens];
const ADMIN_AREAS = [...STAFF_AREAS, setupScreens, integrationsScreens];

/** Returns the `[routeName, component]` pairs of `kind` ('tabs' or 'stack') that `role` may open. */
function listScreens(role, kind) {
  const areas = role === 'admin' ? ADMIN_AREAS : STAFF_AREAS;
  return areas.flatMap((area) => Object.entries(area[kind] ?? {}));
}

function StaffTabs() {
  const { role } = useStaffUser();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <StaffTabBar {...props} />}
    >
      {listScreens(role, 'tabs').map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function StaffNavigator({ user }) {
  return (
    <StaffUserContext value={user}>
      <PlantDataProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={STAFF_ROUTES.tabs} component={StaffTabs} />
          <Stack.Screen name={STAFF_ROUTES.account} component={AccountScreen} />
          {listScreens(user.role, 'stack').map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </PlantDataProvider>
    </StaffUserContext>
  );
}
