import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import {
  CurrentPaneContext,
  useIsSideBySide,
  useWorkspace,
  useWorkspaceState,
} from './workspaceContext';
import type { Pane } from './workspaceStore';

interface PaneFrameProps {
  pane: Pane;
  widthRatio: number;
  children: ReactNode;
}

/** A pane without room stays mounted, so that it keeps its page, zoom and undo history. */
export function PaneFrame({ pane, widthRatio, children }: PaneFrameProps) {
  const styles = useStyles();
  const { activatePane } = useWorkspace();
  const isActive = useWorkspaceState((state) => state.activePaneId === pane.paneId);
  const isSideBySide = useIsSideBySide();
  return (
    <View
      testID="reader-pane"
      role="region"
      aria-label={pane.title ?? undefined}
      collapsable={false}
      style={[{ flex: isSideBySide ? widthRatio : 1 }, !isSideBySide && !isActive && styles.hidden]}
      onStartShouldSetResponderCapture={() => {
        activatePane(pane.paneId);
        return false;
      }}
    >
      <CurrentPaneContext value={pane}>{children}</CurrentPaneContext>
      {isSideBySide && isActive && <View style={styles.activeOutline} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hidden: { display: 'none' },
  activeOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
