import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Touchable } from '@/components/common/Touchable';
import { PAGE_WIDTH_UNITS, type Annotation, type TextBox } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import { SupersampledView } from '@/screens/reader/pages/SupersampledView';
import { SelectionFollower } from '@/screens/reader/selection/SelectionFollower';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import type { PageLayout, Point } from '@/screens/reader/viewport/geometry';
import { PageTarget } from '@/screens/reader/viewport/targets/PageTarget';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import { FormFieldTargets } from './FormFieldTargets';
import { TextBoxInputRefContext } from './TextBoxHost';
import { TextBoxInput } from './TextBoxInput';
import { clampBoxPosition, createBoxAtPoint } from './textBoxLayout';
import { getFrameStyle, TextBoxText } from './TextBoxText';

/** In page units: where a screen reader's first box starts. */
const FIRST_BOX_POSITION = { x: 1200, y: 1000 };

interface PageTextBoxesProps {
  pane: PaneContext;
  document: ReaderDocument;
  page: PageLayout;
  scale: number;
  isToolSelected: boolean;
}

function isTextBox(annotation: Annotation): annotation is Annotation<TextBox> {
  return annotation.content.kind === 'text';
}

function useLayerBoxes({ editor }: PaneContext, pageIndex: number, layer: 'base' | 'own') {
  return useStore(
    editor.store,
    useShallow(({ pages }) => pages.get(pageIndex)?.[layer].filter(isTextBox) ?? []),
  );
}

export function PageTextBoxes({ pane, document, page, scale, isToolSelected }: PageTextBoxesProps) {
  const { formatMessage } = useIntl();
  const { editor, textBoxes: session } = pane;
  const { pageIndex } = page;
  const baseBoxes = useLayerBoxes(pane, pageIndex, 'base');
  const ownBoxes = useLayerBoxes(pane, pageIndex, 'own');
  const draft = useStore(session.store, (state) =>
    state.draft?.pageId === document.pageIds[pageIndex] ? state.draft : null,
  );
  const inputRef = use(TextBoxInputRefContext);
  const pointsPerUnit = (page.width * scale) / PAGE_WIDTH_UNITS;
  // Screen readers follow this order.
  const boxes = [...baseBoxes, ...ownBoxes]
    .filter(({ id }) => id !== draft?.stored?.id)
    .sort((a, b) => a.content.y - b.content.y || a.content.x - b.content.x);
  const contents = [...boxes, ...(draft ? [draft] : [])].map(({ content }) => content);

  function moveBox(box: Annotation<TextBox>, offset: Point): void {
    const { content } = box;
    const target = { ...content, x: content.x + offset.x, y: content.y + offset.y };
    editor.updateAnnotations(pageIndex, [
      { ...box, content: { ...content, ...clampBoxPosition(target, page) } },
    ]);
  }

  function addBoxBelowOthers(): void {
    const bottoms = contents.map(({ y, height, fontSize }) => y + height + 2 * fontSize);
    const point = { x: FIRST_BOX_POSITION.x, y: Math.max(FIRST_BOX_POSITION.y, ...bottoms) };
    session.openDraft(pageIndex, createBoxAtPoint(point, page, pane.toolSettings.getState().text));
  }

  function renderBox(box: Annotation<TextBox>) {
    const { id, content } = box;
    const frameStyle = getFrameStyle(content, pointsPerUnit);
    const text = <TextBoxText content={content} pointsPerUnit={pointsPerUnit} />;
    if (document.isReadOnly || baseBoxes.includes(box)) {
      return (
        <View key={id} style={[frameStyle, styles.inert]}>
          {text}
        </View>
      );
    }
    return (
      <SelectionFollower
        key={id}
        selection={editor.selection}
        annotationId={id}
        pointsPerUnit={pointsPerUnit}
      >
        <PageTarget
          pageIndex={pageIndex}
          rect={content}
          label={formatMessage(
            { id: 'reader.textBox.label', defaultMessage: 'Text box: {text}' },
            { text: content.text },
          )}
          style={frameStyle}
          drag={{ pointsPerUnit, onDrop: (offset) => moveBox(box, offset) }}
          onPress={() => session.openDraft(pageIndex, content, box)}
        >
          {text}
        </PageTarget>
      </SelectionFollower>
    );
  }

  return (
    <SupersampledView size={page} factor={scale}>
      {document.source.kind === 'pdf' && !document.isReadOnly && (
        <FormFieldTargets
          pane={pane}
          path={document.source.path}
          pageIndex={pageIndex}
          boxes={contents}
          pointsPerUnit={pointsPerUnit}
          isToolSelected={isToolSelected}
        />
      )}
      {boxes.map(renderBox)}
      {draft && (
        <TextBoxInput
          key={draft.key}
          ref={inputRef}
          session={session}
          content={draft.content}
          pointsPerUnit={pointsPerUnit}
        />
      )}
      {isToolSelected && (
        // Only screen readers and keyboards reach it. A pointer taps the page instead.
        <Touchable
          aria-label={formatMessage({ id: 'reader.textBox.add', defaultMessage: 'Add a text box' })}
          style={styles.addButton}
          onPress={addBoxBelowOthers}
          onAccessibilityTap={addBoxBelowOthers}
        />
      )}
    </SupersampledView>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  addButton: { position: 'absolute', pointerEvents: 'none' },
});
