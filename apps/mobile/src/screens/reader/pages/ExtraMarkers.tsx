import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useTrackPlayback } from '@/hooks/media/usePlayback';
import { EXTRA_FORMATS, EXTRA_KIND_TITLES, getExtraFormat } from '@/screens/extras/extraFormats';
import { PageTarget } from '@/screens/reader/viewport/targets/PageTarget';
import type { BookExtra } from '@/services/extras/extraFiles';
import { MIN_TOUCH_SIZE, palettes, radii } from '@/theme';

// More would not fit beside a page on a phone. The list shows them all.
const MAX_MARKER_COUNT = 6;

interface ExtraMarkersProps {
  extras: BookExtra[];
  /** The height of the marker column. */
  height: number;
  onOpen: (extra: BookExtra) => void;
}

function getPosition(extra: BookExtra): number {
  return extra.markerPosition ?? 0;
}

/** Puts each marker near its position on the page, without overlap. */
export function ExtraMarkers({ extras, height, onOpen }: ExtraMarkersProps) {
  const markedExtras = extras
    .slice(0, MAX_MARKER_COUNT)
    .sort((first, second) => getPosition(first) - getPosition(second));
  const freeHeight = Math.max(0, height - markedExtras.length * MIN_TOUCH_SIZE);
  return markedExtras.map((extra, index) => (
    <Marker
      key={extra.id}
      extra={extra}
      top={getPosition(extra) * freeHeight + index * MIN_TOUCH_SIZE}
      onPress={() => onOpen(extra)}
    />
  ));
}

function Marker({ extra, top, onPress }: { extra: BookExtra; top: number; onPress: () => void }) {
  const { formatMessage } = useIntl();
  const isPlaying = useTrackPlayback(extra.id, (state) => state.isPlaying);
  const { icon, tone } = EXTRA_FORMATS[getExtraFormat(extra)];
  // A small page has a narrow margin, and the marker must not cover the text.
  const size = useLayout().isCompact ? 28 : 34;
  // A page is white in both themes.
  const { [tone]: backgroundColor, onPrimary } = palettes.light;
  const actionName = isPlaying
    ? formatMessage({ id: 'extras.list.pause', defaultMessage: 'Pause' })
    : formatMessage(EXTRA_KIND_TITLES[extra.kind]);
  return (
    <PageTarget
      isControl
      space="markers"
      rect={{ x: 0, y: top, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}
      style={[styles.target, { top }]}
      pageIndex={extra.pageIndex}
      label={`${actionName}: ${extra.title}`}
      onPress={onPress}
    >
      <View style={[styles.marker, { width: size, height: size, backgroundColor }]}>
        <Icon name={isPlaying ? 'pause' : icon} size={size / 2 + 1} fixedColor={onPrimary} />
      </View>
    </PageTarget>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  marker: {
    alignSelf: 'flex-end',
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: '0 2px 6px rgba(17, 24, 39, 0.28)',
  },
});
