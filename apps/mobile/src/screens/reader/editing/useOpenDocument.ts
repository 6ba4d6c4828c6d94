import { getTableName } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { findItem } from '@/database/library/libraryRepository';
import { createPageOrder } from '@/database/library/pageOrder';
import { notebookPages, notebooks } from '@/database/schema/library';
import { syncState } from '@/database/schema/sync';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { coalesceRuns } from '@/services/common/coalesceRuns';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';

import { useAnnotationEditor } from './useAnnotationEditor';
import { useRemoteChanges } from './useRemoteChanges';

const PAGE_TABLE_NAMES = [notebooks, notebookPages].map(getTableName);

/**
 * Returns the document and its editor, which follow every change of a notebook's pages. Once
 * `reloadDocument` has resolved, a page index refers to the order in the database.
 */
export function useOpenDocument(
  itemType: ReaderItemType,
  itemId: string,
  initialDocument: ReaderDocument,
) {
  const account = useAccount();
  const [document, setDocument] = useState(initialDocument);
  const editor = useAnnotationEditor(itemId, initialDocument);
  useRemoteChanges({ itemType, itemId, editor });

  const reloadDocument = useMemo(
    () =>
      coalesceRuns(async () => {
        // `useRemoteChanges` closes a notebook that was purged.
        if (!(await findItem(account.database, 'notebook', itemId))) return;
        const next = await loadReaderDocument(account, 'notebook', itemId);
        editor.setPageOrder(createPageOrder(next.pageIds));
        setDocument((current) => (isEqual(current, next) ? current : next));
      }),
    [account, editor, itemId],
  );

  useEffect(() => {
    if (itemType !== 'notebook') return;
    // A pull can have changed the pages since `initialDocument` was read.
    reloadDocument().catch(showErrorToast);
    let isReloadDeferred = false;
    async function deferReload(): Promise<void> {
      isReloadDeferred = true;
      await editor.pageOrderLock.waitForRelease();
      isReloadDeferred = false;
      await reloadDocument();
    }
    return account.database.subscribe((tableNames) => {
      // A reload for a local write, to any notebook, would apply the deferred order too.
      if (isReloadDeferred) return;
      if (!PAGE_TABLE_NAMES.some((name) => tableNames.has(name))) return;
      // Only a pull writes its cursor together with pages.
      const isPulled = tableNames.has(getTableName(syncState));
      // Only an annotation that restores its page leaves `notebooks` unchanged. A pull deleted that
      // page, so a reload would apply the rest of the pulled order too.
      const isRestored = !tableNames.has(getTableName(notebooks));
      (isPulled || isRestored ? deferReload() : reloadDocument()).catch(showErrorToast);
    });
  }, [account, editor, itemType, reloadDocument]);

  return { document, editor, reloadDocument };
}
