import { defineMessage } from '@formatjs/intl';
import { PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ClipOptions } from '@/screens/reader/clips/ClipOptions';
import type { ClipSelection } from '@/screens/reader/clips/clipSelection';
import { getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import type { Point } from '@/screens/reader/viewport/geometry';
import { palettes } from '@/theme';

import type { ToolContext, ToolDefinition, ToolHandler } from './toolDefinition';

const FRAME_COLOR = palettes.light.primary;
const FRAME_WIDTH_POINTS = 2;
const FILL_OPACITY = 0.12;

interface RegionDrag extends ClipSelection {
  startPoint: Point;
  unitsPerPoint: number;
}

function drawRegion(canvas: SkCanvas, { region, unitsPerPoint }: RegionDrag): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(FRAME_COLOR));
  paint.setAlphaf(FILL_OPACITY);
  canvas.drawRect(region, paint);
  paint.setAlphaf(1);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(FRAME_WIDTH_POINTS * unitsPerPoint);
  canvas.drawRect(region, paint);
  paint.dispose();
}

function createClipHandler({ clipSelection }: ToolContext): ToolHandler {
  const activeDrag = makeMutable<RegionDrag | null>(null);
  const selectRegion = (selection: ClipSelection) => clipSelection.setState({ selection });
  // The frame stays on the page while the user chooses a notebook.
  clipSelection.subscribe(({ selection }) => {
    if (!selection) activeDrag.set(null);
  });

  return {
    drag: {
      start: ({ pageIndex, point, unitsPerPoint }) => {
        'worklet';
        const region = getSampleBounds([point], 0);
        activeDrag.set({ pageIndex, region, startPoint: point, unitsPerPoint });
      },
      move: (samples) => {
        'worklet';
        const drag = activeDrag.get();
        if (!drag) return;
        const region = getSampleBounds([drag.startPoint, ...samples.slice(-1)], 0);
        activeDrag.set({ ...drag, region });
      },
      end: () => {
        'worklet';
        const drag = activeDrag.get();
        if (drag) scheduleOnRN(selectRegion, { pageIndex: drag.pageIndex, region: drag.region });
      },
      cancel: () => {
        'worklet';
        activeDrag.set(null);
      },
    },
    liveLayer: {
      dependencies: [activeDrag],
      draw: (canvas, pageIndex) => {
        'worklet';
        const drag = activeDrag.get();
        if (drag?.pageIndex === pageIndex) drawRegion(canvas, drag);
      },
    },
  };
}

export const clipTool: ToolDefinition = {
  icon: 'tool-clip',
  label: defineMessage({ id: 'reader.tools.clip', defaultMessage: 'Clip an exercise' }),
  hint: defineMessage({
    id: 'reader.tools.clipHint',
    defaultMessage: 'Drag a box around the exercise.',
  }),
  Options: ClipOptions,
  isAvailable: ({ source }) => source.kind !== 'paper',
  createHandler: createClipHandler,
};
