import { useCallback } from 'react';

import { insertNotebookPage } from '@/database/library/notebookPageRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { createNotebookFullError } from '@/services/library/notebookFullError';
import { showToast } from '@/stores/common/overlayStore';
import { createId } from '@/utils/common/createId';

/** `addPage` appends a page to the notebook, and `offerPage` asks whether to. */
export function useAddPage(notebookId: string, onAdd: (pageIndex: number) => Promise<void>) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const { mutate } = useAction(
    async () => {
      const page = await database.runTransaction((transaction) =>
        insertNotebookPage(transaction, notebookId, { pageId: createId() }),
      );
      if (!page) throw createNotebookFullError();
      await onAdd(page.pageIndex);
    },
    { cooldownMs: DOUBLE_TAP_MS },
  );
  const addPage = useCallback(() => mutate(), [mutate]);
  const offerPage = useCallback(
    () =>
      showToast({
        message: formatMessage({
          id: 'reader.addPage.offer',
          defaultMessage: 'This is the last page.',
        }),
        action: {
          label: formatMessage({ id: 'reader.addPage.accept', defaultMessage: 'New page' }),
          onPress: addPage,
        },
      }),
    [addPage, formatMessage],
  );
  return { addPage, offerPage };
}
