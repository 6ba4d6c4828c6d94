import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { PAGE_WIDTH_UNITS, type Note } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import type { Point, Rect, Size } from '@/screens/reader/viewport/geometry';
import { PageTarget } from '@/screens/reader/viewport/targets/PageTarget';
import { palettes } from '@/theme';

import { clampNotePosition, getNoteLimits, NOTE_COLOR, NOTE_METRICS } from './noteLayout';

const NOTE_COLORS = { own: NOTE_COLOR, readOnly: palettes.light.primaryTint };
/** The sheet that a tap opens has the whole text. */
const MAX_LINE_COUNT = 10;

interface NoteCardProps {
  note: Note;
  pageIndex: number;
  /** In page units. Its position differs from the note's own when another card occupies that. */
  rect: Rect;
  /** The page's size on screen. */
  page: Size;
  isReadOnly: boolean;
  /** Receives the card's size in page units. */
  onMeasure: (size: Size) => void;
  onPress: () => void;
  onMove: (position: Point) => void;
}

export function NoteCard(props: NoteCardProps) {
  const { formatMessage } = useIntl();
  const { note, pageIndex, rect, page, isReadOnly, onMeasure, onPress, onMove } = props;
  const pointsPerUnit = page.width / PAGE_WIDTH_UNITS;
  const origin = clampNotePosition(note, page);
  const { maxWidth, lineCount } = getNoteLimits(origin, page);

  function dropNote(offset: Point): void {
    onMove(clampNotePosition({ x: rect.x + offset.x, y: rect.y + offset.y }, page));
  }

  function reportSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onMeasure({ width: layout.width / pointsPerUnit, height: layout.height / pointsPerUnit });
  }

  const frameStyle = {
    left: rect.x * pointsPerUnit,
    top: rect.y * pointsPerUnit,
    maxWidth: maxWidth * pointsPerUnit,
  };
  const cardStyle = {
    padding: NOTE_METRICS.padding * pointsPerUnit,
    borderRadius: NOTE_METRICS.padding * pointsPerUnit,
    backgroundColor: isReadOnly ? NOTE_COLORS.readOnly : NOTE_COLORS.own,
  };
  const textStyle = {
    fontSize: NOTE_METRICS.fontSize * pointsPerUnit,
    lineHeight: NOTE_METRICS.lineHeight * pointsPerUnit,
  };
  return (
    <PageTarget
      pageIndex={pageIndex}
      rect={rect}
      label={formatMessage(
        { id: 'reader.note.label', defaultMessage: 'Note: {text}' },
        { text: note.text },
      )}
      style={[styles.frame, frameStyle]}
      drag={isReadOnly ? undefined : { pointsPerUnit, onDrop: dropNote }}
      onPress={onPress}
    >
      <View testID="note-card" style={[styles.card, cardStyle]} onLayout={reportSize}>
        {note.isCollapsed ? (
          <Icon name="tool-note" size={textStyle.lineHeight} fixedColor={palettes.light.text} />
        ) : (
          <Text
            allowFontScaling={false}
            numberOfLines={Math.min(lineCount, MAX_LINE_COUNT)}
            style={[styles.text, textStyle]}
          >
            {note.text}
          </Text>
        )}
      </View>
    </PageTarget>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  card: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    boxShadow: '0 1px 4px rgba(17, 24, 39, 0.25)',
  },
  text: { color: palettes.light.text },
});
