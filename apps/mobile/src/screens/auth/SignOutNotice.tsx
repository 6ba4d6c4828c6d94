import { Banner } from '../../components/Banner';
import { useSessionStore } from '../../stores/sessionStore';

const NOTICES = {
  expired: {
    tone: 'primary',
    icon: 'key-outline',
    message: 'You were signed out. Enter your password to carry on: your work is safe.',
  },
  dataRemoved: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    message: 'Your data was removed from this device.',
  },
  accountDeleted: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    message: 'Your account was deleted.',
  },
  removalFailed: {
    tone: 'error',
    icon: 'alert-circle-outline',
    message: 'Some of your data is still on this device. Close and reopen Deskleaf to remove it.',
  },
} as const;

/** Explains why the last session ended, unless its user simply signed out. */
export function SignOutNotice() {
  const reason = useSessionStore((state) =>
    state.expiredEmail ? 'expired' : state.removalOutcome,
  );
  return reason && <Banner {...NOTICES[reason]} />;
}
