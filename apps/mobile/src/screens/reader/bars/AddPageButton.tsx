import { LIMITS } from '@deskleaf/api-client';

import { IconButton } from '@/components/common/IconButton';
import { insertNotebookPage } from '@/database/library/notebookPageRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { createId } from '@/utils/common/createId';
import { UserError } from '@/utils/common/userError';

interface AddPageButtonProps {
  notebookId: string;
  onAdd: (pageIndex: number) => Promise<void>;
}

export function AddPageButton({ notebookId, onAdd }: AddPageButtonProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const addPage = useAction(
    async () => {
      const page = await database.runTransaction((transaction) =>
        insertNotebookPage(transaction, notebookId, { pageId: createId() }),
      );
      if (!page) {
        throw new UserError(
          formatMessage(
            {
              id: 'reader.addPage.limit',
              defaultMessage:
                'A notebook holds up to {maxPageCount, number} pages. Start a new one in My Library.',
            },
            { maxPageCount: LIMITS.notebookMaxPages },
          ),
        );
      }
      await onAdd(page.pageIndex);
    },
    { cooldownMs: DOUBLE_TAP_MS },
  );
  return (
    <IconButton
      icon="add"
      label={formatMessage({ id: 'reader.addPage.label', defaultMessage: 'Add page' })}
      color="primary"
      onPress={() => addPage.mutate()}
    />
  );
}
