import {
  getRenderGeometry,
  rotateSize,
  type PhotoRenderOptions,
  type Photos,
} from '@deskleaf/mobile/src/platform/photos';
import { PermissionDeniedError } from '@deskleaf/mobile/src/platform/permissions';

import { chooseBrowserFiles } from './browserFilePicker';

/** Chromium applies the EXIF orientation, and cannot decode HEIC. */
async function renderJpeg(uri: string, options: PhotoRenderOptions) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const rotatedSize = rotateSize(bitmap, options.rotation);
  const { cropRect, size } = getRenderGeometry(rotatedSize, options);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d')!;
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, size.width, size.height);
  context.scale(size.width / cropRect.width, size.height / cropRect.height);
  context.translate(
    rotatedSize.width / 2 - cropRect.originX,
    rotatedSize.height / 2 - cropRect.originY,
  );
  context.rotate((options.rotation * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return {
    size,
    blob: await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality }),
  };
}

/** The file chooser stands in for the camera, unless the site's camera permission is denied. */
export const browserPhotos: Photos = {
  async pickPhotos(source, maxCount) {
    const isCamera = source === 'camera';
    if (isCamera && (await navigator.permissions.query({ name: 'camera' })).state === 'denied') {
      throw new PermissionDeniedError('The camera permission is denied');
    }
    const files = await chooseBrowserFiles({
      accept: 'image/*',
      multiple: !isCamera && maxCount > 1,
    });
    return files.map((file) => URL.createObjectURL(file));
  },

  async renderToFile(uri, options) {
    const { size, blob } = await renderJpeg(uri, options);
    return { ...size, uri: URL.createObjectURL(blob) };
  },

  async renderToBytes(uri, options) {
    const { size, blob } = await renderJpeg(uri, options);
    return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
  },
};
