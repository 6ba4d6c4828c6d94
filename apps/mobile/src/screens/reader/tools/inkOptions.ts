import { defineMessages } from '@formatjs/intl';

import { INK_OPTIONS, type InkTool } from '@/services/reader/toolSettings/toolSettings';

const OPTION_LABELS = defineMessages({
  blue: { id: 'reader.ink.blue', defaultMessage: 'Blue' },
  black: { id: 'reader.ink.black', defaultMessage: 'Black' },
  red: { id: 'reader.ink.red', defaultMessage: 'Red' },
  green: { id: 'reader.ink.green', defaultMessage: 'Green' },
  orange: { id: 'reader.ink.orange', defaultMessage: 'Orange' },
  purple: { id: 'reader.ink.purple', defaultMessage: 'Purple' },
  yellow: { id: 'reader.ink.yellow', defaultMessage: 'Yellow' },
  pink: { id: 'reader.ink.pink', defaultMessage: 'Pink' },
  fine: { id: 'reader.ink.fine', defaultMessage: 'Fine' },
  medium: { id: 'reader.ink.medium', defaultMessage: 'Medium' },
  thick: { id: 'reader.ink.thick', defaultMessage: 'Thick' },
});

function listOptions<Value>(valuesByName: Partial<Record<keyof typeof OPTION_LABELS, Value>>) {
  const entries = Object.entries(valuesByName) as [keyof typeof OPTION_LABELS, Value][];
  return entries.map(([name, value]) => ({ label: OPTION_LABELS[name], value }));
}

export function listInkColors(tool: InkTool) {
  return listOptions(INK_OPTIONS[tool].colors);
}

export function listInkWidths(tool: InkTool) {
  return listOptions(INK_OPTIONS[tool].widths);
}
