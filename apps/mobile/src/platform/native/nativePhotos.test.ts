import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { PermissionDeniedError } from '@/platform/permissions';

import { nativePhotos } from './nativePhotos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const OPTIONS = {
  rotation: 90,
  crop: { left: 0.5, top: 0, right: 1, bottom: 1 },
  maxPixelCount: 1_500_000,
  quality: 0.6,
} as const;

function mockManipulator(renderedSize: { width: number; height: number }) {
  const image = { ...renderedSize, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
  const context = {
    rotate: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

it('rejects without launching the camera when the permission is denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  await expect(nativePhotos.pickPhotos('camera', 1)).rejects.toThrow(PermissionDeniedError);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('returns no photos when the gallery is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickPhotos('gallery', 5)).toEqual([]);
});

it('crops within the rendered size of the rotated photo, then scales down', async () => {
  const context = mockManipulator({ width: 2999, height: 4000 });

  await nativePhotos.renderToFile('file:///a.heic', OPTIONS);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 1499,
    originY: 0,
    width: 1500,
    height: 4000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 750, height: 2000 });
});

it('releases the native context when decoding fails', async () => {
  const context = mockManipulator({ width: 1, height: 1 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(nativePhotos.renderToFile('file:///a.heic', OPTIONS)).rejects.toThrow();
  expect(context.release).toHaveBeenCalled();
});
