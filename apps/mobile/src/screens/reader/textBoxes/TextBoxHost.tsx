import { createContext, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import type { Size } from '@/screens/reader/viewport/geometry';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, spacing } from '@/theme';

import { getRevealOffset, type VerticalSpan } from './getRevealOffset';
import type { TextBoxDraft } from './textBoxSession';
import { FORMAT_BAR_HEIGHT, TextFormatBar } from './TextFormatBar';

/** The page controls float over this much of the viewport's bottom. */
const PAGE_CONTROLS_CLEARANCE = MIN_TOUCH_SIZE + spacing.md;

export const TextBoxInputRefContext = createContext<RefObject<View | null> | null>(null);

interface TextBoxHostProps {
  pane: PaneContext;
  /** A change of either one ends the typing. */
  pageIndex: number;
  tool: string;
  /** The size that the pages are laid out for. */
  viewport: Size | null;
  children: ReactNode;
}

function measureSpan({ current: view }: RefObject<View | null>): Promise<VerticalSpan | null> {
  return new Promise((resolve) => {
    if (!view) return resolve(null);
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** Returns how far the pages move so that the input is between the format bar and the keyboard. */
function useRevealOffset(draft: TextBoxDraft | null, viewport: Size | null) {
  const hostRef = useRef<View>(null);
  const pagesRef = useRef<View>(null);
  const inputRef = useRef<View>(null);
  const [offset, setOffset] = useState(0);
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const keyboardTop = useWindowDimensions().height - keyboardHeight;
  const [key, boxHeight] = [draft?.key, draft?.content.height];
  useEffect(() => {
    async function updateOffset(): Promise<void> {
      const [host, pages, input] = await Promise.all(
        [hostRef, pagesRef, inputRef].map(measureSpan),
      );
      if (!host || !pages || !input) return setOffset(0);
      const currentOffset = pages.top - host.top;
      const box = { top: input.top - currentOffset, bottom: input.bottom - currentOffset };
      const bottom = Math.min(host.bottom - PAGE_CONTROLS_CLEARANCE, keyboardTop);
      setOffset(getRevealOffset(box, { top: host.top + FORMAT_BAR_HEIGHT, bottom }));
    }
    // After a rotation, the page takes this long to reach its position.
    const timer = setTimeout(() => void updateOffset(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [key, boxHeight, keyboardTop, viewport]);
  return { hostRef, pagesRef, inputRef, offset: draft ? offset : 0 };
}

/** Surrounds a viewport's pages. While a text box is open, it keeps that visible and formats it. */
export function TextBoxHost({ pane, pageIndex, tool, viewport, children }: TextBoxHostProps) {
  const session = pane.textBoxes;
  const draft = useStore(session.store, (state) => state.draft);
  const { hostRef, pagesRef, inputRef, offset } = useRevealOffset(draft, viewport);
  useEffect(() => session.closeDraft, [session, pageIndex, tool]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', session.saveDraft);
    return () => subscription.remove();
  }, [session]);
  return (
    <View ref={hostRef} collapsable={false} style={styles.fill}>
      <View
        ref={pagesRef}
        testID="page-layers"
        collapsable={false}
        style={[styles.fill, { transform: [{ translateY: offset }] }]}
      >
        <TextBoxInputRefContext value={inputRef}>{children}</TextBoxInputRefContext>
      </View>
      {draft && <TextFormatBar key={draft.key} pane={pane} content={draft.content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
