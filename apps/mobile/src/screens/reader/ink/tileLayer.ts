import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Stroke } from '@/database/schema/annotations';
import { doRectsIntersect, type Rect } from '@/screens/reader/viewport/geometry';

import { getSampleBounds } from './strokeGeometry';
import { getStrokeBounds } from './strokeHitTest';

const TILE_PIXELS = 512;
const TILE_SOURCE_RECT = { x: 0, y: 0, width: TILE_PIXELS, height: TILE_PIXELS };

interface Tile {
  /** In page units. */
  rect: Rect;
  /** `null` while no stroke reaches the tile. */
  pixels: { surface: SkSurface; image: SkImage } | null;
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
    return { rect: { x, y, width: tileUnits, height: tileUnits }, pixels: null };
  });
}

function filterStrokes(strokes: Stroke[], rect: Rect): Stroke[] {
  return strokes.filter((stroke) => doRectsIntersect(getStrokeBounds(stroke), rect));
}

/** Returns the bounds of `strokes` with a margin of two pixels for their anti-aliased edges. */
function getDirtyRect(strokes: Stroke[], pixelsPerUnit: number): Rect {
  const corners = strokes.map(getStrokeBounds).flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  return getSampleBounds(corners, 2 / pixelsPerUnit);
}

function clearTile(tile: Tile): void {
  tile.pixels?.image.dispose();
  tile.pixels?.surface.dispose();
  tile.pixels = null;
}

/** Strokes rasterised at one resolution over `area`, which must be aligned to tiles. */
export function createTileLayer(area: Rect, pixelsPerUnit: number, paintStroke: StrokePainter) {
  const tiles = createTiles(area, TILE_PIXELS / pixelsPerUnit);

  function createSurface({ rect }: Tile): SkSurface {
    // A CPU surface, because a GPU image is valid only on the thread that created it.
    const surface = Skia.Surface.Make(TILE_PIXELS, TILE_PIXELS);
    if (!surface) throw new Error(`Surface.Make failed for a tile of ${TILE_PIXELS} pixels`);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(-rect.x, -rect.y);
    return surface;
  }

  /** With `dirtyRect`, it clears that part of the tile first and paints only there. */
  function paintTile(tile: Tile, strokes: Stroke[], dirtyRect?: Rect): void {
    const tileStrokes = filterStrokes(strokes, tile.rect);
    if (tileStrokes.length === 0 && !(dirtyRect && tile.pixels)) return;
    const surface = tile.pixels?.surface ?? createSurface(tile);
    tile.pixels?.image.dispose();
    const canvas = surface.getCanvas();
    canvas.save();
    if (dirtyRect) {
      canvas.clipRect(dirtyRect, ClipOp.Intersect, false);
      canvas.clear(Skia.Color('transparent'));
    }
    for (const stroke of tileStrokes) paintStroke(canvas, stroke);
    canvas.restore();
    tile.pixels = { surface, image: surface.makeImageSnapshot() };
  }

  return {
    area,
    pixelsPerUnit,

    /** Draws `strokes` over the cached pixels, at a cost that ignores the strokes already there. */
    appendStrokes(strokes: Stroke[]): void {
      for (const tile of tiles) paintTile(tile, strokes);
    },

    /** Draws `strokes` afresh within the bounds of `changedStrokes`. */
    repaintStrokes(strokes: Stroke[], changedStrokes: Stroke[]): void {
      const dirtyRect = getDirtyRect(changedStrokes, pixelsPerUnit);
      const dirtyStrokes = filterStrokes(strokes, dirtyRect);
      for (const tile of tiles) {
        if (strokes.length === 0) clearTile(tile);
        else if (doRectsIntersect(tile.rect, dirtyRect)) paintTile(tile, dirtyStrokes, dirtyRect);
      }
    },

    draw(canvas: SkCanvas): void {
      for (const { pixels, rect } of tiles) {
        if (!pixels) continue;
        canvas.drawImageRectOptions(
          pixels.image,
          TILE_SOURCE_RECT,
          rect,
          FilterMode.Linear,
          MipmapMode.None,
        );
      }
    },

    dispose(): void {
      for (const tile of tiles) clearTile(tile);
    },
  };
}
