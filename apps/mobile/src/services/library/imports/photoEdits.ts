import { clamp } from 'es-toolkit';

import type { Crop, PhotoFile, Rotation } from '@/platform/photos';

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.1;

/** A photo and the edits that are applied when it is saved. */
export interface EditedPhoto extends PhotoFile {
  rotation: Rotation;
  crop: Crop;
}

/** Turns the photo a quarter clockwise. The crop keeps the same content. */
export function rotatePhoto(photo: EditedPhoto): EditedPhoto {
  const { left, top, right, bottom } = photo.crop;
  return {
    ...photo,
    rotation: ((photo.rotation + 90) % 360) as Rotation,
    crop: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
  };
}

/** The edge stops at the photo's border and before the opposite edge. */
export function moveCropEdge(crop: Crop, edge: keyof Crop, offset: number): Crop {
  const [minimum, maximum] = {
    left: [0, crop.right - MIN_CROP_FRACTION],
    top: [0, crop.bottom - MIN_CROP_FRACTION],
    right: [crop.left + MIN_CROP_FRACTION, 1],
    bottom: [crop.top + MIN_CROP_FRACTION, 1],
  }[edge] as [number, number];
  return { ...crop, [edge]: clamp(clamp(crop[edge] + offset, minimum, maximum), 0, 1) };
}
