import { MiniPlayerSlot } from '@/components/common/MiniPlayerSlot';

import { useCurrentPane, useIsSideBySide } from './workspaceContext';

/** Panes that are side by side share one slot below both. */
export function PaneMiniPlayerSlot() {
  const { isActive } = useCurrentPane();
  return !useIsSideBySide() && isActive && <MiniPlayerSlot />;
}
