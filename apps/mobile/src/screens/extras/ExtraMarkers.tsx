import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useTrackPlayback } from '@/hooks/media/usePlayback';
import type { BookExtra } from '@/services/extras/extraFiles';
import { palettes, radii } from '@/theme';

import { EXTRA_FORMATS, EXTRA_KIND_TITLES, getExtraFormat } from './extraFormats';

// More would not fit beside a page on a phone. The list shows them all.
const MAX_MARKER_COUNT = 6;

interface ExtraMarkersProps {
  extras: BookExtra[];
  onOpen: (extra: BookExtra) => void;
}

function getPosition(extra: BookExtra | undefined): number {
  return extra?.markerPosition ?? 0;
}

/** A column as tall as the page. Flexible gaps put markers near their positions without overlap. */
export function ExtraMarkers({ extras, onOpen }: ExtraMarkersProps) {
  const markedExtras = extras
    .slice(0, MAX_MARKER_COUNT)
    .sort((first, second) => getPosition(first) - getPosition(second));
  return (
    <View style={styles.column}>
      {markedExtras.map((extra, index) => (
        <Fragment key={extra.id}>
          <Gap fraction={getPosition(extra) - getPosition(markedExtras[index - 1])} />
          <Marker extra={extra} onPress={() => onOpen(extra)} />
        </Fragment>
      ))}
      <Gap fraction={1 - getPosition(markedExtras.at(-1))} />
    </View>
  );
}

function Gap({ fraction }: { fraction: number }) {
  return <View style={[styles.gap, { flexGrow: fraction }]} />;
}

function Marker({ extra, onPress }: { extra: BookExtra; onPress: () => void }) {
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
    <Touchable aria-label={`${actionName}: ${extra.title}`} style={styles.target} onPress={onPress}>
      <View style={[styles.marker, { width: size, height: size, backgroundColor }]}>
        <Icon name={isPlaying ? 'pause' : icon} size={size / 2 + 1} fixedColor={onPrimary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, pointerEvents: 'box-none' },
  gap: { pointerEvents: 'none' },
  target: { alignItems: 'flex-end', justifyContent: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: '0 2px 6px rgba(17, 24, 39, 0.28)',
  },
});
