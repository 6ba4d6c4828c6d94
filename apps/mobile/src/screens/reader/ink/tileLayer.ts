import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Stroke } from '../../../database/schema/annotations';
import { doRectsIntersect, type Rect } from '../viewport/geometry';
import { getStrokeBounds } from './strokeHitTest';

const TILE_PIXELS = 512;
const TILE_SOURCE_RECT = { x: 0, y: 0, width: TILE_PIXELS, height: TILE_PIXELS };

interface Tile {
  /** In page units. */
  rect: Rect;
  /** `null` while no stroke reaches the tile. */
  image: SkImage | null;
}

export type StrokePainter = (canvas: SkCanvas, stroke: Stroke) => void;

export type TileLayer = ReturnType<typeof createTileLayer>;

/** Extends `area` to whole tiles. */
export function alignToTiles(area: Rect, pixelsPerUnit: number): Rect {
  const tileUnits = TILE_PIXELS / pixelsPerUnit;
  const x = Math.floor(area.x / tileUnits) * tileUnits;
  const y = Math.floor(area.y / tileUnits) * tileUnits;
  const width = Math.ceil((area.x + area.width - x) / tileUnits) * tileUnits;
  const height = Math.ceil((area.y + area.height - y) / tileUnits) * tileUnits;
  return { x, y, width, height };
}

function createTiles(area: Rect, tileUnits: number): Tile[] {
  const columnCount = Math.round(area.width / tileUnits);
  const rowCount = Math.round(area.height / tileUnits);
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = area.x + (index % columnCount) * tileUnits;
    const y = area.y + Math.floor(index / columnCount) * tileUnits;
    return { rect: { x, y, width: tileUnits, height: tileUnits }, image: null };
  });
}

function filterStrokes(strokes: Stroke[], { rect }: Tile): Stroke[] {
  return strokes.filter((stroke) => doRectsIntersect(getStrokeBounds(stroke), rect));
}

/** Strokes rasterised at one resolution over `area`, which must be aligned to tiles. */
export function createTileLayer(area: Rect, pixelsPerUnit: number, paintStroke: StrokePainter) {
  const tiles = createTiles(area, TILE_PIXELS / pixelsPerUnit);

  function renderImage({ rect }: Tile, background: SkImage | null, strokes: Stroke[]): SkImage {
    // A CPU surface, because a GPU image is valid only on the thread that created it.
    const surface = Skia.Surface.Make(TILE_PIXELS, TILE_PIXELS);
    if (!surface) throw new Error(`Surface.Make failed for a tile of ${TILE_PIXELS} pixels`);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    if (background) canvas.drawImage(background, 0, 0);
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(-rect.x, -rect.y);
    for (const stroke of strokes) paintStroke(canvas, stroke);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
  }

  function replaceImage(tile: Tile, image: SkImage | null): void {
    tile.image?.dispose();
    tile.image = image;
  }

  return {
    area,
    pixelsPerUnit,

    /** Draws `strokes` over the cached pixels, at a cost that ignores the strokes already there. */
    appendStrokes(strokes: Stroke[]): void {
      for (const tile of tiles) {
        const tileStrokes = filterStrokes(strokes, tile);
        if (tileStrokes.length > 0) replaceImage(tile, renderImage(tile, tile.image, tileStrokes));
      }
    },

    /** Draws `strokes` afresh in the tiles that `changedStrokes` reach. */
    repaintStrokes(strokes: Stroke[], changedStrokes: Stroke[]): void {
      for (const tile of tiles) {
        if (filterStrokes(changedStrokes, tile).length === 0) continue;
        const tileStrokes = filterStrokes(strokes, tile);
        replaceImage(tile, tileStrokes.length > 0 ? renderImage(tile, null, tileStrokes) : null);
      }
    },

    draw(canvas: SkCanvas): void {
      for (const { image, rect } of tiles) {
        if (!image) continue;
        canvas.drawImageRectOptions(
          image,
          TILE_SOURCE_RECT,
          rect,
          FilterMode.Linear,
          MipmapMode.None,
        );
      }
    },

    dispose(): void {
      for (const tile of tiles) replaceImage(tile, null);
    },
  };
}
