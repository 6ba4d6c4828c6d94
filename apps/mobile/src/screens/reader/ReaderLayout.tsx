import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_FORM_WIDTH } from '@/theme';

import { PaneTopBar } from './workspace/PaneTopBar';
import { useWorkspaceState } from './workspace/workspaceContext';

interface ReaderLayoutProps {
  topBar: ReactNode;
  /** Above the page, in this pane only. */
  pageHeader?: ReactNode;
  pageControls?: ReactNode;
  /** Docked at the end side of the page; it sets its own width. */
  sidePanel?: ReactNode;
  pageFooter?: ReactNode;
  children: ReactNode;
}

/** The parts of one pane. */
export function ReaderLayout(props: ReaderLayoutProps) {
  const { topBar, pageHeader, pageControls, sidePanel, pageFooter, children } = props;
  const styles = useStyles();
  const areBarsHidden = useWorkspaceState((state) => state.areBarsHidden);
  return (
    <>
      <PaneTopBar>{topBar}</PaneTopBar>
      {!areBarsHidden && <View style={styles.pageHeader}>{pageHeader}</View>}
      <View style={styles.body}>
        <View style={styles.pageArea}>
          <View style={styles.page}>
            {children}
            {!areBarsHidden && pageControls}
          </View>
          <View style={styles.pageFooter}>{pageFooter}</View>
        </View>
        {sidePanel}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pageHeader: { backgroundColor: colors.background },
  body: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
  pageFooter: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  pageArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
