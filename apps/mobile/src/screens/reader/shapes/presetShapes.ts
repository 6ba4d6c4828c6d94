import { MAX_PRESSURE } from '@/database/schema/annotations';
import type { Sample } from '@/screens/reader/ink/strokeGeometry';
import type { Point } from '@/screens/reader/viewport/geometry';

import { GRID_SPACING } from './createShapeSamples';
import { sampleShape, type Shape } from './shape';

const HALF_WIDTH = 3 * GRID_SPACING;
export const PRESET_HALF_HEIGHT = 2 * GRID_SPACING;

function createPresetShape(kind: Shape['kind'], center: Point): Shape {
  const getVertex = (signX: number, signY: number) => ({
    x: center.x + signX * HALF_WIDTH,
    y: center.y + signY * PRESET_HALF_HEIGHT,
  });
  switch (kind) {
    case 'line':
    case 'arrow':
      return { kind, vertices: [getVertex(-1, 0), getVertex(1, 0)] };
    case 'triangle':
      return { kind, vertices: [getVertex(0, -1), getVertex(1, 1), getVertex(-1, 1)] };
    case 'rectangle':
      return {
        kind,
        vertices: [getVertex(-1, -1), getVertex(1, -1), getVertex(1, 1), getVertex(-1, 1)],
      };
    case 'circle':
    case 'ellipse': {
      const radiusX = kind === 'circle' ? PRESET_HALF_HEIGHT : HALF_WIDTH;
      return { kind, center, radiusX, radiusY: PRESET_HALF_HEIGHT, angle: 0 };
    }
  }
}

/** Every size is a multiple of `GRID_SPACING`, so the shape is on the grid when `center` is. */
export function createPresetSamples(kind: Shape['kind'], center: Point): Sample[] {
  const pressure = Math.round(MAX_PRESSURE / 2);
  return sampleShape(createPresetShape(kind, center)).map((point) => ({ ...point, pressure }));
}
