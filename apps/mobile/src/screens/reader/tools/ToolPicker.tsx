import { defineMessage, type MessageDescriptor } from '@formatjs/intl';
import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { getIntl } from '@/i18n/intl';
import type { InkTool } from '@/stores/reader/readerToolStore';
import { createStyles, spacing } from '@/theme';

import { ColorSwatch } from './ColorSwatch';
import { listInkColors } from './inkOptions';
import { isInkTool, type Tool } from './tool';
import type { Inks } from './useInks';

const TOOLS: { tool: Tool; label: MessageDescriptor; icon: IconName }[] = [
  {
    tool: 'hand',
    label: defineMessage({ id: 'reader.tools.hand', defaultMessage: 'Hand' }),
    icon: 'tool-hand',
  },
  {
    tool: 'pen',
    label: defineMessage({ id: 'reader.tools.pen', defaultMessage: 'Pen' }),
    icon: 'tool-pen',
  },
  {
    tool: 'highlighter',
    label: defineMessage({ id: 'reader.tools.highlighter', defaultMessage: 'Highlighter' }),
    icon: 'tool-highlighter',
  },
  {
    tool: 'eraser',
    label: defineMessage({ id: 'reader.tools.eraser', defaultMessage: 'Eraser' }),
    icon: 'tool-eraser',
  },
  {
    tool: 'note',
    label: defineMessage({ id: 'reader.tools.note', defaultMessage: 'Text note' }),
    icon: 'tool-note',
  },
];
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
        {TOOLS.map((option) => (
          <IconButton
            key={option.tool}
            role="radio"
            aria-checked={option.tool === tool}
            icon={option.icon}
            label={getIntl().formatMessage(option.label)}
            variant={option.tool === tool ? 'tinted' : 'plain'}
            onPress={() =>
              option.tool === tool && isInkTool(tool) ? openOptions() : onSelect(option.tool)
            }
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
