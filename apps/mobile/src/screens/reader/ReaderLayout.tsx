import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_FORM_WIDTH } from '../../theme';

interface ReaderLayoutProps {
  topBar: ReactNode;
  bottomBar: ReactNode;
  /** Docked to the right of the page; it sets its own width. */
  sidePanel?: ReactNode;
  pageFooter?: ReactNode;
  children: ReactNode;
}

export function ReaderLayout({
  topBar,
  bottomBar,
  sidePanel,
  pageFooter,
  children,
}: ReaderLayoutProps) {
  const styles = useStyles();
  return (
    <>
      {topBar}
      <View style={styles.body}>
        <View style={styles.pageArea}>
          {children}
          <View style={styles.pageFooter}>{pageFooter}</View>
        </View>
        {sidePanel}
      </View>
      {bottomBar}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1, flexDirection: 'row' },
  pageFooter: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  pageArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
