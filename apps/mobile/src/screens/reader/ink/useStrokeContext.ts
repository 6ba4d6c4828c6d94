import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';

import type { LiveStroke } from './inkFrame';
import type { ActiveStroke, StrokeContext } from './strokeActions';
import { encodeSamples, type StrokeStyle } from './strokeGeometry';

/** Connects the strokes on the UI thread to the editor. */
export function useStrokeContext(editor: AnnotationEditor): StrokeContext {
  const activeStroke = useSharedValue<ActiveStroke | null>(null);
  const finishedStrokes = useSharedValue<LiveStroke<StrokeStyle>[]>([]);
  const strokeCount = useSharedValue(0);

  return useMemo(
    () => ({
      activeStroke,
      finishedStrokes,
      strokeCount,
      onFinishStroke: ({ pageIndex, style, samples }) => {
        editor.addStroke(pageIndex, { ...style, points: encodeSamples(samples) });
        // `addStroke` scheduled the page's new picture, and both jobs run in one UI thread batch.
        scheduleOnUI(() => {
          'worklet';
          finishedStrokes.set(finishedStrokes.get().slice(1));
        });
      },
      onErase: ({ pageIndex, style, samples }, sequence) =>
        editor.eraseStrokes(pageIndex, samples, style.width / 2, `erase-${sequence}`),
    }),
    [editor, activeStroke, finishedStrokes, strokeCount],
  );
}
