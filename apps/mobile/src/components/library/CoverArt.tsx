import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common/Icon';
import type { Paper } from '@/database/schema/library';
import { coverColors, fontFamilies } from '@/theme';
import { selectByHash } from '@/utils/common/selectByHash';

// The drawings use a 120 × 160 grid. Text is part of the picture, so it ignores the font scale.
const ART_WIDTH = 120;
const VIEW_BOX = '0 0 120 160';
const MIN_LEGIBLE_WIDTH = 64;

const ROW_LINES = Array.from({ length: 13 }, (_, index) => `M0 ${(index + 1) * 12}h120`).join('');
const COLUMN_LINES = Array.from({ length: 9 }, (_, index) => `M${(index + 1) * 12} 0v160`).join('');
const PAPER_LINES: Record<Paper, string> = { ruled: ROW_LINES, squared: ROW_LINES + COLUMN_LINES };

type Gradient = readonly [string, string];

interface BookArtProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  width: number;
}

export function BookArt({ title, subtitle, icon = 'book', width }: BookArtProps) {
  const scale = width / ART_WIDTH;
  return (
    <LinearGradient
      colors={selectByHash<Gradient>(coverColors.bookGradients, title)}
      style={styles.fill}
    >
      <View style={styles.bookDisc} />
      <View style={styles.spine} />
      {width >= MIN_LEGIBLE_WIDTH && (
        <View style={styles.bookTitles}>
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            style={[styles.bookTitle, { fontSize: 14 * scale }]}
          >
            {title}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.bookSubtitle, { fontSize: 9 * scale }]}
          >
            {subtitle}
          </Text>
        </View>
      )}
      <View style={styles.bookIcon}>
        <Icon name={icon} size={46 * scale} fixedColor={coverColors.paper} />
      </View>
    </LinearGradient>
  );
}

interface NotebookArtProps {
  id: string;
  coverColor?: string | null;
  title: string;
  paper: Paper;
  width: number;
}

export function getCoverColor({
  id,
  coverColor,
}: Pick<NotebookArtProps, 'id' | 'coverColor'>): string {
  return coverColor ?? selectByHash(coverColors.notebooks, id);
}

export function NotebookArt({ id, coverColor, title, paper, width }: NotebookArtProps) {
  const scale = width / ART_WIDTH;
  const fontSize = (title.length > 12 ? 15 : 19) * scale;
  return (
    <View style={[styles.fill, { backgroundColor: getCoverColor({ id, coverColor }) }]}>
      <PaperLines paper={paper} color={coverColors.pattern} strokeWidth={0.9} />
      <View style={styles.spine} />
      <View style={[styles.label, { borderRadius: 5 * scale, padding: 4 * scale }]}>
        {width >= MIN_LEGIBLE_WIDTH && (
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            style={[styles.labelText, { fontSize, lineHeight: fontSize * 1.15 }]}
          >
            {title}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PaperArt({ paper }: { paper: Paper }) {
  return (
    <View style={[styles.fill, styles.paper]}>
      <PaperLines paper={paper} color={coverColors.paperLine} strokeWidth={2.4} />
    </View>
  );
}

function PaperLines({
  paper,
  color,
  strokeWidth,
}: {
  paper: Paper;
  color: string;
  strokeWidth: number;
}) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path d={PAPER_LINES[paper]} stroke={color} strokeWidth={strokeWidth} />
    </Svg>
  );
}

export function HandoutArt() {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={styles.paper}>
      <Rect x={16} y={20} width={58} height={9} rx={4.5} fill={coverColors.heading} />
      <Rect x={16} y={66} width={88} height={42} rx={5} fill={coverColors.figure} />
      <Path
        d="M18 42h84M18 53h62M18 121h84M18 132h84M18 143h46"
        stroke={coverColors.faintInk}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: { backgroundColor: coverColors.paper },
  spine: { position: 'absolute', width: '7%', height: '100%', backgroundColor: coverColors.spine },
  bookDisc: {
    position: 'absolute',
    left: '14%',
    top: '38%',
    width: '110%',
    aspectRatio: 1,
    borderRadius: '50%',
    backgroundColor: coverColors.highlight,
  },
  bookTitles: { position: 'absolute', left: '14%', right: '7%', top: '9%' },
  bookTitle: { color: coverColors.paper, fontFamily: fontFamilies.bold },
  bookSubtitle: { color: coverColors.paper, fontFamily: fontFamilies.regular },
  bookIcon: { position: 'absolute', right: '13%', bottom: '9%' },
  label: {
    position: 'absolute',
    top: '24%',
    left: '16%',
    right: '10%',
    minHeight: '19%',
    justifyContent: 'center',
    backgroundColor: coverColors.paper,
  },
  labelText: { color: coverColors.ink, fontFamily: fontFamilies.handwriting, textAlign: 'center' },
});
