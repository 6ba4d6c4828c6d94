import { API_VERSION } from '@deskleaf/api-client';
import { throttle } from 'es-toolkit';
import { z } from 'zod';

import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';
import { RetryTimer } from '@/services/common/retryTimer';

import type { ClassroomSync } from './classroomSync';

const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s.
const HEARTBEAT_TIMEOUT_MS = 60_000;
// When one route fails and another answers, each restart would cause the next reconnect.
const MIN_RESTART_INTERVAL_MS = 5000;
const SESSION_ENDED_CLOSE_CODE = 4401;
const CLASS_EVENTS = new Set(['class.updated', 'group.updated']);
const ACCOUNT_EVENTS = ['library.updated', 'profile.updated'] as const;

type AccountEvent = (typeof ACCOUNT_EVENTS)[number];

export interface Realtime {
  /** Calls `listener` on the event, and whenever one can have been missed. Returns its removal. */
  subscribe(eventName: AccountEvent, listener: () => void): () => void;
}

const frameSchema = z.object({ event: z.string() });

function parseEventName(frame: unknown): string | null {
  try {
    return frameSchema.parse(JSON.parse(String(frame))).event;
  } catch {
    return null;
  }
}

function getSocketUrl({ serverUrl, token }: AccountContext['session']): string {
  return `${serverUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}&apiVersion=${API_VERSION}`;
}

/** Holds a WebSocket open until sign-out, and runs the catch-up on each connection and event. */
export function startRealtime(
  context: AccountContext,
  sync: Pick<ClassroomSync, 'catchUp'>,
): Realtime {
  const { session, connectivity, signal } = context;
  let socket: WebSocket | null = null;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  const retryTimer = new RetryTimer(signal);
  let isStopped = false;
  const listeners = new Map<() => void, AccountEvent>();

  function setSocketTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(scheduleReconnect, timeoutMs);
  }

  function catchUpFully(): void {
    void sync.catchUp({ includeClasses: true });
  }

  function recoverMissedEvents(): void {
    catchUpFully();
    for (const listener of listeners.keys()) listener();
  }

  function closeSocket(): void {
    clearTimeout(timeoutTimer);
    retryTimer.cancel();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function stopSocket(): void {
    isStopped = true;
    closeSocket();
  }

  function scheduleReconnect(): void {
    closeSocket();
    retryTimer.schedule(connectSocket);
    // On a network that blocks WebSockets, the failed attempts become polling.
    if (retryTimer.failureCount > 1 && connectivity.getState().isOnline) recoverMissedEvents();
  }

  function handleFrame(frame: unknown): void {
    // Reset here and not on open, so a proxy that accepts and then drops sockets gets the backoff.
    retryTimer.reset();
    setSocketTimeout(HEARTBEAT_TIMEOUT_MS);
    const eventName = parseEventName(frame);
    if (eventName === null || eventName === 'heartbeat') return;
    if (ACCOUNT_EVENTS.some((name) => name === eventName)) {
      for (const [listener, name] of listeners) if (name === eventName) listener();
    } else {
      void sync.catchUp({ includeClasses: CLASS_EVENTS.has(eventName) });
    }
  }

  function handleClose(code: number | undefined): void {
    if (code !== SESSION_ENDED_CLOSE_CODE) return scheduleReconnect();
    stopSocket();
    // The API answers this request with 401, which ends the session in the app.
    catchUpFully();
  }

  function connectSocket(): void {
    closeSocket();
    socket = new WebSocket(getSocketUrl(session));
    socket.onopen = () => {
      setSocketTimeout(HEARTBEAT_TIMEOUT_MS);
      recoverMissedEvents();
    };
    socket.onmessage = (event) => handleFrame(event.data);
    socket.onclose = (event) => handleClose(event.code);
    setSocketTimeout(CONNECT_TIMEOUT_MS);
  }

  // A socket that lived through a suspension or a network change can be dead and still look open.
  function restartSocket(): void {
    if (isStopped) return;
    retryTimer.reset();
    connectSocket();
    catchUpFully();
  }

  subscribeToReconnect(
    connectivity,
    signal,
    throttle(restartSocket, MIN_RESTART_INTERVAL_MS, { signal }),
  );
  subscribeToForeground(signal, restartSocket);
  signal.addEventListener('abort', stopSocket);
  restartSocket();
  return {
    subscribe(eventName, listener) {
      listeners.set(listener, eventName);
      return () => void listeners.delete(listener);
    },
  };
}
