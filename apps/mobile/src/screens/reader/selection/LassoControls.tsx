import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { FRAME_PADDING } from '@/screens/reader/tools/lasso/lassoDrawing';
import {
  convertToPageUnits,
  getPageRect,
  type PageLayout,
  type Rect,
  type Size,
} from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';
import { spacing } from '@/theme';

import { MenuPill, MenuPillButton } from './MenuPill';
import { pasteContents } from './selectionEdits';
import { SelectionMenu } from './SelectionMenu';
import { SelectSheet } from './SelectSheet';

const EDGE_MARGIN = spacing.sm;
/** Clears the frame above the selection, and the resize handle's touch area below it. */
const GAP_ABOVE = FRAME_PADDING + spacing.gap;
const GAP_BELOW = FRAME_PADDING + spacing.lg;

interface LassoControlsProps {
  editor: AnnotationEditor;
  /** The current page. */
  page: PageLayout;
  viewport: Size;
  camera: Camera;
}

/** Keeps its child above `bounds`, or else below them, and inside the viewport. A drag hides it. */
function MenuAnchor(props: LassoControlsProps & { bounds: Rect; children: ReactNode }) {
  const { page, viewport, bounds } = props;
  const { zoom, position } = props.camera;
  const { transform } = props.editor.selection;
  const [size, setSize] = useState<Size | null>(null);
  const positionStyle = useAnimatedStyle(() => {
    if (!size) return { opacity: 0 };
    const rect = getPageRect(page, viewport, zoom.get(), position.get());
    const pointsPerUnit = rect.width / PAGE_WIDTH_UNITS;
    const x = rect.x + (bounds.x + bounds.width / 2) * pointsPerUnit - size.width / 2;
    const top = rect.y + bounds.y * pointsPerUnit;
    const above = top - GAP_ABOVE - size.height;
    const y = above >= EDGE_MARGIN ? above : top + bounds.height * pointsPerUnit + GAP_BELOW;
    const { scale, offset } = transform.get();
    return {
      opacity: scale === 1 && offset.x === 0 && offset.y === 0 ? 1 : 0,
      transform: [
        { translateX: clamp(x, EDGE_MARGIN, viewport.width - size.width - EDGE_MARGIN) },
        { translateY: y > EDGE_MARGIN && y + size.height < viewport.height ? y : EDGE_MARGIN },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.anchor, { maxWidth: viewport.width - 2 * EDGE_MARGIN }, positionStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {props.children}
    </Animated.View>
  );
}

/** What the lasso offers while nothing is selected. */
function PageMenu({ editor, page, viewport, camera }: LassoControlsProps) {
  const { formatMessage } = useIntl();
  const { contents } = useStore(useAccount().annotationClipboard);
  const annotations = useStore(editor.store, ({ pages }) => pages.get(page.pageIndex)?.own) ?? [];
  const [isListOpen, setIsListOpen] = useState(false);
  if (contents.length + annotations.length === 0) return null;

  function pasteInView(): void {
    const rect = getPageRect(page, viewport, camera.zoom.get(), camera.position.get());
    const center = convertToPageUnits({ x: viewport.width / 2, y: viewport.height / 2 }, rect);
    pasteContents(editor, page, contents, center);
  }

  return (
    <View style={styles.pageMenu}>
      <MenuPill label={formatMessage({ id: 'reader.tools.lasso', defaultMessage: 'Lasso' })}>
        {contents.length > 0 && (
          <MenuPillButton
            label={formatMessage({ id: 'reader.selection.paste', defaultMessage: 'Paste' })}
            onPress={pasteInView}
          />
        )}
        {annotations.length > 0 && (
          <MenuPillButton
            label={formatMessage({ id: 'reader.selection.select', defaultMessage: 'Select' })}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </MenuPill>
      {isListOpen && (
        <SelectSheet
          annotations={annotations}
          onSelect={editor.selection.selectAnnotations}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

/** Mounted while the lasso is the tool. The selection ends with that, and at a page turn. */
export function LassoControls(props: LassoControlsProps) {
  const { formatMessage } = useIntl();
  const { editor, page } = props;
  const { selected } = useStore(editor.selection.store);
  const selectedCount = selected?.annotations.length ?? 0;
  useEffect(() => editor.selection.clear, [editor]);
  useEffect(() => {
    // Selecting on a facing page also makes that page the current one.
    const { store, clear } = editor.selection;
    if (store.getState().selected?.pageIndex !== page.pageIndex) clear();
  }, [editor, page.pageIndex]);
  useEffect(() => {
    if (selectedCount === 0) return;
    AccessibilityInfo.announceForAccessibility(
      formatMessage(
        {
          id: 'reader.selection.count',
          defaultMessage:
            '{selectedCount, plural, one {# thing selected} other {# things selected}}',
        },
        { selectedCount },
      ),
    );
  }, [formatMessage, selectedCount]);

  if (selected?.pageIndex !== page.pageIndex) return <PageMenu {...props} />;
  return (
    <MenuAnchor {...props} bounds={selected.bounds}>
      <SelectionMenu
        key={selected.annotations[0]?.id}
        editor={editor}
        page={page}
        selected={selected}
      />
    </MenuAnchor>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0 },
  pageMenu: { position: 'absolute', top: EDGE_MARGIN, alignSelf: 'center' },
});
