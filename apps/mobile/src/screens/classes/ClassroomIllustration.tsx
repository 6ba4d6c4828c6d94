import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const STUDENTS = [
  { x: 36, y: 96, tone: 'listen' },
  { x: 104, y: 96, tone: 'success' },
  { x: 70, y: 102, tone: 'watch' },
] as const;

/** Three students in front of a board that shows a conversation. */
export function ClassroomIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={140} height={140} viewBox="0 0 140 140">
      <Rect x={14} y={12} width={112} height={76} rx={12} fill={colors.background} />
      <Rect x={24} y={23} width={58} height={21} rx={9} fill={colors.border} />
      <Rect x={33} y={31} width={40} height={5} rx={2.5} fill={colors.mutedText} />
      <Rect x={54} y={50} width={62} height={21} rx={9} fill={colors.primary} />
      <Rect x={63} y={58} width={44} height={5} rx={2.5} fill={colors.onPrimary} />
      {STUDENTS.map(({ x, y, tone }) => (
        <G key={tone} fill={colors[tone]} stroke={colors.primaryTint} strokeWidth={3}>
          <Path d={`M${x - 20} ${y + 28}a20 17 0 0 1 40 0q0 4-4 4h-32q-4 0-4-4z`} />
          <Circle cx={x} cy={y} r={12} />
        </G>
      ))}
    </Svg>
  );
}
