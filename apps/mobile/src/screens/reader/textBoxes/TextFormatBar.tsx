import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { TextBox } from '@/database/schema/annotations';
import { useBackButton } from '@/hooks/common/useBackButton';
import { useIntl } from '@/hooks/common/useIntl';
import { ColorSwatch } from '@/screens/reader/tools/ColorSwatch';
import { listInkColors } from '@/screens/reader/tools/inkOptions';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { getNextFontSize, getNextWidth, type TextStyle } from './textBoxLayout';

/** The height at the top of the viewport that the bar takes. */
export const FORMAT_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

export function TextFormatBar({ pane, content }: { pane: PaneContext; content: TextBox }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { textBoxes: session, toolSettings } = pane;
  const [isChoosingColor, setIsChoosingColor] = useState(false);
  useBackButton(session.closeDraft);

  /** The next box starts with the same style. */
  function updateStyle(changes: Partial<TextStyle>): void {
    session.updateDraft(changes);
    toolSettings.setState(({ text }) => ({ text: { ...text, ...changes } }));
    setIsChoosingColor(false);
  }

  function deleteBox(): void {
    session.updateDraft({ text: '' });
    session.closeDraft();
  }

  function getSizeProps(direction: 1 | -1) {
    const fontSize = getNextFontSize(content, direction);
    return { disabled: !fontSize, onPress: () => fontSize && updateStyle({ fontSize }) };
  }

  function getWidthProps(direction: 1 | -1) {
    const width = getNextWidth(content, direction);
    return { disabled: !width, onPress: () => width && session.updateDraft({ width }) };
  }

  const colorLabel = formatMessage({ id: 'reader.textBox.color', defaultMessage: 'Text colour' });
  if (isChoosingColor) {
    return (
      <View role="radiogroup" aria-label={colorLabel} style={styles.bar}>
        {listInkColors('pen').map(({ label, value }) => (
          <ColorSwatch
            key={value}
            label={formatMessage(label)}
            color={value}
            isSelected={value === content.color}
            onPress={() => updateStyle({ color: value })}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon="text-smaller"
        label={formatMessage({ id: 'reader.textBox.smaller', defaultMessage: 'Smaller text' })}
        {...getSizeProps(-1)}
      />
      <IconButton
        icon="text-larger"
        label={formatMessage({ id: 'reader.textBox.larger', defaultMessage: 'Larger text' })}
        {...getSizeProps(1)}
      />
      <ColorSwatch
        role="button"
        label={colorLabel}
        color={content.color}
        isSelected={false}
        onPress={() => setIsChoosingColor(true)}
      />
      <IconButton
        icon="box-narrower"
        label={formatMessage({ id: 'reader.textBox.narrower', defaultMessage: 'Narrower box' })}
        {...getWidthProps(-1)}
      />
      <IconButton
        icon="box-wider"
        label={formatMessage({ id: 'reader.textBox.wider', defaultMessage: 'Wider box' })}
        {...getWidthProps(1)}
      />
      <IconButton
        icon="trash-outline"
        label={formatMessage({ id: 'common.delete', defaultMessage: 'Delete' })}
        onPress={deleteBox}
      />
      <IconButton
        icon="checkmark"
        label={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
        variant="primary"
        onPress={session.closeDraft}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 2px 10px rgba(17, 24, 39, 0.18)',
  },
}));
