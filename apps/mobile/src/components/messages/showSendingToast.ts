import type { Account } from '@/services/account/account';
import { showToast } from '@/stores/common/overlayStore';

/** Confirms a queued send that the current screen does not show. */
export function showSendingToast({ connectivity }: Account, recipientName: string): void {
  const { isOnline } = connectivity.getState();
  showToast({
    message: isOnline ? `Sending to ${recipientName}` : 'Saved to send when you are online',
  });
}
