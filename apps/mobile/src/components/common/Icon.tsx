import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { Lucide } from '@react-native-vector-icons/lucide';

import { useTheme, type ColorName } from '@/theme';

// Ionicons has no recognisable drawing tools, so these come from Lucide.
const TOOL_GLYPHS = {
  'tool-clip': 'scissors',
  'tool-ruler': 'ruler',
  'tool-pen': 'pen',
  'tool-highlighter': 'highlighter',
  'tool-eraser': 'eraser',
  'tool-stroke': 'spline',
  'tool-lasso': 'lasso',
  'tool-note': 'sticky-note',
  'tool-picture': 'image',
  'tool-text': 'type',
  'text-smaller': 'a-arrow-down',
  'text-larger': 'a-arrow-up',
  'box-narrower': 'chevrons-right-left',
  'box-wider': 'chevrons-left-right',
  'shape-line': 'minus',
  'shape-arrow': 'move-right',
  'shape-circle': 'circle',
  'shape-ellipse': 'ellipse',
  'shape-triangle': 'triangle',
  'shape-rectangle': 'rectangle-horizontal',
  'tool-hand': 'hand',
  'tool-split': 'columns-2',
  'tool-other': 'pencil-ruler',
  'tool-undo': 'undo-2',
  'tool-redo': 'redo-2',
} as const;

type ToolIconName = keyof typeof TOOL_GLYPHS;
export type IconName = IoniconsIconName | ToolIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that does not follow the theme, for icons drawn over pictures or paper. */
  fixedColor?: string;
}

function isToolIcon(name: IconName): name is ToolIconName {
  return name in TOOL_GLYPHS;
}

/** A decorative glyph: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text', fixedColor }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: fixedColor ?? colors[color], 'aria-hidden': true };
  return isToolIcon(name) ? (
    <Lucide name={TOOL_GLYPHS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}
