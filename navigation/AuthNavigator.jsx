import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PairingScreen } from '../screens/auth/PairingScreen.jsx';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen.jsx';
import { SignInScreen } from '../screens/auth/SignInScreen.jsx';
import { AUTH_ROUTES } from './routes/appRoutes.js';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={AUTH_ROUTES.signIn} component={SignInScreen} />
      <Stack.Screen name={AUTH_ROUTES.passwordReset} component={PasswordResetScreen} />
      <Stack.Screen name={AUTH_ROUTES.pairing} component={PairingScreen} />
    </Stack.Navigator>
  );
}
