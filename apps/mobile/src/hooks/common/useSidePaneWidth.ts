import { useLayout } from './useLayout';

// A pushed screen has no navigation rail, so two panes fit a tablet in portrait too.
const MIN_WINDOW_WIDTH = 740;
const WINDOW_FRACTION = 0.44;
const MAX_PANE_WIDTH = 420;

/** Returns the width of the pane beside a class's list, or `null` when the window is too narrow. */
export function useSidePaneWidth(): number | null {
  const { windowWidth } = useLayout();
  if (windowWidth < MIN_WINDOW_WIDTH) return null;
  return Math.min(MAX_PANE_WIDTH, Math.round(windowWidth * WINDOW_FRACTION));
}
