import type { Queryable } from '@/database/database';
import {
  deleteNotebookPage,
  duplicateNotebookPage,
  insertNotebookPage,
  moveNotebookPage,
  restoreNotebookPage,
  setNotebookPagePaper,
} from '@/database/library/notebookPageRepository';
import type { Paper } from '@/database/schema/library';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast, useAction } from '@/hooks/common/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { createNotebookFullError } from '@/services/library/notebookFullError';
import { waitForAnnotations } from '@/services/messages/attachments/snapshotAttachments';
import { showToast } from '@/stores/common/overlayStore';
import { createId } from '@/utils/common/createId';
import { UserError } from '@/utils/common/userError';

export type PageActions = ReturnType<typeof usePageActions>;

const GUARD = { cooldownMs: DOUBLE_TAP_MS };

/** The edits of a notebook's pages. Each reports its result, or its failure, in a toast. */
export function usePageActions(notebookId: string) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { database } = account;

  async function addPage(write: (transaction: Queryable) => Promise<{ pageIndex: number } | null>) {
    const page = await database.runTransaction(write);
    if (!page) throw createNotebookFullError();
    showToast({
      message: formatMessage(
        { id: 'reader.pageGrid.added', defaultMessage: 'Page {pageNumber, number} added' },
        { pageNumber: page.pageIndex + 1 },
      ),
    });
  }

  const insert = useAction(
    (pageIndex: number) =>
      addPage((transaction) =>
        insertNotebookPage(transaction, notebookId, { pageId: createId(), pageIndex }),
      ),
    GUARD,
  );

  const duplicate = useAction(async (pageId: string) => {
    await waitForAnnotations(account, notebookId);
    await addPage((transaction) =>
      duplicateNotebookPage(transaction, notebookId, pageId, createId),
    );
  }, GUARD);

  const move = useAction(async ({ pageId, pageIndex }: { pageId: string; pageIndex: number }) => {
    await database.runTransaction((transaction) =>
      moveNotebookPage(transaction, notebookId, pageId, pageIndex),
    );
    showToast({
      message: formatMessage(
        { id: 'reader.pageGrid.moved', defaultMessage: 'It is now page {pageNumber, number}' },
        { pageNumber: pageIndex + 1 },
      ),
    });
  });

  const setPaper = useAction(({ pageId, paper }: { pageId: string; paper: Paper }) =>
    database.runTransaction((transaction) =>
      setNotebookPagePaper(transaction, notebookId, pageId, paper),
    ),
  );

  const remove = useAction(async ({ pageId, pageIndex }: { pageId: string; pageIndex: number }) => {
    const isDeleted = await database.runTransaction((transaction) =>
      deleteNotebookPage(transaction, notebookId, pageId),
    );
    if (!isDeleted) {
      throw new UserError(
        formatMessage({
          id: 'reader.pageGrid.onlyPage',
          defaultMessage: 'A notebook needs at least one page.',
        }),
      );
    }
    showToast({
      message: formatMessage(
        { id: 'reader.pageGrid.deleted', defaultMessage: 'Page {pageNumber, number} deleted' },
        { pageNumber: pageIndex + 1 },
      ),
      action: {
        label: formatMessage({ id: 'common.undo', defaultMessage: 'Undo' }),
        onPress: () =>
          database
            .runTransaction((transaction) => restoreNotebookPage(transaction, notebookId, pageId))
            .catch(showErrorToast),
      },
    });
  }, GUARD);

  return {
    insertPage: insert.mutate,
    duplicatePage: duplicate.mutate,
    movePage: move.mutate,
    setPagePaper: setPaper.mutate,
    deletePage: remove.mutate,
  };
}
