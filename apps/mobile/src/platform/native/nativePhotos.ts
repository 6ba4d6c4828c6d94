import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '@/platform/permissions';
import {
  getRenderGeometry,
  type PhotoFile,
  type PhotoRenderOptions,
  type Photos,
} from '@/platform/photos';

const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;

async function takePhoto() {
  // On iOS, launching the camera rejects instead of asking.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('The camera permission is denied');
  return launchCameraAsync({ mediaTypes: ['images'] });
}

// The system's picker runs outside the app, so it needs no access to the photo library.
function choosePhotos(maxCount: number) {
  return launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/** Returns a data URI. Android's JPEG encoder makes transparent pixels black, which hides ink. */
async function flattenOnWhite(uri: string): Promise<string> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) throw new Error(`Decoding uri "${uri}" failed`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  const flattened = surface.makeImageSnapshot();
  const base64 = flattened.encodeToBase64(ImageFormat.JPEG, 95);
  for (const resource of [flattened, surface, image]) resource.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

/** Both platforms apply the EXIF orientation while loading, and save a bare bitmap. */
async function renderToFile(uri: string, options: PhotoRenderOptions): Promise<PhotoFile> {
  const needsFlattening = Platform.OS === 'android' && ALPHA_FORMAT_PATTERN.test(uri);
  const context = ImageManipulator.manipulate(needsFlattening ? await flattenOnWhite(uri) : uri);
  // A bitmap takes tens of megabytes that the garbage collector does not see.
  const resources: { release(): void }[] = [context];
  try {
    if (options.rotation !== 0) context.rotate(options.rotation);
    // iOS can round a rotated side down by a pixel, so the crop uses the rendered size.
    const rotated = await context.renderAsync();
    resources.push(rotated);
    const { cropRect, size } = getRenderGeometry(rotated, options);
    const image = await context.crop(cropRect).resize(size).renderAsync();
    resources.push(image);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const resource of resources) resource.release();
  }
}

export const nativePhotos: Photos = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera' ? takePhoto() : choosePhotos(maxCount));
    return (assets ?? []).map(({ uri }) => uri);
  },

  renderToFile,

  async renderToBytes(uri, options) {
    const { width, height, ...saved } = await renderToFile(uri, options);
    const file = new File(saved.uri);
    try {
      return { width, height, bytes: await file.bytes() };
    } finally {
      file.delete();
    }
  },
};
