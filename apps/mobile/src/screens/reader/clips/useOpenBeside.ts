import { useLayout } from '@/hooks/common/useLayout';
import { useWorkspace } from '@/screens/reader/workspace/workspaceContext';

/** Returns a function that opens an item in the other pane, which a wide window shows beside. */
export function useOpenBeside() {
  const { openBeside, openItem } = useWorkspace();
  return useLayout().isWide ? openBeside : openItem;
}
