import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useRulerToggle } from '@/screens/reader/ruler/useRulerToggle';
import { createStyles, spacing } from '@/theme';

import { ColorSwatch } from './ColorSwatch';
import { MoreToolsButton } from './MoreToolsButton';
import { QuickColors } from './QuickColors';
import { isInkTool, PRIMARY_TOOLS, TOOLS, type Tool } from './tool';
import type { PaneContext } from './toolDefinition';
import type { Inks } from './useInks';

const ALL_TOOLS_MIN_WIDTH = 1130;

export interface ToolPickerProps {
  pane: PaneContext;
  availableTools: Tool[];
  tool: Tool;
  inks: Inks;
  onSelectTool: (tool: Tool) => void;
}

export function ToolPicker({ pane, availableTools, tool, inks, onSelectTool }: ToolPickerProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { windowWidth, isWide } = useLayout();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isInBar = (option: Tool) =>
    windowWidth >= ALL_TOOLS_MIN_WIDTH || PRIMARY_TOOLS.includes(option);
  const otherTools = availableTools.filter((option) => !isInBar(option));
  const { isVisible: isRulerVisible, ...rulerToggle } = useRulerToggle(
    pane.ruler,
    tool,
    onSelectTool,
  );
  const inkTool = isInkTool(tool) ? tool : 'pen';
  const { Options, label } = TOOLS[tool];
  const hasOwnOptions = !!Options && !isInkTool(tool);
  const optionsLabel = hasOwnOptions
    ? formatMessage({ id: 'reader.tools.options', defaultMessage: 'Tool options' })
    : formatMessage({ id: 'reader.ink.options', defaultMessage: 'Colour and thickness' });
  const closeOptions = () => setIsOptionsOpen(false);

  function openOptions(): void {
    if (!Options) onSelectTool(inkTool);
    setIsOptionsOpen(true);
  }

  function selectColor(color: string): void {
    onSelectTool(inkTool);
    inks.updateInk(inkTool, { color });
  }

  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={formatMessage({ id: 'reader.tools.group', defaultMessage: 'Tool' })}
        style={styles.row}
      >
        {availableTools.filter(isInBar).map((option) => (
          <IconButton
            key={option}
            role="radio"
            aria-checked={option === tool}
            icon={TOOLS[option].icon}
            label={formatMessage(TOOLS[option].label)}
            variant={option === tool ? 'tinted' : 'plain'}
            onPress={() => (option === tool && Options ? openOptions() : onSelectTool(option))}
          />
        ))}
      </View>
      {windowWidth >= ALL_TOOLS_MIN_WIDTH ? (
        <IconButton {...rulerToggle} variant={isRulerVisible ? 'tinted' : 'plain'} />
      ) : (
        <MoreToolsButton
          extraItem={rulerToggle}
          tools={otherTools}
          selectedTool={tool}
          onSelect={onSelectTool}
        />
      )}
      <View style={styles.divider} />
      {isWide && (
        <QuickColors inkTool={inkTool} selectedColor={inks[inkTool].color} onSelect={selectColor} />
      )}
      {isWide || hasOwnOptions ? (
        <IconButton icon="options-outline" label={optionsLabel} onPress={openOptions} />
      ) : (
        <ColorSwatch
          role="button"
          label={optionsLabel}
          color={inks[inkTool].color}
          isSelected
          onPress={openOptions}
        />
      )}
      {isOptionsOpen && Options && (
        <Sheet title={formatMessage(label)} onClose={closeOptions}>
          <Options pane={pane} inks={inks} onClose={closeOptions} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 24, marginHorizontal: spacing.xs, backgroundColor: colors.border },
}));
