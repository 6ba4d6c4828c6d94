import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';

import { storedAttachments } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';

/** The removal of an attachment rewrites its clips without the editor, which must read them again. */
export function useClipRefresh(editor: AnnotationEditor): void {
  const { database } = useAccount();
  useEffect(
    () =>
      database.subscribe((tableNames) => {
        if (!tableNames.has(getTableName(storedAttachments))) return;
        for (const [pageIndex, { own }] of editor.store.getState().pages) {
          if (own.some(({ content }) => content.kind === 'clip')) void editor.loadPage(pageIndex);
        }
      }),
    [database, editor],
  );
}
