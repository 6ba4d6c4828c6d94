import { API_VERSION } from '@deskleaf/api-client';
import { AppState } from 'react-native';

import { FakeWebSocket } from '@test/fakeWebSocket';
import { createTestContext } from '@test/testAccount';

import { startRealtime } from './realtime';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function openSocket() {
  const context = await createTestContext();
  jest.useFakeTimers();
  const catchUp = jest.fn();
  startRealtime(context, { catchUp });
  const socket = FakeWebSocket.getLatest();
  socket.emitOpen();
  catchUp.mockClear();
  return { context, catchUp, socket };
}

function failLatestSocket(): number {
  const startTime = Date.now();
  FakeWebSocket.getLatest().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('connects over TLS with the session token', async () => {
  const { context, socket } = await openSocket();

  expect(socket.url).toBe(
    `wss://school.example/ws?token=${context.session.token}&apiVersion=${API_VERSION}`,
  );
});

it.each([
  ['message.new', false],
  ['homework.done', false],
  ['class.updated', true],
  ['group.updated', true],
])('catches up on %s with includeClasses %s', async (event, includeClasses) => {
  const { catchUp, socket } = await openSocket();

  socket.emitEvent(event);

  expect(catchUp.mock.calls).toEqual([[{ includeClasses }]]);
});

it('ignores heartbeats and malformed frames', async () => {
  const { catchUp, socket } = await openSocket();

  socket.emitEvent('heartbeat');
  socket.onmessage({ data: '<html>' });

  expect(catchUp).not.toHaveBeenCalled();
});

it('catches up when a socket opens again', async () => {
  const { catchUp } = await openSocket();
  failLatestSocket();

  FakeWebSocket.getLatest().emitOpen();

  expect(catchUp.mock.calls).toEqual([[{ includeClasses: true }]]);
});

it('replaces a socket 60 s after its last frame', async () => {
  const { socket } = await openSocket();
  jest.advanceTimersByTime(25_000);
  socket.emitEvent('heartbeat');

  jest.advanceTimersByTime(59_000);
  expect(socket.isClosed).toBe(false);
  jest.advanceTimersByTime(2000);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a socket that never opens', async () => {
  await openSocket();
  failLatestSocket();

  jest.advanceTimersByTime(17_000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it.each([
  [0, [500, 1000, 2000]],
  [0.5, [750, 1500, 3000]],
])('backs off with jitter when Math.random is %d', async (randomValue, expectedDelaysMs) => {
  await openSocket();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect([failLatestSocket(), failLatestSocket(), failLatestSocket()]).toEqual(expectedDelaysMs);
});

it('polls while the API answers but sockets keep failing', async () => {
  const { catchUp } = await openSocket();

  Array.from({ length: 3 }, failLatestSocket);

  expect(catchUp).toHaveBeenCalledTimes(2);
});

it('reconnects without delay when the API is reachable again', async () => {
  const { context, socket } = await openSocket();
  context.connectivity.setState({ isOnline: false });
  socket.emitClose();

  context.connectivity.setState({ isOnline: true });

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('restarts at most every 5 s while reachability keeps changing', async () => {
  const { context, catchUp } = await openSocket();

  for (const isOnline of [false, true, false, true, false, true])
    context.connectivity.setState({ isOnline });
  expect(catchUp).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(5000);

  expect(catchUp).toHaveBeenCalledTimes(2);
});

it('replaces the socket in the foreground', async () => {
  const { socket } = await openSocket();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('active');

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect after close code 4401', async () => {
  const { context, socket } = await openSocket();

  socket.emitClose(4401);
  context.connectivity.setState({ isOnline: false });
  context.connectivity.setState({ isOnline: true });
  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('closes the socket and leaves no timer at sign-out', async () => {
  const { context, socket } = await openSocket();

  context.abort();

  expect(socket.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
