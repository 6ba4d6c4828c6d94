import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ToastArea } from '@/components/common/overlay/ToastArea';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { PageGridButton } from '@/screens/reader/pageGrid/PageGridButton';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import { getAdjacentPageIndex } from '@/screens/reader/viewport/spreads';
import { useIsSideBySide } from '@/screens/reader/workspace/workspaceContext';
import type { FitMode } from '@/services/reader/toolSettings/pageViews';
import { createStyles, radii, spacing } from '@/theme';

import { JumpToPageSheet } from './JumpToPageSheet';
import { PageControlButton } from './PageControlButton';
import { PageStrip } from './PageStrip';

interface PageControlsProps extends ReaderSlotContext {
  /** The controls after "Next page". */
  children: ReactNode;
  mode: FitMode;
  /** Keeps "Next page" enabled on the last page. */
  onTurnPastEnd?: () => void;
}

/** Floats over the bottom of the page. Its page number opens the page strip and the jump. */
export function PageControls(props: PageControlsProps) {
  const { formatMessage } = useIntl();
  const { document, pageIndex, pageLabel, goToPage, jumpToPage, children } = props;
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isSideBySide = useIsSideBySide();
  const [openPanel, setOpenPanel] = useState<'strip' | 'jump' | null>(null);
  const isStripOpen = openPanel === 'strip';

  function showPage(targetIndex: number): void {
    setOpenPanel(null);
    goToPage(targetIndex);
  }

  const previousIndex = getAdjacentPageIndex(pageIndex, -1, props.mode);
  const nextIndex = getAdjacentPageIndex(pageIndex, 1, props.mode);
  const hasNextPage = nextIndex < document.pageCount;
  const progress = `${pageIndex + 1} / ${document.pageCount}`;
  const printedPosition =
    isCompact || isSideBySide
      ? formatMessage(
          { id: 'reader.page.shortTitle', defaultMessage: 'Page {pageLabel}' },
          { pageLabel },
        )
      : `${pageLabel} (${progress})`;
  return (
    <View style={styles.area}>
      <View style={styles.toastArea}>
        <ToastArea />
      </View>
      {isStripOpen && (
        <View style={[styles.floating, styles.stripPanel]}>
          <PageStrip
            itemId={props.itemId}
            document={document}
            pageIndex={pageIndex}
            goToPage={showPage}
          />
          <IconButton
            icon="keypad-outline"
            label={formatMessage({ id: 'reader.jump.open', defaultMessage: 'Type a page number' })}
            variant="tinted"
            onPress={() => setOpenPanel('jump')}
          />
        </View>
      )}
      <View style={[styles.floating, styles.controls]}>
        <IconButton
          icon="chevron-back"
          label={formatMessage({
            id: 'reader.pageControls.previous',
            defaultMessage: 'Previous page',
          })}
          disabled={pageIndex === 0}
          onPress={() => goToPage(previousIndex)}
        />
        <PageControlButton
          label={pageLabel === String(pageIndex + 1) ? progress : printedPosition}
          aria-label={formatMessage(
            {
              id: 'reader.pageControls.goToPage',
              defaultMessage: 'Go to page. Now on page {pageLabel}',
            },
            { pageLabel },
          )}
          aria-live="polite"
          aria-expanded={isStripOpen}
          onPress={() => setOpenPanel(isStripOpen ? null : 'strip')}
        />
        <IconButton
          icon="chevron-forward"
          label={formatMessage({ id: 'reader.pageControls.next', defaultMessage: 'Next page' })}
          disabled={!hasNextPage && !props.onTurnPastEnd}
          onPress={() => (hasNextPage ? goToPage(nextIndex) : props.onTurnPastEnd?.())}
        />
        <PageGridButton {...props} />
        {children}
      </View>
      {openPanel === 'jump' && (
        <JumpToPageSheet
          document={document}
          jumpToPage={jumpToPage}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  toastArea: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  floating: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 2px 8px rgba(17, 24, 39, 0.16)',
  },
  controls: { borderRadius: radii.pill },
  stripPanel: { gap: spacing.sm, padding: spacing.sm, paddingBottom: 2, borderRadius: radii.xl },
}));
