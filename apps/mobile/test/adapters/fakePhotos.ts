import {
  getRenderGeometry,
  rotateSize,
  type PhotoRenderOptions,
  type Photos,
} from '@/platform/photos';

const PHOTO_SIZE = { width: 3000, height: 4000 };

/** Returns the header of a JPEG without pixels, which is all that embedding it in a PDF reads. */
function createJpegHeader({ width, height }: typeof PHOTO_SIZE): Uint8Array {
  const frame = [8, height >> 8, height & 0xff, width >> 8, width & 0xff, 3];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xc0, 0, 17, ...frame]);
}

function getRenderedSize(options: PhotoRenderOptions) {
  return getRenderGeometry(rotateSize(PHOTO_SIZE, options.rotation), options).size;
}

/** A picker that the user cancels. Every photo has 3000 by 4000 pixels. */
export function createFakePhotos() {
  return {
    pickPhotos: jest.fn<Promise<string[]>, Parameters<Photos['pickPhotos']>>(async () => []),
    renderToFile: jest.fn(async (uri: string, options: PhotoRenderOptions) => ({
      uri: `${uri}.copy`,
      ...getRenderedSize(options),
    })),
    renderToBytes: jest.fn(async (_uri: string, options: PhotoRenderOptions) => {
      const size = getRenderedSize(options);
      return { ...size, bytes: createJpegHeader(size) };
    }),
  } satisfies Photos;
}
