import { LIMITS } from '@deskleaf/api-client';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { appendNotebookPage } from '@/database/readerRepository';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/useGuardedMutation';
import { useLayout } from '@/hooks/useLayout';
import { UserError } from '@/utils/userError';

interface AddPageButtonProps {
  notebookId: string;
  onAdd: (pageIndex: number) => Promise<void>;
}

export function AddPageButton({ notebookId, onAdd }: AddPageButtonProps) {
  const { database } = useAccount();
  const { isCompact } = useLayout();
  const addPage = useAction(
    async () => {
      const pageIndex = await appendNotebookPage(database, notebookId);
      if (pageIndex === null) {
        throw new UserError(
          `A notebook holds up to ${LIMITS.notebookMaxPages} pages. Start a new one in My Library.`,
        );
      }
      await onAdd(pageIndex);
    },
    { cooldownMs: DOUBLE_TAP_MS },
  );
  const Control = isCompact ? IconButton : Button;
  return <Control icon="add" label="Add page" variant="tinted" onPress={() => addPage.mutate()} />;
}
