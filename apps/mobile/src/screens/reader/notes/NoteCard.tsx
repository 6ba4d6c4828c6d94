import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PAGE_WIDTH_UNITS, type Note } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import type { Point, Size } from '@/screens/reader/viewport/geometry';
import { palettes } from '@/theme';

import { clampNotePosition, getNoteLimits, NOTE_COLOR, NOTE_METRICS } from './noteLayout';

const NOTE_COLORS = { own: NOTE_COLOR, readOnly: palettes.light.primaryTint };
const DRAG_MIN_DISTANCE = 8;
/** The sheet that a tap opens has the whole text. */
const MAX_LINE_COUNT = 10;

interface NoteCardProps {
  note: Note;
  /** In page units. It differs from the note's own when another card occupies that. */
  position: Point;
  /** The page's size on screen. */
  page: Size;
  isReadOnly: boolean;
  /** False while a drawing tool is selected, so that strokes can cross the note. */
  isTouchable: boolean;
  /** Receives the card's size in page units. */
  onMeasure: (size: Size) => void;
  onPress: () => void;
  onMove: (position: Point) => void;
}

export function NoteCard(props: NoteCardProps) {
  const { formatMessage } = useIntl();
  const { note, position, page, isReadOnly, isTouchable, onMeasure, onPress, onMove } = props;
  const pointsPerUnit = page.width / PAGE_WIDTH_UNITS;
  const origin = clampNotePosition(note, page);
  const { maxWidth, lineCount } = getNoteLimits(origin, page);
  const dragStart = useSharedValue({ x: 0, y: 0 });
  const dragOffset = useSharedValue({ x: 0, y: 0 });

  function dropNote(offset: Point): void {
    const x = position.x + offset.x / pointsPerUnit;
    const y = position.y + offset.y / pointsPerUnit;
    onMove(clampNotePosition({ x, y }, page));
  }

  function reportSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onMeasure({ width: layout.width / pointsPerUnit, height: layout.height / pointsPerUnit });
  }

  // Window coordinates, because platforms differ in how a transformed ancestor affects the others.
  const drag = Gesture.Pan()
    .enabled(!isReadOnly)
    .minDistance(DRAG_MIN_DISTANCE)
    .onBegin((event) => dragStart.set({ x: event.absoluteX, y: event.absoluteY }))
    .onUpdate((event) => {
      const { x, y } = dragStart.get();
      dragOffset.set({ x: event.absoluteX - x, y: event.absoluteY - y });
    })
    .onEnd(() => scheduleOnRN(dropNote, dragOffset.get()));
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get().x }, { translateY: dragOffset.get().y }],
  }));

  const frameStyle = {
    left: position.x * pointsPerUnit,
    top: position.y * pointsPerUnit,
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
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.frame, !isTouchable && styles.inert, frameStyle, dragStyle]}>
        <Touchable
          aria-label={formatMessage(
            { id: 'reader.note.label', defaultMessage: 'Note: {text}' },
            { text: note.text },
          )}
          onPress={onPress}
        >
          <View testID="note-card" style={[styles.card, cardStyle]} onLayout={reportSize}>
            <Text
              allowFontScaling={false}
              numberOfLines={Math.min(lineCount, MAX_LINE_COUNT)}
              style={[styles.text, textStyle]}
            >
              {note.text}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  card: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    boxShadow: '0 1px 4px rgba(17, 24, 39, 0.25)',
  },
  text: { color: palettes.light.text },
});
