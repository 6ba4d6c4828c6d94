import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { getInkBounds } from '@/screens/reader/ink/inkBounds';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import type { FitMode } from '@/services/reader/toolSettings/pageViews';

import type { Size } from './geometry';
import { layOutSpread } from './spreadLayout';
import { getFirstPageIndex } from './spreads';

const NO_PAGE_INDEX = -1;

interface SpreadContext {
  document: ReaderDocument;
  editor: AnnotationEditor;
  mode: FitMode;
  viewport: Size;
}

function useSourcePage({ document, editor }: SpreadContext, pageIndex: number) {
  const info = usePageInfo(document, pageIndex);
  const inkBounds = useStore(
    editor.store,
    useShallow(({ pages }) => {
      const { base = [], own = [] } = pages.get(pageIndex) ?? {};
      return info && getInkBounds([...base, ...own], info.size);
    }),
  );
  return useMemo(() => info && inkBounds && { info, inkBounds }, [info, inkBounds]);
}

/** Returns the spread's pages at the size at which they fit together with any ink beside them. */
export function useSpreadLayout(context: SpreadContext, spreadIndex: number) {
  const { mode, viewport } = context;
  const firstIndex = getFirstPageIndex(spreadIndex, mode);
  const isPaired = mode === 'twoPages' && spreadIndex > 0;
  const first = useSourcePage(context, firstIndex);
  const second = useSourcePage(context, isPaired ? firstIndex + 1 : NO_PAGE_INDEX);
  return useMemo(
    () =>
      layOutSpread(
        [first, second].filter((page) => page !== null),
        { spreadIndex, mode, viewport },
      ),
    [first, second, spreadIndex, mode, viewport],
  );
}
