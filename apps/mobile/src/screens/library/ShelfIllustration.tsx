import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverFrame } from '@/components/library/Cover';
import { BookArt, HandoutArt, NotebookArt, PaperArt } from '@/components/library/CoverArt';
import { useIntl } from '@/hooks/common/useIntl';
import type { LibraryTab } from '@/navigation/routes';

const FRONT_WIDTH = 84;
const BACK_WIDTH = 78;

/** Two overlapping covers that depict what a tab holds. */
export function ShelfIllustration({ tab }: { tab: LibraryTab }) {
  const { formatMessage } = useIntl();
  const illustrations: Record<LibraryTab, { back: ReactNode; front: ReactNode }> = {
    books: {
      back: <BookArt title="" icon="calculator" width={BACK_WIDTH} />,
      front: (
        <BookArt
          title={formatMessage({ id: 'library.illustration.book', defaultMessage: 'Science' })}
          icon="leaf"
          width={FRONT_WIDTH}
        />
      ),
    },
    notebooks: {
      back: <PaperArt paper="ruled" />,
      front: (
        <NotebookArt
          id=""
          title={formatMessage({ id: 'library.illustration.notebook', defaultMessage: 'Notes' })}
          paper="squared"
          width={FRONT_WIDTH}
        />
      ),
    },
    handouts: { back: <PaperArt paper="squared" />, front: <HandoutArt /> },
    media: {
      back: <BookArt title="" icon="videocam" width={BACK_WIDTH} />,
      front: (
        <BookArt
          title={formatMessage({ id: 'library.illustration.media', defaultMessage: 'Listen' })}
          icon="headset"
          width={FRONT_WIDTH}
        />
      ),
    },
  };
  const { back, front } = illustrations[tab];
  return (
    <View style={styles.canvas}>
      <View style={styles.back}>
        <CoverFrame width={BACK_WIDTH}>{back}</CoverFrame>
      </View>
      <View style={styles.front}>
        <CoverFrame width={FRONT_WIDTH}>{front}</CoverFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 136, height: 124 },
  back: { position: 'absolute', right: 4, top: 10, transform: [{ rotate: '10deg' }] },
  front: { position: 'absolute', left: 8, top: 6, transform: [{ rotate: '-8deg' }] },
});
