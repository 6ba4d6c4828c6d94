import { getIntl } from '@/i18n/intl';
import type { Account } from '@/services/account/account';
import { showToast } from '@/stores/common/overlayStore';

/** Confirms a queued send that the current screen does not show. */
export function showQueuedToast({ connectivity }: Account, onlineMessage: string): void {
  const { isOnline } = connectivity.getState();
  showToast({
    message: isOnline
      ? onlineMessage
      : getIntl().formatMessage({
          id: 'messages.sending.savedOffline',
          defaultMessage: 'Saved to send when you are online',
        }),
  });
}

export function showSendingToast(account: Account, recipientName: string): void {
  showQueuedToast(
    account,
    getIntl().formatMessage(
      { id: 'messages.sending.toRecipient', defaultMessage: 'Sending to {recipientName}' },
      { recipientName },
    ),
  );
}
