import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { createLine, sendStylusEvent, type Point } from './pointers';
import { convertToWindow, drawWithFinger, selectTool } from './reader';

/** Twice the app's threshold, which leaves time for the recognition. */
const HOLD_DURATION_MS = 1200;

/** Draws straight from corner to corner, and rests before the stylus lifts. */
export async function drawAndHold(page: Page, corners: Point[]): Promise<void> {
  const path = await convertToWindow(page, corners);
  for (const [index, point] of path.entries()) {
    await sendStylusEvent(page, index === 0 ? 'mousePressed' : 'mouseMoved', point);
    if (index < path.length - 1) continue;
    await setTimeout(HOLD_DURATION_MS);
    await sendStylusEvent(page, 'mouseReleased', point);
  }
}

export async function showRuler(page: Page): Promise<void> {
  const toggle = page.getByRole('button', { name: 'Show ruler' });
  await page.getByRole('radiogroup', { name: 'Tool', exact: true }).waitFor();
  if (!(await toggle.isVisible())) await page.getByRole('button', { name: /^Other tools/ }).click();
  await toggle.click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function selectClipRegion(page: Page, from: Point, to: Point): Promise<void> {
  await selectTool(page, 'Clip an exercise');
  await drawWithFinger(page, createLine(from, to, 4));
}

export async function sendClip(page: Page, notebookTitle: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: 'Send to a notebook' });
  await sheet.getByRole('button', { name: notebookTitle }).click();
  await sheet.waitFor({ state: 'hidden' });
}
