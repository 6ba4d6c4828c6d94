import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BookExtra } from '@/services/extras/extraFiles';
import type { MediaFile } from '@/services/media/mediaFile';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  CodeSignIn: { email: string; purpose: 'firstSignIn' | 'emailReset' | 'schoolReset' };
};

export type LibraryTab = 'books' | 'notebooks' | 'handouts' | 'media';

export type TabRoutes = {
  Desk: undefined;

  Library: { tab?: LibraryTab } | undefined;

  /** `threadId` selects the thread and its class. */
  Classroom: { classId?: string; threadId?: string } | undefined;

  Agenda: undefined;

  Profile: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Library
  Search: undefined;
  RecentlyDeleted: undefined;

  // Reader
  Reader: {
    itemType: 'book' | 'notebook' | 'handout' | 'attachment';
    itemId: string;
    /** Defaults to the page that was open last. */
    pageIndex?: number;
    /** The attachment that linked to this book. Hand in goes to its homework. */
    linkId?: string;
  };

  // Extras
  Video: { title: string; file: MediaFile; attachmentId?: string };
  Gallery: { extra: BookExtra };
  Game: { extra: BookExtra };

  // Classes
  Thread: { threadId: string };
  ClassDetail: { classId: string };
  /** Without `groupId`, the form creates a group. */
  GroupForm: { classId: string; groupId?: string };
  JoinCode: { classId: string };

  // Messages
  KeptItems: undefined;

  // Agenda
  MessageDetail: { messageId: string };
  Submission: { homeworkId: string; submissionId: string };
  ToCorrect: undefined;

  // Profile
  Storage: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
