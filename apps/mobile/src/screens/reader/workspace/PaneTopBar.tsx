import { useLayoutEffect, type ReactNode } from 'react';

import { useCurrentPane, useWorkspace } from './workspaceContext';

/** Renders its children above both panes, while the current pane is the active one. */
export function PaneTopBar({ children }: { children: ReactNode }) {
  const { store } = useWorkspace();
  const { isActive } = useCurrentPane();
  useLayoutEffect(() => {
    if (!isActive) return;
    store.setState({ topBar: children });
    return () => store.setState({ topBar: null });
  }, [store, isActive, children]);
  return null;
}
