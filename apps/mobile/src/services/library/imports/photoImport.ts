import { PDFDocument } from '@cantoo/pdf-lib';

import type { EncodedPhoto } from '@/platform/photos';
import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { getAccountFilePath } from '@/services/common/filePaths';
import { createId } from '@/utils/common/createId';

import { normalizeTitle } from './fileNames';
import { importHandout } from './importFile';
import { runJournaledImport } from './importJournal';
import { getUsedBytes } from './importLimits';
import { FULL_CROP, type EditedPhoto } from './photoEdits';
import { assertNotAborted } from './storeItem';

const A4_LONG_SIDE_POINTS = 842;
const NO_EDITS = { rotation: 0, crop: FULL_CROP } as const;
// Keeps enough pixels for a crop of a third of the photo.
const WORKING_COPY_OPTIONS = { ...NO_EDITS, maxPixelCount: 8_000_000, quality: 0.92 };

export const PHOTO_MAX_BYTES = 350_000;
// From 170 down to 100 pixels per inch on A4, at which handwriting is still legible.
const ENCODINGS = [
  { maxPixelCount: 2_800_000, quality: 0.7 },
  { maxPixelCount: 2_400_000, quality: 0.5 },
  { maxPixelCount: 1_700_000, quality: 0.4 },
  { maxPixelCount: 1_000_000, quality: 0.3 },
];

type PhotoContext = Pick<AccountContext, 'adapters'>;

/** Replaces the picker's file, which may hold a location, by an upright temporary copy. */
export async function preparePhoto({ adapters }: PhotoContext, uri: string): Promise<EditedPhoto> {
  try {
    return { ...(await adapters.photos.renderToFile(uri, WORKING_COPY_OPTIONS)), ...NO_EDITS };
  } finally {
    adapters.filePicker.releaseTemporaryFile(uri);
  }
}

/** Applies the edits, with the best encoding that fits in `PHOTO_MAX_BYTES` or else the smallest. */
export async function encodePhoto(
  context: PhotoContext,
  photo: EditedPhoto,
  encodingIndex = 0,
): Promise<EncodedPhoto> {
  const { uri, rotation, crop } = photo;
  const options = { rotation, crop, ...ENCODINGS[encodingIndex]! };
  const encoded = await context.adapters.photos.renderToBytes(uri, options);
  const isFinal = encoded.bytes.length <= PHOTO_MAX_BYTES || encodingIndex === ENCODINGS.length - 1;
  return isFinal ? encoded : encodePhoto(context, photo, encodingIndex + 1);
}

async function createPhotoPdf(context: PhotoContext, photos: EditedPhoto[], signal: AbortSignal) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const photo of photos) {
    assertNotAborted(signal);
    const image = await pdf.embedJpg((await encodePhoto(context, photo)).bytes);
    const size = image.scaleToFit(A4_LONG_SIDE_POINTS, A4_LONG_SIDE_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save();
}

interface PhotoImportRequest {
  photos: EditedPhoto[];
  title: string;
  collectionId: string | null;
  signal: AbortSignal;
}

/** Adds a handout with one page for each photo. The photos stay, so a failure can be retried. */
export async function importPhotos(
  context: AccountContext,
  { photos, title, collectionId, signal }: PhotoImportRequest,
) {
  const { files } = context.adapters;
  const bytes = await createPhotoPdf(context, photos, signal);
  await assertSpaceAvailable(context, 2 * bytes.length);
  const usedBytes = await getUsedBytes(context);
  // No item gets this key, so the journal removes the file afterwards, or after a kill.
  const temporaryFile = { fileKey: createId(), extension: 'pdf' };
  return runJournaledImport(context, temporaryFile, async () => {
    const path = getAccountFilePath(context, temporaryFile.fileKey, temporaryFile.extension);
    await files.write(path, bytes);
    const file = { uri: files.getUri(path), sizeBytes: bytes.length };
    return importHandout(context, { file, collectionId, usedBytes, signal }, normalizeTitle(title));
  });
}
