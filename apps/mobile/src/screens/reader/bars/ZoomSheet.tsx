import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { OptionCards } from '@/components/common/OptionCards';
import { Sheet } from '@/components/common/Sheet';
import { useIntl } from '@/hooks/common/useIntl';
import { MAX_SCALE, MIN_SCALE } from '@/screens/reader/viewport/geometry';
import type { FitMode } from '@/services/reader/toolSettings/pageViews';

const ZOOM_SCALES = [MIN_SCALE, 1.5, 2, 3, MAX_SCALE];
const MODE_LABELS = defineMessages({
  fitWidth: { id: 'reader.zoom.fitWidth', defaultMessage: 'Fit width' },
  wholePage: { id: 'reader.zoom.wholePage', defaultMessage: 'Whole page' },
  twoPages: { id: 'reader.zoom.twoPages', defaultMessage: 'Two pages' },
});
const MODE_ICONS: Record<FitMode, IconName> = {
  fitWidth: 'swap-horizontal-outline',
  wholePage: 'document-outline',
  twoPages: 'book-outline',
};

export interface ZoomControlProps {
  isBook: boolean;
  mode: FitMode;
  scale: number;
  setMode: (mode: FitMode) => void;
  setScale: (scale: number) => void;
}

export function ZoomSheet({ onClose, ...props }: ZoomControlProps & { onClose: () => void }) {
  const { formatMessage, formatNumber } = useIntl();
  const formatScale = (scale: number) => formatNumber(scale, { style: 'percent' });
  const modes: FitMode[] = props.isBook
    ? ['fitWidth', 'wholePage', 'twoPages']
    : ['fitWidth', 'wholePage'];
  const title = formatMessage({ id: 'reader.zoom.title', defaultMessage: 'Zoom' });
  return (
    <Sheet
      title={title}
      subtitle={formatMessage({
        id: 'reader.zoom.hint',
        defaultMessage: 'You can also pinch or double-tap the page.',
      })}
      onClose={onClose}
    >
      <OptionCards
        label={formatMessage({ id: 'reader.zoom.modes', defaultMessage: 'Page layout' })}
        options={modes.map((mode) => ({
          value: mode,
          icon: MODE_ICONS[mode],
          label: formatMessage(MODE_LABELS[mode]),
        }))}
        value={props.mode}
        onChange={(mode) => {
          onClose();
          props.setMode(mode);
        }}
      />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {ZOOM_SCALES.map((scale) => (
          <Chip
            key={scale}
            label={formatScale(scale)}
            isSelected={formatScale(scale) === formatScale(props.scale)}
            onPress={() => {
              onClose();
              props.setScale(scale);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
