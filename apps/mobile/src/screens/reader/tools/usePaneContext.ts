import { useLayoutEffect, useMemo, useRef } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { createClipSelectionStore } from '@/screens/reader/clips/clipSelection';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import { createRulerState } from '@/screens/reader/ruler/rulerState';
import { createTextBoxSession } from '@/screens/reader/textBoxes/textBoxSession';

import type { PaneContext } from './toolDefinition';

/** The result keeps its identity, because tool handlers are created from it once. */
export function usePaneContext(editor: AnnotationEditor, current: ReaderSlotContext): PaneContext {
  const { toolSettings } = useAccount();
  const { itemType, itemId } = current;
  const currentRef = useRef(current);
  useLayoutEffect(() => {
    currentRef.current = current;
  });
  return useMemo(
    () => ({
      editor,
      itemType,
      itemId,
      ruler: createRulerState(),
      clipSelection: createClipSelectionStore(),
      toolSettings,
      textBoxes: createTextBoxSession(editor),
      getDocument: () => currentRef.current.document,
      getPageIndex: () => currentRef.current.pageIndex,
    }),
    [editor, itemType, itemId, toolSettings],
  );
}
