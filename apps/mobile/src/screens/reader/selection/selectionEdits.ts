import { PAGE_WIDTH_UNITS, type AnnotationContent } from '@/database/schema/annotations';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import {
  getPageHeightUnits,
  type PageLayout,
  type Point,
} from '@/screens/reader/viewport/geometry';
import type { InkTool } from '@/services/reader/toolSettings/toolSettings';

import { getCombinedBounds, transformContent } from './contentGeometry';
import { createPlacement, type Transform } from './selectionTransform';

/** In page units. */
const DUPLICATE_OFFSET = 400;

export function listSelectedContents({ selection }: AnnotationEditor): AnnotationContent[] {
  return selection.store.getState().selected?.annotations.map(({ content }) => content) ?? [];
}

/** Stores the contents that `mapContent` replaces, as one undo step. */
function updateSelection(
  editor: AnnotationEditor,
  mapContent: (content: AnnotationContent) => AnnotationContent,
): void {
  const { selected } = editor.selection.store.getState();
  if (!selected) return;
  const updates = selected.annotations.flatMap((annotation) => {
    const content = mapContent(annotation.content);
    return content === annotation.content ? [] : [{ ...annotation, content }];
  });
  editor.updateAnnotations(selected.pageIndex, updates);
}

export function transformSelection(editor: AnnotationEditor, transform: Transform): void {
  const { scale, offset } = transform;
  if (scale === 1 && offset.x === 0 && offset.y === 0) return;
  updateSelection(editor, (content) => transformContent(content, transform));
}

/** Returns the tool whose colours suit `content`, or `null` when it has no colour. */
export function getColorTool({ kind }: AnnotationContent): InkTool | null {
  if (kind === 'highlighter') return 'highlighter';
  return kind === 'pen' || kind === 'text' ? 'pen' : null;
}

/** Recolours only what uses the colours of `tool`, so that a highlight never turns black. */
export function recolorSelection(editor: AnnotationEditor, tool: InkTool, color: string): void {
  updateSelection(editor, (content) =>
    'color' in content && content.color !== color && getColorTool(content) === tool
      ? { ...content, color }
      : content,
  );
}

export function deleteSelection(editor: AnnotationEditor): void {
  const { selected } = editor.selection.store.getState();
  if (selected) editor.removeAnnotations(selected.pageIndex, selected.annotations);
}

/** Adds `contents` to the page around `center`, and selects them. */
export function pasteContents(
  editor: AnnotationEditor,
  page: PageLayout,
  contents: AnnotationContent[],
  center: Point,
): void {
  const placement = createPlacement(getCombinedBounds(contents), center, getPageHeightUnits(page));
  const placedContents = contents.map((content) => transformContent(content, placement));
  editor.selection.selectAnnotations(editor.addAnnotations(page.pageIndex, placedContents));
}

export function duplicateSelection(editor: AnnotationEditor, page: PageLayout): void {
  const { selected } = editor.selection.store.getState();
  if (!selected) return;
  const { x, y, width, height } = selected.bounds;
  // Near the bottom or right edge, only the opposite direction has room.
  const offsetCenter = (center: number, pageLength: number) =>
    center + (center < pageLength * 0.75 ? DUPLICATE_OFFSET : -DUPLICATE_OFFSET);
  pasteContents(editor, page, listSelectedContents(editor), {
    x: offsetCenter(x + width / 2, PAGE_WIDTH_UNITS),
    y: offsetCenter(y + height / 2, getPageHeightUnits(page)),
  });
}
