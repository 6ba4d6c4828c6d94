import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProfile } from '@/hooks/common/useAccount';
import { useLayout } from '@/hooks/common/useLayout';
import { useUnreadCount } from '@/hooks/messages/useClassroom';
import { ProfileScreen } from '@/screens/account/profile/ProfileScreen';
import { DeskScreen } from '@/screens/desk/DeskScreen';
import { AgendaScreen } from '@/screens/homework/agenda/AgendaScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ClassroomScreen } from '@/screens/messages/ClassroomScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { isWide } = useLayout();
  const { role } = useProfile();
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Desk" component={DeskScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen
        name="Classroom"
        component={ClassroomScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tabs.Screen
        name="Agenda"
        component={AgendaScreen}
        options={{ title: role === 'teacher' ? 'Agenda' : 'Diary' }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
