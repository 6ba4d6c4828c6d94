import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeSignInScreen } from '@/screens/account/auth/CodeSignInScreen';
import { ForgotPasswordScreen } from '@/screens/account/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/account/auth/SignInScreen';
import { SignUpScreen } from '@/screens/account/auth/SignUpScreen';

import { NavigationRoot } from './NavigationRoot';
import type { AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
