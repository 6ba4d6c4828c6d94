import { useIntl } from '@/hooks/common/useIntl';
import type { InkTool } from '@/services/reader/toolSettings/toolSettings';

import { ColorSwatch } from './ColorSwatch';
import { listInkColors } from './inkOptions';

const QUICK_COLOR_COUNT = 3;

/** Returns the first colours of the palette, the last one replaced by a selection beyond them. */
function listQuickColors(inkTool: InkTool, selectedColor: string) {
  const colors = listInkColors(inkTool);
  const selectedIndex = colors.findIndex(({ value }) => value === selectedColor);
  const lastIndex = Math.max(selectedIndex, QUICK_COLOR_COUNT - 1);
  return colors.filter((_, index) => index < QUICK_COLOR_COUNT - 1 || index === lastIndex);
}

interface QuickColorsProps {
  inkTool: InkTool;
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function QuickColors({ inkTool, selectedColor, onSelect }: QuickColorsProps) {
  const { formatMessage } = useIntl();
  return listQuickColors(inkTool, selectedColor).map(({ label, value: color }) => (
    <ColorSwatch
      key={color}
      label={formatMessage(
        {
          id: 'reader.ink.quickColor',
          defaultMessage:
            '{inkTool, select, pen {{colorName} pen} other {{colorName} highlighter}}',
        },
        { inkTool, colorName: formatMessage(label) },
      )}
      color={color}
      isSelected={color === selectedColor}
      onPress={() => onSelect(color)}
    />
  ));
}
