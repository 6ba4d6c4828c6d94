import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { getIntl } from '@/i18n/intl';
import {
  countUnsentWork,
  describeUnsentWork,
  type UnsentWork,
} from '@/services/account/unsentWork';
import { signOut, signOutAndRemoveData } from '@/stores/account/sessionStore';
import { confirmAction } from '@/stores/common/overlayStore';

function getSignOutPrompt({ hasUnsavedAnnotations, pending, rejected }: UnsentWork) {
  const { formatMessage } = getIntl();
  if (hasUnsavedAnnotations) {
    return {
      title: formatMessage({
        id: 'account.signOut.unsavedTitle',
        defaultMessage: 'Sign out and lose your latest writing?',
      }),
      message: formatMessage({
        id: 'account.signOut.unsavedMessage',
        defaultMessage: 'It could not be saved. To keep it, free some space on this device first.',
      }),
      isDestructive: true,
    };
  }
  const pendingText = describeUnsentWork(pending);
  const rejectedText = describeUnsentWork(rejected);
  const sentences = [
    pendingText &&
      formatMessage(
        {
          id: 'account.signOut.pending',
          defaultMessage: 'Not sent yet: {items}. That is sent when you next sign in here.',
        },
        { items: pendingText },
      ),
    rejectedText &&
      formatMessage(
        {
          id: 'account.signOut.rejected',
          defaultMessage: 'Could not be sent: {items}. Signing in again does not fix that.',
        },
        { items: rejectedText },
      ),
    formatMessage({
      id: 'account.signOut.message',
      defaultMessage:
        'Your work stays on this device, hidden from others, until you sign in again.',
    }),
  ];
  return {
    title:
      pendingText || rejectedText
        ? formatMessage({
            id: 'account.signOut.unsentTitle',
            defaultMessage: 'Sign out with unsent work?',
          })
        : formatMessage({ id: 'account.signOut.title', defaultMessage: 'Sign out?' }),
    message: sentences.filter(Boolean).join(' '),
  };
}

export function useSignOut(): () => void {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { mutate } = useAction(async () => {
    const prompt = getSignOutPrompt(await countUnsentWork(account));
    const isConfirmed = await confirmAction({
      ...prompt,
      confirmLabel: formatMessage({ id: 'account.signOut.action', defaultMessage: 'Sign out' }),
    });
    if (isConfirmed) await signOut(account.adapters, account.session);
  });
  return () => mutate();
}

export function useRemoveDeviceData(): () => void {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { mutate } = useAction(async () => {
    const unsentText = describeUnsentWork(await countUnsentWork(account));
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'account.removeData.title',
        defaultMessage: 'Remove your data from this device?',
      }),
      message: unsentText
        ? formatMessage(
            {
              id: 'account.removeData.unsentMessage',
              defaultMessage:
                'Not backed up: {items}. You will lose that for good. The rest comes back when you sign in again.',
            },
            { items: unsentText },
          )
        : formatMessage({
            id: 'account.removeData.message',
            defaultMessage:
              'You will be signed out. Everything is backed up, and comes back when you sign in again.',
          }),
      confirmLabel: unsentText
        ? formatMessage({ id: 'account.removeData.anyway', defaultMessage: 'Remove anyway' })
        : formatMessage({ id: 'common.remove', defaultMessage: 'Remove' }),
      isDestructive: true,
    });
    if (isConfirmed) await signOutAndRemoveData(account, 'dataRemoved');
  });
  return () => mutate();
}
