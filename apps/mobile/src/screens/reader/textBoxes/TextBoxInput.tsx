import { useEffect, useRef, type Ref } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { NOTE_MAX_LENGTH, type TextBox } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import { MIN_TOUCH_SIZE, palettes } from '@/theme';

import { LINE_HEIGHT_RATIO } from './textBoxLayout';
import type { TextBoxSession } from './textBoxSession';
import { getFrameStyle, getTextStyle, TextBoxText } from './TextBoxText';

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

interface TextBoxInputProps {
  ref: Ref<View>;
  session: TextBoxSession;
  content: TextBox;
  pointsPerUnit: number;
}

/** The input covers an invisible copy of its text, which gives it the size of the stored box. */
export function TextBoxInput({ ref, session, content, pointsPerUnit }: TextBoxInputProps) {
  const { formatMessage } = useIntl();
  const inputRef = useRef<TextInput>(null);
  const { text, fontSize, color, width } = content;
  // A button of the format bar can take the focus.
  useEffect(() => inputRef.current?.focus(), [fontSize, color, width]);

  // A small box takes pointers in a larger area, around the same text position.
  const getPadding = (length: number) =>
    Math.max(0, Math.ceil((MIN_TOUCH_SIZE - length * pointsPerUnit) / 2));
  const [paddingX, paddingY] = [getPadding(width), getPadding(content.height)];
  const areaStyle = {
    left: -paddingX,
    right: -paddingX,
    top: -paddingY,
    bottom: -paddingY,
    paddingHorizontal: paddingX,
    paddingTop: paddingY,
  };

  function updateHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Whole lines, so that rounding to pixels does not edit a box that was only opened.
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const lineCount = Math.max(1, Math.round(layout.height / pointsPerUnit / lineHeight));
    const height = Math.round(lineCount * lineHeight);
    if (Math.abs(height - content.height) > 1) session.updateDraft({ height });
  }

  return (
    <View ref={ref} collapsable={false} style={getFrameStyle(content, pointsPerUnit)}>
      <View style={styles.outline} />
      <View aria-hidden style={styles.invisible} onLayout={updateHeight}>
        <TextBoxText
          content={{ ...content, text: text + ZERO_WIDTH_SPACE }}
          pointsPerUnit={pointsPerUnit}
        />
      </View>
      <TextInput
        ref={inputRef}
        aria-label={formatMessage({ id: 'reader.tools.textBox', defaultMessage: 'Text box' })}
        value={text}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        // Android otherwise replaces the page with a full-screen editor in landscape.
        disableFullscreenUI
        textBreakStrategy="simple"
        style={[styles.input, areaStyle, getTextStyle(content, pointsPerUnit)]}
        onChangeText={(nextText) => session.updateDraft({ text: nextText })}
        onBlur={session.saveDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -4,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: palettes.light.primary,
  },
  invisible: { opacity: 0 },
  input: {
    position: 'absolute',
    paddingBottom: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
