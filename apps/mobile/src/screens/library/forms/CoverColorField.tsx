import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import { ColorSwatch } from '@/screens/reader/tools/ColorSwatch';
import { coverColors } from '@/theme';

const COLOR_NAMES = defineMessages<(typeof coverColors.notebooks)[number]>({
  '#F59E0B': { id: 'library.cover.yellow', defaultMessage: 'Yellow' },
  '#0EA5A4': { id: 'library.cover.teal', defaultMessage: 'Teal' },
  '#EF5A6F': { id: 'library.cover.pink', defaultMessage: 'Pink' },
  '#3B82F6': { id: 'library.cover.blue', defaultMessage: 'Blue' },
  '#8B5CF6': { id: 'library.cover.purple', defaultMessage: 'Purple' },
  '#22A861': { id: 'library.cover.green', defaultMessage: 'Green' },
  '#F97316': { id: 'library.cover.orange', defaultMessage: 'Orange' },
});

interface CoverColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function CoverColorField({ value, onChange }: CoverColorFieldProps) {
  const { formatMessage } = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage({ id: 'library.cover.color', defaultMessage: 'Cover colour' })}
      style={styles.row}
    >
      {coverColors.notebooks.map((color) => (
        <ColorSwatch
          key={color}
          label={formatMessage(COLOR_NAMES[color])}
          color={color}
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
