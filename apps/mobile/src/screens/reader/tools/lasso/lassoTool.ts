import { defineMessage } from '@formatjs/intl';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import {
  findAnnotationAt,
  listEnclosedAnnotations,
} from '@/screens/reader/selection/findAnnotations';
import { transformSelection } from '@/screens/reader/selection/selectionEdits';
import { IDENTITY_TRANSFORM, transformRect } from '@/screens/reader/selection/selectionTransform';
import type {
  ToolContext,
  ToolDefinition,
  ToolHandler,
} from '@/screens/reader/tools/toolDefinition';
import type { Point } from '@/screens/reader/viewport/geometry';

import { extendLassoDrag, getDragTransform, startLassoDrag, type LassoDrag } from './lassoDrag';
import { drawLoop, drawSelectionFrame } from './lassoDrawing';

/** In points on screen. */
const TAP_RADIUS = 10;

function selectAtPoint(
  editor: AnnotationEditor,
  pageIndex: number,
  point: Point,
  unitsPerPoint: number,
) {
  const annotations = editor.getOwnAnnotations(pageIndex);
  const annotation = findAnnotationAt(annotations, point, TAP_RADIUS * unitsPerPoint);
  editor.selection.selectAnnotations(annotation ? [annotation] : []);
}

function applyDrag(editor: AnnotationEditor, drag: LassoDrag): void {
  const { pageIndex, path } = drag;
  if (!drag.hasMoved) {
    selectAtPoint(editor, pageIndex, drag.start, drag.unitsPerPoint);
  } else if (drag.target) {
    transformSelection(editor, getDragTransform(drag));
  } else {
    editor.selection.selectAnnotations(
      listEnclosedAnnotations(editor.getOwnAnnotations(pageIndex), path),
    );
  }
}

function createLassoHandler({ editor }: ToolContext): ToolHandler {
  const { box, transform } = editor.selection;
  const activeDrag = makeMutable<LassoDrag | null>(null);
  /** True from the end of a drag until `box` shows its result. No other drag starts meanwhile. */
  const isApplying = makeMutable(false);

  const finishDrag = (drag: LassoDrag) => {
    applyDrag(editor, drag);
    // The new pictures and `box` are already scheduled, and all jobs run in one UI thread batch.
    scheduleOnUI(() => {
      'worklet';
      transform.set(IDENTITY_TRANSFORM);
      isApplying.set(false);
    });
  };

  return {
    onTap: (page, point) =>
      selectAtPoint(editor, page.pageIndex, point, PAGE_WIDTH_UNITS / page.width),
    drag: {
      start: (start) => {
        'worklet';
        if (!isApplying.get()) activeDrag.set(startLassoDrag(start, box.get()));
      },
      move: (samples) => {
        'worklet';
        const drag = activeDrag.get();
        if (!drag) return;
        const nextDrag = extendLassoDrag(drag, samples);
        activeDrag.set(nextDrag);
        transform.set(getDragTransform(nextDrag));
      },
      end: () => {
        'worklet';
        const drag = activeDrag.get();
        if (!drag) return;
        activeDrag.set(null);
        isApplying.set(true);
        scheduleOnRN(finishDrag, drag);
      },
      cancel: () => {
        'worklet';
        if (activeDrag.get()) transform.set(IDENTITY_TRANSFORM);
        activeDrag.set(null);
      },
    },
    liveLayer: {
      dependencies: [activeDrag, box, transform],
      draw: (canvas, pageIndex, { rect, selectedInk }) => {
        'worklet';
        const unitsPerPoint = PAGE_WIDTH_UNITS / rect.width;
        const [drag, selectionBox] = [activeDrag.get(), box.get()];
        if (selectionBox?.pageIndex === pageIndex) {
          const { scale, offset } = transform.get();
          canvas.save();
          canvas.translate(offset.x, offset.y);
          canvas.scale(scale, scale);
          if (selectedInk) canvas.drawPicture(selectedInk);
          canvas.restore();
          drawSelectionFrame(
            canvas,
            transformRect(selectionBox.bounds, transform.get()),
            unitsPerPoint,
          );
        }
        if (drag?.pageIndex === pageIndex && !drag.target)
          drawLoop(canvas, drag.path, unitsPerPoint);
      },
    },
  };
}

export const lassoTool: ToolDefinition = {
  icon: 'tool-lasso',
  label: defineMessage({ id: 'reader.tools.lasso', defaultMessage: 'Lasso' }),
  createHandler: createLassoHandler,
};
