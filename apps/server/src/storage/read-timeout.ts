import type { IncomingMessage } from 'node:http';

/**
 * Destroys `body` with ETIMEDOUT when its socket receives nothing for `timeoutMs`. Unlike
 * `socket.setTimeout`, it does not count the time that backpressure keeps the socket paused.
 */
export function setReadTimeout(body: IncomingMessage, timeoutMs: number): void {
  const { socket } = body;
  const timer = setTimeout(() => {
    if (body.complete || socket.isPaused()) return;
    const error = new Error(`The storage sent no data for ${timeoutMs} ms`);
    body.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  }, timeoutMs);

  // This also restarts a timer that has fired.
  const restartTimer = () => timer.refresh();
  socket.on('data', restartTimer).on('resume', restartTimer);
  body.once('close', () => {
    clearTimeout(timer);
    socket.off('data', restartTimer).off('resume', restartTimer);
  });
}
