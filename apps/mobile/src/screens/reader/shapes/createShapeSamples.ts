import { meanBy } from 'es-toolkit';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { LiveStroke } from '@/screens/reader/ink/strokeDrawing';
import type { Sample } from '@/screens/reader/ink/strokeGeometry';
import { SPACES_PER_WIDTH } from '@/screens/reader/pages/paperLines';
import type { PageSource } from '@/services/reader/document/readerDocument';

import { recognizeShape } from './recognizeShape';
import { sampleShape, snapToGrid } from './shape';

export const GRID_SPACING = PAGE_WIDTH_UNITS / SPACES_PER_WIDTH.squared;

/** Returns the samples of the shape that the stroke resembles, or `null` when there is none. */
export function createShapeSamples(
  { pageIndex, style, samples }: LiveStroke,
  unitsPerPoint: number,
  source: PageSource,
): Sample[] | null {
  const shape = recognizeShape(samples, unitsPerPoint);
  if (!shape) return null;
  // A highlighter marks what lies between the grid's lines.
  const hasGrid =
    style.kind === 'pen' && source.kind === 'paper' && source.papers[pageIndex] === 'squared';
  const pressure = Math.round(meanBy(samples, (sample) => sample.pressure));
  const points = sampleShape(hasGrid ? snapToGrid(shape, GRID_SPACING) : shape);
  return points.map((point) => ({ ...point, pressure }));
}
