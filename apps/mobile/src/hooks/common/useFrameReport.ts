import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import { useWindowDimensions, type LayoutRectangle, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the props of a view that reports its frame in the root view while its screen is focused. */
export function useFrameReport(
  setFrame: (viewId: string, frame: LayoutRectangle) => void,
  removeFrame: (viewId: string) => void,
) {
  const viewId = useId();
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  // A change of the window or of its insets moves the view, so both have to render it again.
  useWindowDimensions();
  useSafeAreaInsets();

  function reportFrame(): void {
    if (!isFocused) return;
    viewRef.current?.measure((_left, _top, width, height, x, y) => {
      if (viewRef.current && width > 0) setFrame(viewId, { x, y, width, height });
      else removeFrame(viewId);
    });
  }

  // `onLayout` misses the movement of an ancestor, so every render measures too.
  useEffect(reportFrame);
  useEffect(() => () => removeFrame(viewId), [removeFrame, viewId, isFocused]);

  return { ref: viewRef, collapsable: false, onLayout: reportFrame };
}
