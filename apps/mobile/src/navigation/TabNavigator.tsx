import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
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
  const { formatMessage } = useIntl();
  const { isWide } = useLayout();
  const { role } = useProfile();
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen
        name="Desk"
        component={DeskScreen}
        options={{ title: formatMessage({ id: 'common.tab.desk', defaultMessage: 'Desk' }) }}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: formatMessage({ id: 'common.tab.library', defaultMessage: 'Library' }) }}
      />
      <Tabs.Screen
        name="Classroom"
        component={ClassroomScreen}
        options={{
          title: formatMessage({ id: 'common.tab.classroom', defaultMessage: 'Classroom' }),
          tabBarBadge: unreadCount,
        }}
      />
      <Tabs.Screen
        name="Agenda"
        component={AgendaScreen}
        options={{
          title: formatMessage(
            {
              id: 'common.tab.agenda',
              defaultMessage: '{role, select, teacher {Agenda} other {Diary}}',
            },
            { role },
          ),
        }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: formatMessage({ id: 'common.tab.profile', defaultMessage: 'Profile' }) }}
      />
    </Tabs.Navigator>
  );
}
