import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/utils/common/calendarDates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's calendar date. It changes at midnight, and when the app returns on another day. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
