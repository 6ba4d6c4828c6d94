import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { getIntl } from '@/i18n/intl';
import type { InkTool } from '@/stores/reader/readerToolStore';
import { createStyles, spacing } from '@/theme';

import { ColorSwatch } from './ColorSwatch';
import { listInkColors } from './inkOptions';
import { isInkTool, TOOL_NAMES, TOOLS, type Tool } from './tool';
import type { Inks } from './useInks';

const QUICK_COLOR_COUNT = 3;

/** Returns the first colours of the palette, the last one replaced by a selection beyond them. */
function listQuickColors(inkTool: InkTool, selectedColor: string) {
  const colors = listInkColors(inkTool);
  const selectedIndex = colors.findIndex(({ value }) => value === selectedColor);
  const lastIndex = Math.max(selectedIndex, QUICK_COLOR_COUNT - 1);
  return colors.filter((_, index) => index < QUICK_COLOR_COUNT - 1 || index === lastIndex);
}

interface ToolPickerProps {
  tool: Tool;
  inks: Inks;
  hasQuickColors: boolean;
  onSelect: (tool: Tool) => void;
  onOpenOptions: () => void;
}

export function ToolPicker({
  tool,
  inks,
  hasQuickColors,
  onSelect,
  onOpenOptions,
}: ToolPickerProps) {
  const styles = useStyles();
  const inkTool = isInkTool(tool) ? tool : 'pen';
  const selectedColor = inks[inkTool].color;
  const optionsLabel = getIntl().formatMessage({
    id: 'reader.ink.options',
    defaultMessage: 'Colour and thickness',
  });

  function openOptions(): void {
    onSelect(inkTool);
    onOpenOptions();
  }

  function selectColor(color: string): void {
    onSelect(inkTool);
    inks.updateInk(inkTool, { color });
  }

  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={getIntl().formatMessage({ id: 'reader.tools.group', defaultMessage: 'Tool' })}
        style={styles.tools}
      >
        {TOOL_NAMES.map((option) => (
          <IconButton
            key={option}
            role="radio"
            aria-checked={option === tool}
            icon={TOOLS[option].icon}
            label={getIntl().formatMessage(TOOLS[option].label)}
            variant={option === tool ? 'tinted' : 'plain'}
            onPress={() => (option === tool && isInkTool(tool) ? openOptions() : onSelect(option))}
          />
        ))}
      </View>
      <View style={styles.divider} />
      {hasQuickColors ? (
        <>
          {listQuickColors(inkTool, selectedColor).map(({ label, value: color }) => (
            <ColorSwatch
              key={color}
              label={getIntl().formatMessage(
                {
                  id: 'reader.ink.quickColor',
                  defaultMessage:
                    '{inkTool, select, pen {{colorName} pen} other {{colorName} highlighter}}',
                },
                { inkTool, colorName: getIntl().formatMessage(label) },
              )}
              color={color}
              isSelected={color === selectedColor}
              onPress={() => selectColor(color)}
            />
          ))}
          <IconButton icon="options-outline" label={optionsLabel} onPress={openOptions} />
          <View style={styles.divider} />
        </>
      ) : (
        <ColorSwatch
          role="button"
          label={optionsLabel}
          color={selectedColor}
          isSelected
          onPress={openOptions}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  tools: { flexDirection: 'row', gap: spacing.xs },
  divider: { width: 1, height: 24, marginHorizontal: spacing.sm, backgroundColor: colors.border },
}));
