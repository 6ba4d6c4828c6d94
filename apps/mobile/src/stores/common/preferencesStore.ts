import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/languages';

type Appearance = 'system' | 'light' | 'dark';
type LibraryViewMode = 'grid' | 'list';
export type LibrarySortOrder = 'added' | 'opened' | 'title';

/** Settings of the device, shared by everyone who signs in on it. Nothing personal belongs here. */
interface Preferences {
  appearance: Appearance;
  /** `null` follows the device's language. */
  language: Language | null;
  libraryViewMode: LibraryViewMode;
  librarySortOrder: LibrarySortOrder;
  /** `null` selects the build's default address. */
  serverUrl: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  language: null,
  libraryViewMode: 'grid',
  librarySortOrder: 'added',
  serverUrl: null,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'deskleaf.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
