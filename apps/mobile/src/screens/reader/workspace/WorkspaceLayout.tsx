import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { MiniPlayerSlot } from '@/components/common/MiniPlayerSlot';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { createStyles, spacing } from '@/theme';

import { DIVIDER_WIDTH, PaneDivider } from './PaneDivider';
import { PaneFrame } from './PaneFrame';
import { useIsSideBySide, useWorkspace, useWorkspaceState } from './workspaceContext';

/** Extends the page area's colour under the status bar and the home indicator. */
function SafeAreaBackground() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { top: -top, right: -right, bottom: -bottom, left: -left };
  return <View style={[useStyles().safeAreaBackground, edges]} />;
}

function TopBarHost() {
  return useWorkspaceState((state) => state.topBar);
}

/** One top bar above one or two panes. `children` is rendered in each pane. */
export function WorkspaceLayout({ children }: { children: ReactNode }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { store } = useWorkspace();
  const panes = useWorkspaceState((state) => state.panes);
  const areBarsHidden = useWorkspaceState((state) => state.areBarsHidden);
  const isSideBySide = useIsSideBySide();
  const [ratio, setRatio] = useState(0.5);
  const insets = useSafeAreaInsets();
  const totalWidth = useLayout().windowWidth - insets.left - insets.right - DIVIDER_WIDTH;
  return (
    <>
      {areBarsHidden ? <SafeAreaBackground /> : <TopBarHost />}
      <View style={[styles.panes, isSideBySide && styles.splitPanes]}>
        {panes.map((pane, index) => (
          <PaneFrame key={pane.paneId} pane={pane} widthRatio={index === 0 ? ratio : 1 - ratio}>
            {children}
          </PaneFrame>
        ))}
        {isSideBySide && <PaneDivider ratio={ratio} totalWidth={totalWidth} onChange={setRatio} />}
        {areBarsHidden && (
          <IconButton
            icon="contract-outline"
            label={formatMessage({ id: 'reader.bars.show', defaultMessage: 'Show toolbars' })}
            variant="tinted"
            style={styles.showBarsButton}
            onPress={() => store.setState({ areBarsHidden: false })}
          />
        )}
      </View>
      {isSideBySide && <MiniPlayerSlot />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  safeAreaBackground: { position: 'absolute', backgroundColor: colors.surface },
  panes: { flex: 1, flexDirection: 'row' },
  splitPanes: { gap: DIVIDER_WIDTH, backgroundColor: colors.surface },
  showBarsButton: { position: 'absolute', top: spacing.sm, start: spacing.sm },
}));
