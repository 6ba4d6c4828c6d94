import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { annotations } from '../../apps/mobile/src/database/schema/annotations';
import { SyncDevice } from './syncDevice';

const POINT_COUNT = 40;
const STROKES_PER_ROW = 24;

/** Returns a letter-sized loop with a hand's jitter, which compresses no better than handwriting. */
function createLetter(strokeIndex: number, pageId: string) {
  const getJitter = (size: number) => Math.round((Math.random() - 0.5) * size);
  const [phase, speed] = [Math.random() * 6, 0.15 + Math.random() * 0.2];
  const x = 1200 + (strokeIndex % STROKES_PER_ROW) * 330;
  const y = 1300 + Math.floor(strokeIndex / STROKES_PER_ROW) * 500;
  const deltas = range(POINT_COUNT - 1).flatMap((step) => [
    Math.round(5 + 18 * Math.cos(phase + step * speed)) + getJitter(8),
    Math.round(30 * Math.sin(phase + step * speed)) + getJitter(8),
    getJitter(5),
  ]);
  const content = { kind: 'pen', color: '#1D4ED8', width: 38, points: [x, y, 50, ...deltas] };
  return { id: randomUUID(), pageId, zIndex: strokeIndex + 1, content };
}

/** Creates a notebook on `device` with one page for each stroke count, and returns its ID. */
export async function createWrittenNotebook(
  device: SyncDevice,
  title: string,
  strokeCounts: number[],
): Promise<string> {
  const itemId = await device.createNotebook({ title, pageCount: strokeCounts.length });
  for (const [pageIndex, strokeCount] of strokeCounts.entries()) {
    const strokes = range(strokeCount).map((index) => createLetter(index, String(pageIndex)));
    const rows = strokes.map((stroke) => ({ ...stroke, itemId, editedAt: Date.now() }));
    if (rows.length > 0) await device.database.insert(annotations).values(rows);
  }
  return itemId;
}

/** Gives the account a written notebook, as another of its devices would. */
export async function syncWrittenNotebook(
  account: { token: string },
  title: string,
  strokeCounts: number[],
): Promise<void> {
  const device = await SyncDevice.open(account);
  await createWrittenNotebook(device, title, strokeCounts);
  await device.synchronize();
}
