import { NetworkError, ServerUnavailableError, type ApiClient } from '@deskleaf/api-client';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { RetryTimer } from './retryTimer';
import { isServerHealthy } from './serverAddress';

interface ConnectivityState {
  /** The API answered the latest request, whatever the device reports. */
  isOnline: boolean;
  /** `isOnline` is false because of the server, not because of the device's network. */
  isServerUnavailable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

const MAX_PROBE_DELAY_MS = 10_000;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isOnline: true, isServerUnavailable: false }));
}

/** Throws the error of the latest request if it got no answer, without waiting for a timeout. */
export function assertOnline(connectivity: ConnectivityStore): void {
  const { isOnline, isServerUnavailable } = connectivity.getState();
  if (isOnline) return;
  throw isServerUnavailable
    ? new ServerUnavailableError('A gateway answered the latest request in place of the API')
    : new NetworkError('The latest request did not reach the API');
}

/** Calls `listener` each time the API becomes reachable again, until `signal` aborts. */
export function subscribeToReconnect(
  connectivity: ConnectivityStore,
  signal: AbortSignal,
  listener: () => void,
): void {
  const unsubscribe = connectivity.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
  signal.addEventListener('abort', unsubscribe);
}

/** Calls `listener` each time the app returns to the foreground, until `signal` aborts. */
export function subscribeToForeground(signal: AbortSignal, listener: () => void): void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  signal.addEventListener('abort', () => subscription.remove());
}

/**
 * Probes `/health` when the network changes, in the foreground, and repeatedly while offline.
 * `api` writes each outcome to `connectivity`.
 */
export function monitorConnectivity(
  connectivity: ConnectivityStore,
  api: ApiClient,
  signal: AbortSignal,
): void {
  const retryTimer = new RetryTimer(signal, MAX_PROBE_DELAY_MS);

  function probeServer(): void {
    void isServerHealthy(api).then(scheduleProbe);
  }

  function scheduleProbe(): void {
    if (connectivity.getState().isOnline) retryTimer.reset();
    else retryTimer.schedule(probeServer);
  }

  // NetInfo's own probe calls a public host that school networks may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(probeServer);
  const unsubscribeFromStore = connectivity.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) scheduleProbe();
  });
  subscribeToForeground(signal, probeServer);
  signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    unsubscribeFromStore();
  });
}
