import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAccount } from '@/hooks/common/useAccount';
import {
  findPageView,
  upsertPageView,
  type FitMode,
  type PageView,
} from '@/services/reader/toolSettings/pageViews';

export type StoredPageView = ReturnType<typeof usePageView>;

/** Returns the item's fit mode and zoom, which are stored with the account's tool settings. */
export function usePageView(itemId: string) {
  const { toolSettings } = useAccount();
  const { width, height } = useWindowDimensions();
  const modeKey = width > height ? 'landscapeMode' : 'portraitMode';
  // Local state, so that two panes of one item do not change each other.
  const [view, setView] = useState(() => findPageView(toolSettings.getState().pageViews, itemId));

  function saveView(changes: Partial<PageView>): void {
    const { pageViews } = toolSettings.getState();
    const storedView = findPageView(pageViews, itemId);
    const nextView = { ...storedView, ...changes };
    if (isEqual(nextView, storedView)) return;
    toolSettings.setState({ pageViews: upsertPageView(pageViews, nextView) });
  }

  function setMode(mode: FitMode): void {
    setView({ ...view, [modeKey]: mode });
    saveView({ [modeKey]: mode });
  }

  const saveScale = (scale: number) => saveView({ scale });
  return { mode: view[modeKey], initialScale: view.scale, setMode, saveScale };
}
