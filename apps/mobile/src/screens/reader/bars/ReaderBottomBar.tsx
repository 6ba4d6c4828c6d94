import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { getIntl } from '@/i18n/intl';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import { MAX_SCALE, MIN_SCALE } from '@/screens/reader/viewport/geometry';
import { createStyles, spacing } from '@/theme';

import { JumpToPageSheet } from './JumpToPageSheet';
import { PageStrip } from './PageStrip';

const ZOOM_SCALES = [MIN_SCALE, 1.5, 2, 3, MAX_SCALE];
/** Below this window height, such as on a phone on its side, the page needs the strip's space. */
const STRIP_MIN_WINDOW_HEIGHT = 560;

function formatScale(scale: number): string {
  return getIntl().formatNumber(scale, { style: 'percent' });
}

interface ReaderBottomBarProps extends ReaderSlotContext {
  scale: number;
  setScale: (scale: number) => void;
  /** The button at the trailing end. */
  children: ReactNode;
}

export function ReaderBottomBar(props: ReaderBottomBarProps) {
  const { formatMessage } = useIntl();
  const { document, pageIndex, pageLabel, goToPage, scale, setScale, children } = props;
  const styles = useStyles();
  const { isCompact, isWide } = useLayout();
  const hasStrip = useWindowDimensions().height >= STRIP_MIN_WINDOW_HEIGHT;
  const [openSheet, setOpenSheet] = useState<'jump' | 'zoom' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const progress = `${pageIndex + 1} / ${document.pageCount}`;
  const printedPosition = isCompact
    ? formatMessage(
        { id: 'reader.page.shortTitle', defaultMessage: 'Page {pageLabel}' },
        { pageLabel },
      )
    : `${pageLabel} (${progress})`;
  const strip = (
    <View style={[styles.stripArea, !isCompact && styles.inlineStripArea]}>
      <PageStrip document={document} pageIndex={pageIndex} goToPage={goToPage} />
    </View>
  );
  return (
    <View style={styles.bar}>
      {hasStrip && isCompact && strip}
      <View style={styles.row}>
        <View style={[styles.controls, isWide && styles.side]}>
          <IconButton
            icon="chevron-back"
            label={formatMessage({
              id: 'reader.pageControls.previous',
              defaultMessage: 'Previous page',
            })}
            disabled={pageIndex === 0}
            onPress={() => goToPage(pageIndex - 1)}
          />
          <Chip
            label={pageLabel === String(pageIndex + 1) ? progress : printedPosition}
            aria-label={formatMessage(
              {
                id: 'reader.pageControls.goToPage',
                defaultMessage: 'Go to page. Now on page {pageLabel}',
              },
              { pageLabel },
            )}
            aria-live="polite"
            onPress={() => setOpenSheet('jump')}
          />
          <IconButton
            icon="chevron-forward"
            label={formatMessage({ id: 'reader.pageControls.next', defaultMessage: 'Next page' })}
            disabled={pageIndex === document.pageCount - 1}
            onPress={() => goToPage(pageIndex + 1)}
          />
          <Chip
            label={formatScale(scale)}
            aria-label={formatMessage(
              { id: 'reader.zoom.label', defaultMessage: 'Zoom, {percentage}' },
              { percentage: formatScale(scale) },
            )}
            onPress={() => setOpenSheet('zoom')}
          />
        </View>
        {hasStrip && !isCompact && strip}
        <View style={[styles.trailing, isWide && styles.side]}>{children}</View>
      </View>
      {openSheet === 'jump' && (
        <JumpToPageSheet document={document} jumpToPage={props.jumpToPage} onClose={closeSheet} />
      )}
      {openSheet === 'zoom' && (
        <MenuSheet
          title={formatMessage({ id: 'reader.zoom.title', defaultMessage: 'Zoom' })}
          subtitle={formatMessage({
            id: 'reader.zoom.hint',
            defaultMessage: 'You can also pinch or double-tap the page.',
          })}
          items={ZOOM_SCALES.map((option) => ({
            label: formatScale(option),
            icon: option === MIN_SCALE ? 'scan-outline' : 'search-outline',
            isSelected: formatScale(option) === formatScale(scale),
            onPress: () => setScale(option),
          }))}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: 6,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1 },
  // Equal sides keep the strip centred and still while the page number changes its width.
  side: { minWidth: 270 },
  trailing: { alignItems: 'flex-end' },
  stripArea: { flexDirection: 'row', justifyContent: 'center' },
  inlineStripArea: { flex: 1 },
}));
