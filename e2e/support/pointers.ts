import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const sessionsByPage = new WeakMap<Page, Promise<CDPSession>>();

export function getCdpSession(page: Page): Promise<CDPSession> {
  const session = sessionsByPage.get(page) ?? page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  return session;
}

/** Returns evenly spaced points from `start` to `end`, both included. */
export function createLine(start: Point, end: Point, stepCount = 10): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / stepCount,
    y: start.y + ((end.y - start.y) * step) / stepCount,
  }));
}

/** Returns the closed outline of the rectangle with these opposite corners. */
export function createLoop(start: Point, end: Point): Point[] {
  return [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start];
}

export async function sendStylusEvent(
  page: Page,
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
  point: Point,
  pressure = 0.5,
): Promise<void> {
  const session = await getCdpSession(page);
  const isDown = type !== 'mouseReleased';
  await session.send('Input.dispatchMouseEvent', {
    type,
    ...point,
    pointerType: 'pen',
    button: 'left',
    buttons: isDown ? 1 : 0,
    clickCount: 1,
    force: isDown ? pressure : 0,
  });
}

/** `touches` lists every finger that is on the screen after the event. */
export async function sendTouchEvent(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  touches: Point[],
): Promise<void> {
  const session = await getCdpSession(page);
  const touchPoints = touches.map((point, id) => ({ ...point, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** `path` is in window coordinates. */
export async function moveStylus(page: Page, path: Point[], pressure = 0.5): Promise<void> {
  for (const [index, point] of path.entries()) {
    await sendStylusEvent(page, index === 0 ? 'mousePressed' : 'mouseMoved', point, pressure);
    if (index === path.length - 1) await sendStylusEvent(page, 'mouseReleased', point);
  }
}

/** Moves one finger along each of the equally long `paths`, which are in window coordinates. */
export async function moveFingers(page: Page, ...paths: Point[][]): Promise<void> {
  for (const index of paths[0]?.keys() ?? []) {
    const touches = paths.flatMap((path) => path[index] ?? []);
    await sendTouchEvent(page, index === 0 ? 'touchStart' : 'touchMove', touches);
  }
  await sendTouchEvent(page, 'touchEnd', []);
}
