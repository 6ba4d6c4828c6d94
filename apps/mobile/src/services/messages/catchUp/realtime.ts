import { API_VERSION } from '@deskleaf/api-client';
import { z } from 'zod';

import type { AccountContext } from '@/services/common/accountContext';
import { getBackoffDelayMs } from '@/services/common/backoff';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';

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

/** Calls `callback` at once, then at most once per interval until `signal` aborts. */
function createThrottle(callback: () => void, intervalMs: number, signal: AbortSignal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function runIfRequested(): void {
    timer = undefined;
    if (!isRequested) return;
    isRequested = false;
    timer = setTimeout(runIfRequested, intervalMs);
    callback();
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return () => {
    isRequested = true;
    if (timer === undefined) runIfRequested();
  };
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
  // Times out the current socket or, while there is none, delays the next one.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;
  const listeners = new Map<() => void, AccountEvent>();

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function catchUpFully(): void {
    void sync.catchUp({ includeClasses: true });
  }

  function recoverMissedEvents(): void {
    catchUpFully();
    for (const listener of listeners.keys()) listener();
  }

  function closeSocket(): void {
    clearTimeout(timer);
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
    failureCount += 1;
    setTimer(connectSocket, getBackoffDelayMs(failureCount));
    // On a network that blocks WebSockets, the failed attempts become polling.
    if (failureCount > 1 && connectivity.getState().isOnline) recoverMissedEvents();
  }

  function handleFrame(frame: unknown): void {
    // Reset here and not on open, so a proxy that accepts and then drops sockets gets the backoff.
    failureCount = 0;
    setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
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
      setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      recoverMissedEvents();
    };
    socket.onmessage = (event) => handleFrame(event.data);
    socket.onclose = (event) => handleClose(event.code);
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  // A socket that lived through a suspension or a network change can be dead and still look open.
  function restartSocket(): void {
    if (isStopped) return;
    failureCount = 0;
    connectSocket();
    catchUpFully();
  }

  subscribeToReconnect(
    connectivity,
    signal,
    createThrottle(restartSocket, MIN_RESTART_INTERVAL_MS, signal),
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
