import { defineMessage } from '@formatjs/intl';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { useIntl } from '@/hooks/common/useIntl';
import { clearSignOutReason, useSessionStore } from '@/stores/account/sessionStore';

const OUTCOME_DURATION_MS = 30_000;
// Long enough to fetch a password from another app.
const EXPIRY_DURATION_MS = 300_000;

const NOTICES = {
  expired: {
    tone: 'primary',
    icon: 'key-outline',
    message: defineMessage({
      id: 'account.notice.expired',
      defaultMessage: 'You were signed out. Enter your password to carry on: your work is safe.',
    }),
  },
  dataRemoved: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    message: defineMessage({
      id: 'account.notice.dataRemoved',
      defaultMessage: 'Your data was removed from this device.',
    }),
  },
  accountDeleted: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    message: defineMessage({
      id: 'account.notice.accountDeleted',
      defaultMessage: 'Your account was deleted.',
    }),
  },
  removalFailed: {
    tone: 'error',
    icon: 'alert-circle-outline',
    message: defineMessage({
      id: 'account.notice.removalFailed',
      defaultMessage:
        'Some of your data is still on this device. Close and reopen Deskleaf to remove it.',
    }),
  },
} as const;

/** Explains why the last session ended, unless its user simply signed out. It then disappears. */
export function SignOutNotice() {
  const { formatMessage } = useIntl();
  const reason = useSessionStore((state) =>
    state.expiredEmail ? 'expired' : state.removalOutcome,
  );
  useEffect(() => {
    if (!reason) return;
    const isExpired = reason === 'expired';
    const timer = setTimeout(
      clearSignOutReason,
      isExpired ? EXPIRY_DURATION_MS : OUTCOME_DURATION_MS,
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && !isExpired) clearSignOutReason();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [reason]);
  return reason && <Banner {...NOTICES[reason]} message={formatMessage(NOTICES[reason].message)} />;
}
