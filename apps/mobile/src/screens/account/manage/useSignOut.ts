import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import {
  countUnsentWork,
  describeUnsentWork,
  type UnsentWork,
} from '@/services/account/unsentWork';
import { signOut, signOutAndRemoveData } from '@/stores/account/sessionStore';
import { confirmAction } from '@/stores/common/overlayStore';

function getSignOutPrompt({ hasUnsavedWriting, pending, rejected }: UnsentWork) {
  if (hasUnsavedWriting) {
    return {
      title: 'Sign out and lose your latest writing?',
      message: 'It could not be saved. To keep it, free some space on this device first.',
      isDestructive: true,
    };
  }
  const pendingText = describeUnsentWork(pending);
  const rejectedText = describeUnsentWork(rejected);
  const sentences = [
    pendingText && `Not sent yet: ${pendingText}. That is sent when you next sign in here.`,
    rejectedText && `Could not be sent: ${rejectedText}. Signing in again does not fix that.`,
    'Your work stays on this device, hidden from others, until you sign in again.',
  ];
  return {
    title: pendingText || rejectedText ? 'Sign out with unsent work?' : 'Sign out?',
    message: sentences.filter(Boolean).join(' '),
  };
}

export function useSignOut(): () => void {
  const account = useAccount();
  const { mutate } = useAction(async () => {
    const prompt = getSignOutPrompt(await countUnsentWork(account));
    const isConfirmed = await confirmAction({ ...prompt, confirmLabel: 'Sign out' });
    if (isConfirmed) await signOut(account.adapters, account.session);
  });
  return () => mutate();
}

export function useRemoveDeviceData(): () => void {
  const account = useAccount();
  const { mutate } = useAction(async () => {
    const unsentText = describeUnsentWork(await countUnsentWork(account));
    const isConfirmed = await confirmAction({
      title: 'Remove your data from this device?',
      message: unsentText
        ? `Not backed up: ${unsentText}. You will lose that for good. The rest comes back when you sign in again.`
        : 'You will be signed out. Everything is backed up, and comes back when you sign in again.',
      confirmLabel: unsentText ? 'Remove anyway' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await signOutAndRemoveData(account, 'dataRemoved');
  });
  return () => mutate();
}
