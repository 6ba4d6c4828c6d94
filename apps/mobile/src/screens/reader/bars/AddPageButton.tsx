import { LIMITS } from '@deskleaf/api-client';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { appendNotebookPage } from '@/database/reader/readerRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/common/useGuardedMutation';
import { useLayout } from '@/hooks/common/useLayout';
import { UserError } from '@/utils/common/userError';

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
