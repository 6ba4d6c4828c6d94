import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { BAR_BUTTONS_MIN_WIDTH } from '@/screens/reader/readerSlots';
import { ToolPicker, type ToolPickerProps } from '@/screens/reader/tools/ToolPicker';
import { createStyles, LARGE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme';

const SINGLE_ROW_MIN_WIDTH = 660;

function SaveStatusText() {
  const { formatMessage } = useIntl();
  const status = useStore(useAccount().annotationWriter.store, (state) => state.status);
  // A save takes milliseconds, so announcing each one would make the text blink while writing.
  return (
    <View testID="save-status" aria-busy={status === 'saving'}>
      <Text
        variant="caption"
        color={status === 'failed' ? 'error' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {status === 'failed'
          ? formatMessage({ id: 'reader.status.notSaved', defaultMessage: 'Not saved' })
          : formatMessage({ id: 'reader.status.saved', defaultMessage: 'Saved' })}
      </Text>
    </View>
  );
}

interface HistoryButtonProps {
  editor: AnnotationEditor;
  direction: 'undo' | 'redo';
  /** Shows the page that changed, which may not be the current one. */
  goToPage: (pageIndex: number) => void;
}

function HistoryButton({ editor, direction, goToPage }: HistoryButtonProps) {
  const { formatMessage } = useIntl();
  const isEmpty = useStore(editor.store, ({ history }) => history[direction].length === 0);
  return (
    <IconButton
      icon={`tool-${direction}`}
      label={
        direction === 'undo'
          ? formatMessage({ id: 'common.undo', defaultMessage: 'Undo' })
          : formatMessage({ id: 'reader.history.redo', defaultMessage: 'Redo' })
      }
      disabled={isEmpty}
      onPress={() => {
        const pageIndex = editor.revertChange(direction);
        if (pageIndex !== null) goToPage(pageIndex);
      }}
    />
  );
}

interface ReaderTopBarProps extends ToolPickerProps, Pick<HistoryButtonProps, 'goToPage'> {
  title: string;
  titleButton: ReactNode;
  isReadOnly?: boolean;
  /** The buttons at the trailing end. */
  children: ReactNode;
}

export function ReaderTopBar(props: ReaderTopBarProps) {
  const { formatMessage } = useIntl();
  const { title, titleButton, isReadOnly, goToPage, children, ...pickerProps } = props;
  const { editor } = props.pane;
  const styles = useStyles();
  const navigation = useNavigation();
  const { windowWidth } = useLayout();
  const isSingleRow = windowWidth >= SINGLE_ROW_MIN_WIDTH;
  const toolPicker = isReadOnly ? (
    <Tag
      label={formatMessage({ id: 'reader.status.readOnly', defaultMessage: 'Read-only' })}
      tone="warning"
    />
  ) : (
    <ToolPicker {...pickerProps} />
  );
  return (
    <View style={styles.bar}>
      <View style={[styles.row, !isSingleRow && styles.twoRows]}>
        <View style={styles.leading}>
          <IconButton
            icon="chevron-back"
            label={formatMessage({ id: 'common.back', defaultMessage: 'Back' })}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {title}
            </Text>
            <SaveStatusText />
          </View>
          {titleButton}
        </View>
        <View style={!isSingleRow && styles.secondRow}>{toolPicker}</View>
        <HistoryButton editor={editor} direction="undo" goToPage={goToPage} />
        <HistoryButton editor={editor} direction="redo" goToPage={goToPage} />
        <View
          style={[styles.trailing, windowWidth >= BAR_BUTTONS_MIN_WIDTH && styles.balancedTrailing]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { padding: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1, paddingEnd: spacing.xs },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  // The width of its buttons on a book, so that the tools stay still from one item to the next.
  balancedTrailing: { flex: 1, minWidth: 6 * MIN_TOUCH_SIZE },
  twoRows: { paddingBottom: MIN_TOUCH_SIZE },
  // The picker keeps its parent in both layouts, so a rotation does not close its sheets.
  secondRow: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
