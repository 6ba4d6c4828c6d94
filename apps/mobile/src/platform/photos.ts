export type PhotoSource = 'camera' | 'gallery';

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** The position of each edge, as a fraction of the rotated photo's width or height. */
export type Crop = Record<'left' | 'top' | 'right' | 'bottom', number>;

interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoFile extends PixelSize {
  uri: string;
}

export interface EncodedPhoto extends PixelSize {
  bytes: Uint8Array;
}

export interface PhotoRenderOptions {
  rotation: Rotation;
  crop: Crop;
  maxPixelCount: number;
  /** From 0 to 1. */
  quality: number;
}

/**
 * Rendering decodes a JPEG, PNG or HEIC file, applies its EXIF orientation and encodes only the
 * pixels, so no location survives. It rejects when the device cannot decode the file.
 */
export interface Photos {
  /**
   * Returns the URIs of temporary files, or `[]` when the user cancels. The camera takes one photo.
   * It rejects with a `PermissionDeniedError` when the camera is denied.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Renders to a temporary JPEG file. */
  renderToFile(uri: string, options: PhotoRenderOptions): Promise<PhotoFile>;
  renderToBytes(uri: string, options: PhotoRenderOptions): Promise<EncodedPhoto>;
}

export function rotateSize({ width, height }: PixelSize, rotation: Rotation): PixelSize {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the whole pixels to keep of the rotated photo, and the size to scale them down to. */
export function getRenderGeometry(
  rotatedSize: PixelSize,
  { crop, maxPixelCount }: Pick<PhotoRenderOptions, 'crop' | 'maxPixelCount'>,
) {
  const originX = Math.floor(crop.left * rotatedSize.width);
  const originY = Math.floor(crop.top * rotatedSize.height);
  const width = Math.max(1, Math.floor(crop.right * rotatedSize.width) - originX);
  const height = Math.max(1, Math.floor(crop.bottom * rotatedSize.height) - originY);
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    cropRect: { originX, originY, width, height },
    size: { width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
  };
}
