import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import {
  countUnsentWork,
  describeUnsentWork,
  type UnsentWork,
} from '../../../services/accountData/unsentWork';
import { confirmAction } from '../../../stores/overlayStore';
import { signOut, signOutAndRemoveData } from '../../../stores/sessionStore';

function getSignOutPrompt({ hasUnsavedWriting, messageCount, changeCount }: UnsentWork) {
  if (hasUnsavedWriting) {
    return {
      title: 'Sign out and lose your latest writing?',
      message: 'It could not be saved. To keep it, free some space on this device first.',
      isDestructive: true,
    };
  }
  const unsentText = describeUnsentWork({ messageCount, changeCount });
  return {
    title: unsentText ? 'Sign out with unsent work?' : 'Sign out?',
    message: unsentText
      ? `Not sent yet: ${unsentText}. Your work stays on this device, hidden from others, and is sent when you next sign in here.`
      : 'Your work stays on this device, hidden from others, until you sign in again.',
  };
}

export function useSignOut(): () => void {
  const account = useAccount();
  const { mutate } = useAction(async () => {
    const prompt = getSignOutPrompt(await countUnsentWork(account));
    const isConfirmed = await confirmAction({ ...prompt, confirmLabel: 'Sign out' });
    if (isConfirmed) await signOut(account.adapters.secureStore, account.session);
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
