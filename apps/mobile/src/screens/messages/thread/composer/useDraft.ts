import { useStore } from 'zustand';

import type { Draft } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { EMPTY_DRAFT } from '@/services/messages/draftService';
import { showToast } from '@/stores/common/overlayStore';

export function useDraft(threadId: string) {
  const { formatMessage } = useIntl();
  const { drafts } = useAccount();
  const draft = useStore(drafts.store, (state) => state[threadId] ?? EMPTY_DRAFT);
  function updateDraft(changes: Partial<Draft>): void {
    drafts.updateDraft(threadId, changes).catch(() =>
      showToast({
        message: formatMessage({
          id: 'messages.draft.saveError',
          defaultMessage: 'Your draft could not be saved on this device.',
        }),
      }),
    );
  }
  return { draft, updateDraft };
}
