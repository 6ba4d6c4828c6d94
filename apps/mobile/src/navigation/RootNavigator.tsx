import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { NavigationRoot } from './NavigationRoot';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// No screen uses a modal presentation: on iOS it would cover the sheets and toasts of OverlayHost.
export function RootNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Library */}

        {/* Reader */}

        {/* Extras */}

        {/* Classes */}

        {/* Messages */}

        {/* Agenda */}

        {/* Profile */}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
