import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_FORM_WIDTH } from '@/theme';

interface ReaderLayoutProps {
  areBarsHidden?: boolean;
  topBar: ReactNode;
  pageControls?: ReactNode;
  /** Docked at the end side of the page; it sets its own width. */
  sidePanel?: ReactNode;
  pageFooter?: ReactNode;
  children: ReactNode;
}

/** Extends the page area's colour under the status bar and the home indicator. */
function SafeAreaBackground() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { top: -top, right: -right, bottom: -bottom, left: -left };
  return <View style={[useStyles().safeAreaBackground, edges]} />;
}

export function ReaderLayout({
  areBarsHidden = false,
  topBar,
  pageControls,
  sidePanel,
  pageFooter,
  children,
}: ReaderLayoutProps) {
  const styles = useStyles();
  return (
    <>
      {areBarsHidden ? <SafeAreaBackground /> : topBar}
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
  safeAreaBackground: { position: 'absolute', backgroundColor: colors.surface },
  body: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
  pageFooter: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  pageArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
