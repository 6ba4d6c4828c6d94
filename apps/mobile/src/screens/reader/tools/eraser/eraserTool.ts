import { defineMessage } from '@formatjs/intl';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type {
  ToolContext,
  ToolDefinition,
  ToolHandler,
} from '@/screens/reader/tools/toolDefinition';

import { drawCursor, drawErasedArea, type Erasure } from './eraserDrawing';
import { EraserOptions } from './EraserOptions';

/** In points on screen, so zooming in makes the eraser finer. */
const ERASER_RADIUS = 10;

function createEraserHandler({ editor, toolSettings }: ToolContext): ToolHandler {
  const activeErasure = makeMutable<Erasure | null>(null);
  /** Released, and not yet part of their page's picture. */
  const finishedErasures = makeMutable<Erasure[]>([]);
  const dragCount = makeMutable(0);

  const eraseWholeStrokes = ({ pageIndex, path, radius, sequence }: Erasure) => {
    if (toolSettings.getState().eraserMode !== 'stroke') return;
    editor.eraseStrokes(pageIndex, path, radius, `erase-${sequence}`);
  };

  // Strokes are cut once per drag, because each cut stores and syncs new rows.
  const finishErasure = (erasure: Erasure) => {
    if (toolSettings.getState().eraserMode === 'stroke') eraseWholeStrokes(erasure);
    else editor.eraseStrokeParts(erasure.pageIndex, erasure.path, erasure.radius);
    // The page's new picture is already scheduled, and both jobs run in one UI thread batch.
    scheduleOnUI(() => {
      'worklet';
      finishedErasures.set(finishedErasures.get().slice(1));
    });
  };

  return {
    drag: {
      start: ({ pageIndex, point, unitsPerPoint }) => {
        'worklet';
        const sequence = dragCount.get() + 1;
        dragCount.set(sequence);
        const radius = ERASER_RADIUS * unitsPerPoint;
        activeErasure.set({ pageIndex, radius, path: [point], sequence });
      },
      move: (samples, isConfirmed) => {
        'worklet';
        const erasure = activeErasure.get();
        if (!erasure) return;
        const path = [...erasure.path, ...samples];
        activeErasure.set({ ...erasure, path });
        if (isConfirmed) {
          scheduleOnRN(eraseWholeStrokes, { ...erasure, path: path.slice(-samples.length - 1) });
        }
      },
      end: () => {
        'worklet';
        const erasure = activeErasure.get();
        if (!erasure) return;
        activeErasure.set(null);
        finishedErasures.set([...finishedErasures.get(), erasure]);
        scheduleOnRN(finishErasure, erasure);
      },
      cancel: () => {
        'worklet';
        activeErasure.set(null);
      },
    },
    liveLayer: {
      dependencies: [activeErasure, finishedErasures],
      draw: (canvas, pageIndex, { baseInk }) => {
        'worklet';
        const active = activeErasure.get();
        for (const erasure of [...finishedErasures.get(), active]) {
          if (erasure?.pageIndex === pageIndex) drawErasedArea(canvas, erasure, baseInk);
        }
        if (active?.pageIndex === pageIndex) drawCursor(canvas, active);
      },
    },
  };
}

export const eraserTool: ToolDefinition = {
  icon: 'tool-eraser',
  label: defineMessage({ id: 'reader.tools.eraser', defaultMessage: 'Eraser' }),
  Options: EraserOptions,
  createHandler: createEraserHandler,
};
