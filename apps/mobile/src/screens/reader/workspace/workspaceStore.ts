import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import type { RootRoutes } from '@/navigation/routes';
import type { Tool } from '@/screens/reader/tools/tool';
import type { UnplacedClip } from '@/services/reader/clips/createClip';
import {
  isFingerDrawingOn,
  type ToolSettingsStore,
} from '@/services/reader/toolSettings/toolSettings';

export type PaneItem = RootRoutes['Reader'];

export interface Pane {
  paneId: number;
  item: PaneItem;
  tool: Tool;
  /** `null` until the item has opened. */
  title: string | null;
  /** Sent by the other pane. The notebook adds it once it has opened. */
  pendingClip?: UnplacedClip;
}

export interface WorkspaceState {
  /** One or two, from start to end. They never hold the same item: each has its own editor. */
  panes: Pane[];
  /** The pane that the top bar acts on, and the only visible one unless both are side by side. */
  activePaneId: number;
  /** Stays set in a narrow window, so that both panes return after a rotation. */
  isSplit: boolean;
  areBarsHidden: boolean;
  /** Rendered by the active pane. */
  topBar: ReactNode;
}

export type Workspace = ReturnType<typeof createWorkspace>;

export function getOtherPane({ panes, activePaneId }: WorkspaceState): Pane | undefined {
  return panes.find(({ paneId }) => paneId !== activePaneId);
}

export function createWorkspace(initialItem: PaneItem, toolSettings: ToolSettingsStore) {
  let nextPaneId = 0;

  /** The pen is ready in a notebook, and wherever it does not take the swipe away from a finger. */
  function createPane(item: PaneItem): Pane {
    const isPenReady = item.itemType === 'notebook' || !isFingerDrawingOn(toolSettings.getState());
    return { paneId: nextPaneId++, item, tool: isPenReady ? 'pen' : 'hand', title: null };
  }

  const firstPane = createPane(initialItem);
  const store = createStore<WorkspaceState>(() => ({
    panes: [firstPane],
    activePaneId: firstPane.paneId,
    isSplit: false,
    areBarsHidden: false,
    topBar: null,
  }));

  function getActivePane(): Pane {
    const { panes, activePaneId } = store.getState();
    return panes.find(({ paneId }) => paneId === activePaneId) ?? firstPane;
  }

  function updatePane(paneId: number, changes: Partial<Pane>): void {
    store.setState(({ panes }) => ({
      panes: panes.map((pane) => (pane.paneId === paneId ? { ...pane, ...changes } : pane)),
    }));
  }

  function activatePane(activePaneId: number): void {
    if (store.getState().panes.some(({ paneId }) => paneId === activePaneId))
      store.setState({ activePaneId });
  }

  /** Split panes share their tool. */
  function selectTool(tool: Tool): void {
    store.setState(({ panes, activePaneId, isSplit }) => ({
      panes: panes.map((pane) =>
        isSplit || pane.paneId === activePaneId ? { ...pane, tool } : pane,
      ),
    }));
  }

  /**
   * Activates the pane that has `item`. Without one, `item` replaces the item of `replacedPaneId`,
   * by default the inactive pane, or else opens as the second pane.
   */
  function openItem(item: PaneItem, replacedPaneId = getOtherPane(store.getState())?.paneId): void {
    const { panes, isSplit } = store.getState();
    const openPane = panes.find(
      (pane) => pane.item.itemId === item.itemId && pane.item.itemType === item.itemType,
    );
    if (openPane) {
      updatePane(openPane.paneId, { item: { linkId: openPane.item.linkId, ...item } });
      return activatePane(openPane.paneId);
    }
    const newPane = { ...createPane(item), ...(isSplit && { tool: getActivePane().tool }) };
    store.setState({
      panes:
        replacedPaneId === undefined
          ? [...panes, newPane]
          : panes.map((pane) => (pane.paneId === replacedPaneId ? newPane : pane)),
      activePaneId: newPane.paneId,
    });
  }

  function openBeside(item: PaneItem): void {
    const currentTool = getActivePane().tool;
    openItem(item);
    store.setState(({ panes }) => ({ isSplit: panes.length > 1 }));
    selectTool(currentTool === 'hand' ? getActivePane().tool : currentTool);
  }

  /** Returns false, and changes nothing, when `closedPaneId` is the only pane. */
  function closePane(closedPaneId: number): boolean {
    const keptPane = store.getState().panes.find(({ paneId }) => paneId !== closedPaneId);
    if (!keptPane) return false;
    store.setState({ panes: [keptPane], activePaneId: keptPane.paneId, isSplit: false });
    return true;
  }

  return { store, updatePane, activatePane, selectTool, openItem, openBeside, closePane };
}
