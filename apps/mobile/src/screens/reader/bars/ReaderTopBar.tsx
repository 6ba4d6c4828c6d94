import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { InkOptionsSheet } from '@/screens/reader/tools/InkOptionsSheet';
import { isInkTool, type Tool } from '@/screens/reader/tools/tool';
import { ToolPicker } from '@/screens/reader/tools/ToolPicker';
import type { Inks } from '@/screens/reader/tools/useInks';
import { createStyles, LARGE_FONT_SCALE, spacing } from '@/theme';

const SINGLE_ROW_MIN_WIDTH = 780;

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

interface ReaderTopBarProps extends Omit<HistoryButtonProps, 'direction'> {
  title: string;
  isReadOnly?: boolean;
  tool: Tool;
  inks: Inks;
  onSelectTool: (tool: Tool) => void;
  /** The buttons at the trailing end. */
  children: ReactNode;
}

export function ReaderTopBar(props: ReaderTopBarProps) {
  const { formatMessage } = useIntl();
  const { title, isReadOnly, tool, inks, editor, goToPage, onSelectTool, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { windowWidth, isWide } = useLayout();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isSingleRow = windowWidth >= SINGLE_ROW_MIN_WIDTH;
  const toolPicker = isReadOnly ? (
    <Tag
      label={formatMessage({ id: 'reader.status.readOnly', defaultMessage: 'Read-only' })}
      tone="warning"
    />
  ) : (
    <ToolPicker
      tool={tool}
      inks={inks}
      hasQuickColors={isSingleRow}
      onSelect={onSelectTool}
      onOpenOptions={() => setIsOptionsOpen(true)}
    />
  );
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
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
        </View>
        {isSingleRow && toolPicker}
        <HistoryButton editor={editor} direction="undo" goToPage={goToPage} />
        <HistoryButton editor={editor} direction="redo" goToPage={goToPage} />
        <View style={[styles.trailing, isWide && styles.balancedTrailing]}>{children}</View>
      </View>
      {!isSingleRow && <View style={styles.toolRow}>{toolPicker}</View>}
      {isOptionsOpen && isInkTool(tool) && (
        <InkOptionsSheet tool={tool} inks={inks} onClose={() => setIsOptionsOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { padding: spacing.sm, gap: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, paddingEnd: spacing.sm },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  balancedTrailing: { flex: 1 },
  toolRow: { alignItems: 'center' },
}));
