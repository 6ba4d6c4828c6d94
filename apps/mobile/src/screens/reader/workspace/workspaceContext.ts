import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useLayout } from '@/hooks/common/useLayout';

import type { Pane, Workspace, WorkspaceState } from './workspaceStore';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const CurrentPaneContext = createContext<Pane | null>(null);

/** Not available inside a sheet, which renders above the Reader's contexts. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('WorkspaceContext is null outside ReaderScreen');
  return workspace;
}

export function useWorkspaceState<Value>(selector: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, selector);
}

export function useIsSideBySide(): boolean {
  const { isWide } = useLayout();
  return useWorkspaceState((state) => state.isSplit) && isWide;
}

export function useCurrentPane() {
  const pane = use(CurrentPaneContext);
  if (!pane) throw new Error('CurrentPaneContext is null outside PaneFrame');
  const isActive = useWorkspaceState((state) => state.activePaneId === pane.paneId);
  return { ...pane, isActive };
}
