import type { Page } from '@playwright/test';

import { chooseFiles, writeDeviceFile } from './imports';

export const MARKER_COLOR: [number, number, number] = [0x16, 0xa3, 0x4a];
export const LOCATION_TEXT = 'GPS 45.4642N 9.1900E';

/** An APP1 segment whose Orientation is 6, "turn clockwise", followed by a location. */
function createExifSegment(): Buffer {
  const orientationDirectory =
    '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  const content = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(orientationDirectory, 'hex'),
    Buffer.from(LOCATION_TEXT),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, content.length + 2]), content]);
}

/**
 * Writes a grainy 12-megapixel photo of a page, stored on its side as a camera does. Upright, it is
 * a portrait whose top left corner has `MARKER_COLOR`.
 */
export async function writePhoto(page: Page, name: string, lines = ['3/4 + 1/8 = 7/8']) {
  const dataUrl = await page.evaluate(
    ({ lines, markerColor }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
      const context = canvas.getContext('2d')!;
      const paper = context.createImageData(500, 500);
      for (let offset = 0; offset < paper.data.length; offset += 4) {
        const gray = 215 + Math.random() * 30;
        paper.data.set([gray + 8, gray + 4, gray, 255], offset);
      }
      for (let tile = 0; tile < 48; tile += 1) {
        context.putImageData(paper, (tile % 8) * 500, Math.floor(tile / 8) * 500);
      }
      context.setTransform(0, -1, 1, 0, 0, 3000);
      context.fillStyle = `rgb(${markerColor.join()})`;
      context.fillRect(0, 0, 900, 900);
      Object.assign(context, { fillStyle: '#27324A', font: 'italic 220px serif' });
      lines.forEach((line, index) => context.fillText(line, 300, 1400 + 450 * index));
      return canvas.toDataURL('image/jpeg', 0.9);
    },
    { lines, markerColor: MARKER_COLOR },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return writeDeviceFile(
    name,
    Buffer.concat([jpeg.subarray(0, 2), createExifSegment(), jpeg.subarray(2)]),
  );
}

export function choosePhotos(page: Page, ...paths: string[]): Promise<void> {
  return chooseFiles(page, 'Choose photo', paths);
}

/** Drags an edge of the crop frame by `offset` points. */
export async function dragCropEdge(page: Page, name: string, offset: { x: number; y: number }) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
  await page.mouse.up();
}
