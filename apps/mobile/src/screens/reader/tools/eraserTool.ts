import { defineMessage } from '@formatjs/intl';
import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/screens/reader/viewport/geometry';

import type { ToolContext, ToolDefinition, ToolHandler } from './toolDefinition';

/** In points on screen, so zooming in makes the eraser finer. */
const ERASER_RADIUS = 10;
const CURSOR_COLOR = '#5F677544';

interface Erasure {
  pageIndex: number;
  radius: number;
  /** The positions that the editor has not received, after the last one that it has. */
  path: Point[];
  /** Identifies the drag, whose changes are undone together. */
  sequence: number;
}

function drawCursor(canvas: SkCanvas, { path, radius }: Erasure): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(CURSOR_COLOR));
  for (const { x, y } of path.slice(-1)) canvas.drawCircle(x, y, radius, paint);
  paint.dispose();
}

function createEraserHandler({ editor }: ToolContext): ToolHandler {
  const activeErasure = makeMutable<Erasure | null>(null);
  const dragCount = makeMutable(0);

  const eraseStrokes = ({ pageIndex, path, radius, sequence }: Erasure) =>
    editor.eraseStrokes(pageIndex, path, radius, `erase-${sequence}`);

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
        if (isConfirmed) scheduleOnRN(eraseStrokes, { ...erasure, path });
        activeErasure.set({ ...erasure, path: isConfirmed ? path.slice(-1) : path });
      },
      end: () => {
        'worklet';
        const erasure = activeErasure.get();
        if (erasure) scheduleOnRN(eraseStrokes, erasure);
        activeErasure.set(null);
      },
      cancel: () => {
        'worklet';
        activeErasure.set(null);
      },
    },
    liveLayer: {
      dependencies: [activeErasure],
      draw: (canvas, pageIndex) => {
        'worklet';
        const erasure = activeErasure.get();
        if (erasure?.pageIndex === pageIndex) drawCursor(canvas, erasure);
      },
    },
  };
}

export const eraserTool: ToolDefinition = {
  icon: 'tool-eraser',
  label: defineMessage({ id: 'reader.tools.eraser', defaultMessage: 'Eraser' }),
  createHandler: createEraserHandler,
};
