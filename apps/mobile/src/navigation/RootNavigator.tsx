import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MiniPlayer } from '@/components/media/playback/MiniPlayer';
import { LicencesScreen } from '@/screens/account/licences/LicencesScreen';
import { DeleteAccountScreen } from '@/screens/account/manage/DeleteAccountScreen';
import { DevicesScreen } from '@/screens/account/manage/DevicesScreen';
import { StorageScreen } from '@/screens/account/storage/StorageScreen';
import { ClassDetailScreen } from '@/screens/classes/detail/ClassDetailScreen';
import { GroupFormScreen } from '@/screens/classes/groups/GroupFormScreen';
import { JoinCodeScreen } from '@/screens/classes/join/JoinCodeScreen';
import { GalleryScreen } from '@/screens/extras/gallery/GalleryScreen';
import { GameScreen } from '@/screens/extras/game/GameScreen';
import { VideoScreen } from '@/screens/extras/VideoScreen';
import { MessageDetailScreen } from '@/screens/homework/detail/MessageDetailScreen';
import { SubmissionScreen } from '@/screens/homework/submissions/SubmissionScreen';
import { ToCorrectScreen } from '@/screens/homework/submissions/ToCorrectScreen';
import { RecentlyDeletedScreen } from '@/screens/library/deleted/RecentlyDeletedScreen';
import { KeptItemsScreen } from '@/screens/messages/kept/KeptItemsScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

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
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />

        {/* Reader */}
        {/* The iOS back swipe would take over strokes and page turns that move to the right. */}
        <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />

        {/* Extras */}
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen name="Game" component={GameScreen} />
        </Stack.Group>

        {/* Classes */}
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
        <Stack.Screen name="GroupForm" component={GroupFormScreen} />
        {/* A back swipe would uncover messages on the projector. */}
        <Stack.Screen
          name="JoinCode"
          component={JoinCodeScreen}
          options={{ gestureEnabled: false }}
        />

        {/* Messages */}
        <Stack.Screen name="KeptItems" component={KeptItemsScreen} />

        {/* Agenda */}
        <Stack.Screen name="MessageDetail" component={MessageDetailScreen} />
        <Stack.Screen name="Submission" component={SubmissionScreen} />
        <Stack.Screen name="ToCorrect" component={ToCorrectScreen} />

        {/* Profile */}
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      <MiniPlayer />
    </NavigationRoot>
  );
}
