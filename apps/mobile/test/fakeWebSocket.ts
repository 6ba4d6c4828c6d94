/** Replaces `WebSocket` in every test. A socket stays connecting until the test drives it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket has been created');
    return socket;
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitEvent(event: string): void {
    this.onmessage?.({ data: JSON.stringify({ event, data: {} }) });
  }

  emitClose(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
