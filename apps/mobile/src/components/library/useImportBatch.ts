import { useRef, useState } from 'react';

import type { FileItem } from '@/database/library/fileItemRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { ImportKind, PickedFile } from '@/platform/filePicker';
import { importFile } from '@/services/library/imports/importFile';
import { getUsedBytes } from '@/services/library/imports/importLimits';
import { showToast } from '@/stores/common/overlayStore';

export type FileStatus =
  | { phase: 'waiting' | 'copying' | 'imported' }
  | { phase: 'compressing'; fraction: number }
  | { phase: 'rejected'; error: unknown };

export interface ImportBatch {
  kind: ImportKind;
  files: { file: PickedFile; status: FileStatus }[];
  /** Set when the picker itself failed. */
  error?: unknown;
}

/** Picks files and imports them one at a time. `batch` stays set while a rejection is to be read. */
export function useImportBatch(
  onImported: (collectionId: string | null, items: FileItem[]) => void,
) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [batch, setBatch] = useState<ImportBatch | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  async function importFiles(
    kind: ImportKind,
    files: PickedFile[],
    collectionId: string | null,
    signal: AbortSignal,
  ): Promise<FileItem[]> {
    let entries: ImportBatch['files'] = files.map((file) => ({
      file,
      status: { phase: 'waiting' },
    }));
    function setStatus(file: PickedFile, status: FileStatus) {
      entries = entries.map((entry) => (entry.file === file ? { file, status } : entry));
      if (!signal.aborted) setBatch({ kind, files: entries });
    }

    setBatch({ kind, files: entries });
    const items: FileItem[] = [];
    let usedBytes = await getUsedBytes(account);
    for (const file of files) {
      setStatus(file, { phase: 'copying' });
      const onCompressionProgress = (fraction: number) =>
        setStatus(file, { phase: 'compressing', fraction });
      try {
        const request = { kind, file, collectionId, usedBytes, signal, onCompressionProgress };
        const item = await importFile(account, request);
        if (item.type === 'handout') usedBytes += item.sizeBytes;
        items.push(item);
        setStatus(file, { phase: 'imported' });
      } catch (error) {
        setStatus(file, { phase: 'rejected', error });
      }
    }
    return items;
  }

  async function startImport(kind: ImportKind, collectionId: string | null = null) {
    if (abortControllerRef.current) return;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    const signal = AbortSignal.any([abortController.signal, account.signal]);
    try {
      const files = await account.adapters.filePicker.pickFiles(kind);
      if (files.length === 0) return;
      const items = await importFiles(kind, files, collectionId, signal);
      // After a cancellation the user can change the state that `onImported` has captured.
      if (signal.aborted) return;
      if (items.length > 0) onImported(collectionId, items);
      if (items.length < files.length) return;
      setBatch(null);
      showToast({
        message: formatMessage(
          {
            id: 'library.import.toast',
            defaultMessage: 'Imported {count, plural, one {# file} other {# files}}',
          },
          { count: items.length },
        ),
      });
    } catch (error) {
      if (!signal.aborted) setBatch({ kind, files: [], error });
    } finally {
      if (abortControllerRef.current === abortController) abortControllerRef.current = null;
    }
  }

  /** Cancels the files that are not imported yet. */
  function closeBatch() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setBatch(null);
  }

  return { batch, startImport, closeBatch };
}
