import { useEffect, useState } from 'react';

import { createPageOrder } from '@/database/library/pageOrder';
import { markNotebookUpdated } from '@/database/reader/readerRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { getIntl } from '@/i18n/intl';
import type { Account } from '@/services/account/account';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import { showToast } from '@/stores/common/overlayStore';

import { createAnnotationEditor, type AnnotationEditor } from './annotationEditor';
import { EMPTY_HISTORY } from './history';

async function finishEditing(account: Account, editor: AnnotationEditor, itemId: string) {
  const { annotationWriter, database, signal } = account;
  if (editor.store.getState().history === EMPTY_HISTORY) return;
  const isSaved = await annotationWriter.flush();
  if (signal.aborted) return;
  // Once per visit: every write to `notebooks` makes the library's lists read their rows again.
  if (isSaved) return markNotebookUpdated(database, itemId);
  showToast({
    message: getIntl().formatMessage({
      id: 'reader.storage.retrying',
      defaultMessage:
        'Your latest writing is not saved yet. Deskleaf keeps trying while it is open.',
    }),
    action: {
      label: getIntl().formatMessage({ id: 'common.retry', defaultMessage: 'Retry' }),
      onPress: () => finishEditing(account, editor, itemId),
    },
  });
}

/** The editor lasts as long as the component, which must be keyed by `itemId`. */
export function useAnnotationEditor(itemId: string, { baseAnnotations, pageIds }: ReaderDocument) {
  const account = useAccount();
  const [editor] = useState(() =>
    createAnnotationEditor(account, itemId, baseAnnotations, createPageOrder(pageIds)),
  );
  useEffect(
    () => () => void finishEditing(account, editor, itemId).catch(showErrorToast),
    [account, editor, itemId],
  );
  return editor;
}
