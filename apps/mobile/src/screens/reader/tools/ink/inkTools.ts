import { defineMessage } from '@formatjs/intl';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { drawLiveStroke, type LiveStroke } from '@/screens/reader/ink/strokeDrawing';
import { encodeSamples } from '@/screens/reader/ink/strokeGeometry';
import type { ToolDefinition, ToolHandler } from '@/screens/reader/tools/toolDefinition';
import type { InkTool } from '@/stores/reader/readerToolStore';

import { HighlighterOptions, PenOptions } from './InkOptionsPanel';
import {
  extendStroke,
  finishStroke,
  setStylusPressure,
  startStroke,
  type ActiveStroke,
  type StrokeContext,
} from './strokeActions';

function createStrokeContext(editor: AnnotationEditor): StrokeContext {
  const finishedStrokes = makeMutable<LiveStroke[]>([]);
  return {
    activeStroke: makeMutable<ActiveStroke | null>(null),
    finishedStrokes,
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

function createInkHandler(kind: InkTool, editor: AnnotationEditor): ToolHandler {
  const context = createStrokeContext(editor);
  const { activeStroke, finishedStrokes } = context;
  return {
    drag: {
      start: ({ pageIndex, point, isStylus, inks }) => {
        'worklet';
        startStroke(context, { pageIndex, style: { kind, ...inks[kind] }, isStylus }, point);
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
        for (const stroke of [...finishedStrokes.get(), activeStroke.get()]) {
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
  createHandler: ({ editor }) => createInkHandler('pen', editor),
};

export const highlighterTool: ToolDefinition = {
  icon: 'tool-highlighter',
  label: defineMessage({ id: 'reader.tools.highlighter', defaultMessage: 'Highlighter' }),
  Options: HighlighterOptions,
  createHandler: ({ editor }) => createInkHandler('highlighter', editor),
};
