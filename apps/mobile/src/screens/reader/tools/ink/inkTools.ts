import { defineMessage } from '@formatjs/intl';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { drawLiveStroke, type LiveStroke } from '@/screens/reader/ink/strokeDrawing';
import { encodeSamples } from '@/screens/reader/ink/strokeGeometry';
import { findGuide } from '@/screens/reader/ruler/rulerGeometry';
import { createShapeSamples } from '@/screens/reader/shapes/createShapeSamples';
import type {
  ToolContext,
  ToolDefinition,
  ToolHandler,
} from '@/screens/reader/tools/toolDefinition';
import type { InkTool } from '@/services/reader/toolSettings/toolSettings';

import { HighlighterOptions, PenOptions } from './InkOptionsPanel';
import {
  extendStroke,
  finishStroke,
  getVisibleStroke,
  setStylusPressure,
  showShape,
  startStroke,
  type ActiveStroke,
  type StrokeContext,
} from './strokeActions';

function createStrokeContext({ editor, getDocument }: ToolContext): StrokeContext {
  const activeStroke = makeMutable<ActiveStroke | null>(null);
  const finishedStrokes = makeMutable<LiveStroke[]>([]);
  return {
    activeStroke,
    finishedStrokes,
    onHoldStroke: (stroke) => {
      const shapeSamples = createShapeSamples(stroke, stroke.unitsPerPoint, getDocument().source);
      if (shapeSamples) scheduleOnUI(showShape, activeStroke, stroke.holdPoint, shapeSamples);
    },
    onFinishStroke: ({ pageIndex, style, samples }) => {
      editor.addStroke(pageIndex, { ...style, points: encodeSamples(samples) });
      // `addStroke` scheduled the page's new picture, and both jobs run in one UI thread batch.
      scheduleOnUI(() => {
        'worklet';
        finishedStrokes.set(finishedStrokes.get().slice(1));
      });
    },
  };
}

function createInkHandler(kind: InkTool, toolContext: ToolContext): ToolHandler {
  const rulerPose = toolContext.ruler.pose;
  const context = createStrokeContext(toolContext);
  const { activeStroke, finishedStrokes } = context;
  return {
    drag: {
      start: (start) => {
        'worklet';
        const { pageIndex, point, isStylus, unitsPerPoint } = start;
        const style = { kind, ...start.inks[kind] };
        const guide = findGuide(rulerPose.get(), start, style.width);
        startStroke(context, { pageIndex, style, isStylus, unitsPerPoint, guide }, point);
      },
      move: (samples) => {
        'worklet';
        extendStroke(context, samples);
      },
      end: () => {
        'worklet';
        finishStroke(context);
      },
      cancel: () => {
        'worklet';
        activeStroke.set(null);
      },
      setPressure: (pressure) => {
        'worklet';
        setStylusPressure(context, pressure);
      },
    },
    liveLayer: {
      dependencies: [activeStroke, finishedStrokes],
      draw: (canvas, pageIndex) => {
        'worklet';
        const active = activeStroke.get();
        for (const stroke of [...finishedStrokes.get(), active && getVisibleStroke(active)]) {
          if (stroke?.pageIndex === pageIndex) drawLiveStroke(canvas, stroke);
        }
      },
    },
  };
}

export const penTool: ToolDefinition = {
  icon: 'tool-pen',
  label: defineMessage({ id: 'reader.tools.pen', defaultMessage: 'Pen' }),
  Options: PenOptions,
  createHandler: (context) => createInkHandler('pen', context),
};

export const highlighterTool: ToolDefinition = {
  icon: 'tool-highlighter',
  label: defineMessage({ id: 'reader.tools.highlighter', defaultMessage: 'Highlighter' }),
  Options: HighlighterOptions,
  createHandler: (context) => createInkHandler('highlighter', context),
};
