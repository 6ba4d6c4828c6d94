import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { IconButton } from '@/components/common/IconButton';
import { Skeleton } from '@/components/common/Skeleton';
import { useIntl } from '@/hooks/common/useIntl';
import { radii, spacing } from '@/theme';

import { PageMessage } from './pages/PageMessage';
import { PAGE_COLOR } from './pages/PaperBackground';
import { ReaderLayout } from './ReaderLayout';
import { OpenBesideButton } from './workspace/OpenBesideButton';
import { PaneMiniPlayerSlot } from './workspace/PaneMiniPlayerSlot';
import { PaneTopBar } from './workspace/PaneTopBar';
import { SwitchItemButton } from './workspace/SwitchItemButton';
import { useCurrentPane, useIsSideBySide } from './workspace/workspaceContext';

interface ReaderPlaceholderProps {
  /** `null` while the item is opening. */
  error: Error | null;
  onRetry: () => unknown;
}

/** The Reader's frame, for an item that is opening or that did not open. */
export function ReaderPlaceholder({ error, onRetry }: ReaderPlaceholderProps) {
  const { formatMessage } = useIntl();
  const navigation = useNavigation();
  const { itemId } = useCurrentPane().item;
  const isSideBySide = useIsSideBySide();
  const topBar = (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={formatMessage({ id: 'common.back', defaultMessage: 'Back' })}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titleArea}>{!error && <Skeleton style={styles.title} />}</View>
      <SwitchItemButton itemId={itemId} />
      {isSideBySide && <OpenBesideButton itemId={itemId} />}
    </View>
  );
  if (error) {
    return (
      <>
        <PaneTopBar>{topBar}</PaneTopBar>
        <ErrorState
          title={formatMessage({
            id: 'reader.opening.failed',
            defaultMessage: 'This did not open',
          })}
          error={error}
          onRetry={onRetry}
        />
        <PaneMiniPlayerSlot />
      </>
    );
  }
  return (
    <ReaderLayout topBar={topBar} pageFooter={<PaneMiniPlayerSlot />}>
      <View
        role="progressbar"
        aria-label={formatMessage({ id: 'reader.opening.label', defaultMessage: 'Opening' })}
        style={styles.pageArea}
      >
        <View style={styles.page}>
          <PageMessage
            title={formatMessage({ id: 'reader.opening.title', defaultMessage: 'Opening…' })}
          />
        </View>
      </View>
    </ReaderLayout>
  );
}

const styles = StyleSheet.create({
  // As tall as `ReaderTopBar` with its border, so that the other pane does not move.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingBottom: spacing.xs + 1,
  },
  titleArea: { flex: 1 },
  title: { width: 160, height: 20, borderRadius: radii.sm },
  pageArea: { flex: 1, alignItems: 'center', padding: spacing.gap },
  page: { flex: 1, aspectRatio: 3 / 4, maxWidth: '100%', backgroundColor: PAGE_COLOR },
});
