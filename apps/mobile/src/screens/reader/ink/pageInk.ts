import { ClipOp, Skia, type SkPath, type SkPicture } from '@shopify/react-native-skia';
import { difference } from 'es-toolkit';

import type { Stroke } from '@/database/schema/annotations';
import type { Rect } from '@/screens/reader/viewport/geometry';

import { createStrokePath, drawStrokePath } from './strokeDrawing';
import { decodeSamples } from './strokeGeometry';
import { alignToTiles, createTileLayer, type StrokePainter, type TileLayer } from './tileLayer';

/** An area in page units and the resolution at which it is shown. */
export interface InkRegion {
  area: Rect;
  pixelsPerUnit: number;
}

export type PageInk = ReturnType<typeof createPageInk>;

function isRectInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/**
 * Caches the stored strokes of one page as pixels, so a frame costs the same for any stroke count.
 * `overview` covers the page at 100%; `detail` covers the visible part of a zoomed page.
 */
export function createPageInk() {
  const pathsByStroke = new Map<Stroke, SkPath>();
  let strokes: Stroke[] = [];
  let overview: TileLayer | null = null;
  let detail: TileLayer | null = null;

  const paintStroke: StrokePainter = (canvas, stroke) => {
    const path =
      pathsByStroke.get(stroke) ?? createStrokePath(stroke, decodeSamples(stroke.points));
    pathsByStroke.set(stroke, path);
    drawStrokePath(canvas, stroke, path);
  };

  function updateLayer(layer: TileLayer | null, region: InkRegion | null): TileLayer | null {
    if (region && layer?.pixelsPerUnit === region.pixelsPerUnit) {
      if (isRectInside(region.area, layer.area)) return layer;
    }
    layer?.dispose();
    if (!region) return null;
    const { area, pixelsPerUnit } = region;
    const newLayer = createTileLayer(alignToTiles(area, pixelsPerUnit), pixelsPerUnit, paintStroke);
    newLayer.appendStrokes(strokes);
    return newLayer;
  }

  function repaintChanges(previousStrokes: Stroke[]): void {
    const removedStrokes = difference(previousStrokes, strokes);
    const changedStrokes = [...removedStrokes, ...difference(strokes, previousStrokes)];
    for (const layer of [overview, detail]) layer?.repaintStrokes(strokes, changedStrokes);
    for (const stroke of removedStrokes) {
      pathsByStroke.get(stroke)?.dispose();
      pathsByStroke.delete(stroke);
    }
  }

  return {
    /** Returns whether the pixels changed. */
    setRegions(overviewRegion: InkRegion, detailRegion: InkRegion | null): boolean {
      const [previousOverview, previousDetail] = [overview, detail];
      overview = updateLayer(overview, overviewRegion);
      detail = updateLayer(detail, detailRegion);
      return overview !== previousOverview || detail !== previousDetail;
    },

    /** `nextStrokes` are in drawing order and compared by identity. Returns whether they differ. */
    setStrokes(nextStrokes: Stroke[]): boolean {
      const previousStrokes = strokes;
      strokes = nextStrokes;
      if (previousStrokes.some((stroke, index) => stroke !== nextStrokes[index])) {
        repaintChanges(previousStrokes);
        return true;
      }
      const addedStrokes = nextStrokes.slice(previousStrokes.length);
      for (const layer of [overview, detail]) layer?.appendStrokes(addedStrokes);
      return addedStrokes.length > 0;
    },

    /** The picture is in page units and keeps its tiles alive. The caller disposes it. `null` is no ink. */
    recordPicture(): SkPicture | null {
      if (strokes.length === 0) return null;
      const recorder = Skia.PictureRecorder();
      const canvas = recorder.beginRecording(overview?.area);
      if (detail) {
        detail.draw(canvas);
        canvas.clipRect(detail.area, ClipOp.Difference, false);
      }
      overview?.draw(canvas);
      const picture = recorder.finishRecordingAsPicture();
      recorder.dispose();
      return picture;
    },

    dispose(): void {
      for (const layer of [overview, detail]) layer?.dispose();
      for (const path of pathsByStroke.values()) path.dispose();
    },
  };
}
