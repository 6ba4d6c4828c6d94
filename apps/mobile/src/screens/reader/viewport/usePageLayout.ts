import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { getInkBounds } from '@/screens/reader/ink/inkBounds';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import { fitPage, type Size } from './geometry';

/** Returns the page at the size at which it fits in `viewport` together with any ink beside it. */
export function usePageLayout(
  document: ReaderDocument,
  editor: AnnotationEditor,
  pageIndex: number,
  viewport: Size,
) {
  const info = usePageInfo(document, pageIndex);
  const inkBounds = useStore(
    editor.store,
    useShallow(({ pages }) => {
      const { base = [], own = [] } = pages.get(pageIndex) ?? {};
      return info && getInkBounds([...base, ...own], info.size);
    }),
  );
  return useMemo(() => {
    if (!info || !inkBounds) return null;
    return { info, page: { pageIndex, inkBounds, ...fitPage(info.size, viewport, inkBounds) } };
  }, [info, inkBounds, pageIndex, viewport]);
}
