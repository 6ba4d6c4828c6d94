import { createStore } from 'zustand/vanilla';

import type { Rect } from '@/screens/reader/viewport/geometry';

export interface ClipSelection {
  pageIndex: number;
  /** In page units. It may reach beyond the page. */
  region: Rect;
}

export type ClipSelectionStore = ReturnType<typeof createClipSelectionStore>;

/** Holds a pane's selected region while the user chooses its notebook. */
export function createClipSelectionStore() {
  return createStore<{ selection: ClipSelection | null }>(() => ({ selection: null }));
}
