import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { INK_OPTIONS, type InkTool } from '@/stores/reader/readerToolStore';
import { createStyles, spacing } from '@/theme';

import { ColorSwatch } from './ColorSwatch';
import { isInkTool, type Tool } from './tool';
import type { Inks } from './useInks';

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'hand', label: 'Hand', icon: 'tool-hand' },
  { tool: 'pen', label: 'Pen', icon: 'tool-pen' },
  { tool: 'highlighter', label: 'Highlighter', icon: 'tool-highlighter' },
  { tool: 'eraser', label: 'Eraser', icon: 'tool-eraser' },
  { tool: 'note', label: 'Text note', icon: 'tool-note' },
];
const QUICK_COLOR_COUNT = 3;
const OPTIONS_LABEL = 'Colour and thickness';

/** Returns the first colours of the palette, the last one replaced by a selection beyond them. */
function listQuickColors(inkTool: InkTool, selectedColor: string): [string, string][] {
  const entries = Object.entries(INK_OPTIONS[inkTool].colors);
  const selectedIndex = entries.findIndex(([, color]) => color === selectedColor);
  const lastIndex = Math.max(selectedIndex, QUICK_COLOR_COUNT - 1);
  return entries.filter((_, index) => index < QUICK_COLOR_COUNT - 1 || index === lastIndex);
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
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {TOOLS.map((option) => (
          <IconButton
            key={option.tool}
            role="radio"
            aria-checked={option.tool === tool}
            icon={option.icon}
            label={option.label}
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
          {listQuickColors(inkTool, selectedColor).map(([name, color]) => (
            <ColorSwatch
              key={name}
              label={`${name} ${inkTool}`}
              color={color}
              isSelected={color === selectedColor}
              onPress={() => selectColor(color)}
            />
          ))}
          <IconButton icon="options-outline" label={OPTIONS_LABEL} onPress={openOptions} />
          <View style={styles.divider} />
        </>
      ) : (
        <ColorSwatch
          role="button"
          label={OPTIONS_LABEL}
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
