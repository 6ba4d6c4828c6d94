import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, Text as NativeText, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/common/Text';
import { useLayout } from '@/hooks/common/useLayout';
import { useReadingPreferences } from '@/hooks/reader/useReadingPreferences';
import { spacing } from '@/theme';

import type { PageSpeech, Paragraph } from './usePageSpeech';

/** In multiples of the font size: about 70 characters a line. */
const COLUMN_WIDTH = 36;
const LINE_COUNT_ABOVE_SENTENCE = 3;

interface ReflowedPageProps {
  speech: PageSpeech;
  language: string | null;
  highlight: string;
}

/** Nested text has no layout of its own, so a sentence is located by its share of the paragraph. */
function getPrecedingShare({ startIndex, sentences }: Paragraph, sentenceIndex: number): number {
  return sentences.slice(0, sentenceIndex - startIndex).join('').length / sentences.join('').length;
}

export function ReflowedPage({ speech, language, highlight }: ReflowedPageProps) {
  const { paragraphs, sentenceIndex } = speech;
  const { textStyle, headingStyle } = useReadingPreferences();
  const { fontSize, lineHeight } = textStyle;
  const { screenPadding } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const columnRef = useRef<View>(null);
  const paragraphRefs = useRef<(NativeText | null)[]>([]);

  useEffect(() => {
    if (sentenceIndex === null || !columnRef.current) return;
    const paragraphIndex = paragraphs.findIndex(
      ({ startIndex, sentences }) => sentenceIndex < startIndex + sentences.length,
    );
    const paragraph = paragraphs[paragraphIndex];
    if (!paragraph) return;
    paragraphRefs.current[paragraphIndex]?.measureLayout(
      columnRef.current,
      (_x, y, _width, height) => {
        const sentenceY = y + height * getPrecedingShare(paragraph, sentenceIndex);
        const targetY = Math.max(0, sentenceY - LINE_COUNT_ABOVE_SENTENCE * lineHeight);
        scrollRef.current?.scrollTo({ y: targetY, animated: !isMotionReduced });
      },
    );
  }, [paragraphs, sentenceIndex, lineHeight, isMotionReduced]);

  const columnStyle = { maxWidth: COLUMN_WIDTH * fontSize, gap: 0.6 * lineHeight };
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={{ padding: screenPadding + spacing.xs }}>
      <View
        ref={columnRef}
        testID="document-text"
        collapsable={false}
        style={[styles.column, columnStyle]}
      >
        {paragraphs.map(({ startIndex, sentences, isHeading }, paragraphIndex) => (
          <Text
            key={startIndex}
            ref={(node) => void (paragraphRefs.current[paragraphIndex] = node)}
            accessibilityLanguage={language ?? undefined}
            role={isHeading ? 'heading' : undefined}
            style={isHeading ? headingStyle : textStyle}
          >
            {sentences.map((sentence, offset) => {
              const isCurrent = startIndex + offset === sentenceIndex;
              return (
                <NativeText
                  key={offset}
                  testID={isCurrent ? 'current-sentence' : undefined}
                  style={isCurrent && { backgroundColor: highlight }}
                >
                  {sentence}
                </NativeText>
              );
            })}
          </Text>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%' },
});
