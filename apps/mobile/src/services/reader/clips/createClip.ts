import { PAGE_WIDTH_UNITS, type Clip } from '@/database/schema/annotations';
import type { PageSize } from '@/database/schema/library';
import type { AccountContext } from '@/services/common/accountContext';
import { storeImage } from '@/services/reader/annotations/annotationImages';

/** About 200 pixels per inch on A4 paper. */
export const CLIP_PAGE_LONG_SIDE_PIXELS = 2400;
const IMAGE_OPTIONS = { rotation: 0, maxPixelCount: 2_000_000, quality: 0.8 } as const;

/** A clip that has no position on a page yet. */
export type UnplacedClip = Pick<Clip, 'source' | 'fileKey'>;

/** Stores the image of a region of the PDF at `uri`. A book's pixels are never copied. */
export async function createPdfClip(
  context: AccountContext,
  source: Clip['source'],
  uri: string,
  pageSize: PageSize,
): Promise<UnplacedClip> {
  const { pdfInspector, photos, filePicker } = context.adapters;
  const { x, y, width, height } = source.region;
  const pageHeight = (PAGE_WIDTH_UNITS * pageSize.height) / pageSize.width;
  const crop = {
    left: x / PAGE_WIDTH_UNITS,
    top: y / pageHeight,
    right: (x + width) / PAGE_WIDTH_UNITS,
    bottom: (y + height) / pageHeight,
  };
  const pageUri = await pdfInspector.renderPage(uri, source.pageIndex, CLIP_PAGE_LONG_SIDE_PIXELS);
  const { bytes } = await photos
    .renderToBytes(pageUri, { ...IMAGE_OPTIONS, crop })
    .finally(() => filePicker.releaseTemporaryFile(pageUri));
  return { source, fileKey: await storeImage(context, bytes) };
}
