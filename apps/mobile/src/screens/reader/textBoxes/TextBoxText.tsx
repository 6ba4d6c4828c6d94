import { Text } from '@/components/common/Text';
import type { TextBox } from '@/database/schema/annotations';
import type { Rect } from '@/screens/reader/viewport/geometry';
import { textVariants } from '@/theme';

import { LINE_HEIGHT_RATIO } from './textBoxLayout';

export function getFrameStyle({ x, y, width }: Rect, pointsPerUnit: number) {
  return {
    position: 'absolute',
    left: x * pointsPerUnit,
    top: y * pointsPerUnit,
    width: width * pointsPerUnit,
  } as const;
}

/** The PDF export sets a box in the same font and line height. */
export function getTextStyle({ fontSize, color }: TextBox, pointsPerUnit: number) {
  return {
    fontFamily: textVariants.body.fontFamily,
    fontSize: fontSize * pointsPerUnit,
    lineHeight: fontSize * LINE_HEIGHT_RATIO * pointsPerUnit,
    includeFontPadding: false,
    color,
  };
}

interface TextBoxTextProps {
  content: TextBox;
  pointsPerUnit: number;
}

export function TextBoxText({ content, pointsPerUnit }: TextBoxTextProps) {
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={getTextStyle(content, pointsPerUnit)}
    >
      {content.text}
    </Text>
  );
}
