import { createReadStream } from 'node:fs';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { InputError, rejectAsFault } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';
import { probeMedia } from '../files/inspection/probe-media.js';
import type { ExtraMedia } from '../catalog/dto/catalog-book.dto.js';
import { checkFileSize } from './book-paths.js';
import { assertPlayableProfile } from './h264-profile.js';

const IMAGE_MAX_PIXELS = 2560;
export const COVER_MAX_PIXELS = 960;
const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const SUPPORTED_FORMATS = 'MP3, M4A (AAC), WAV (PCM), MP4 (H.264 and AAC), JPEG, PNG or WebP';

/** Containers and codecs that both iOS and Android play, by detected extension. */
const PLAYABLE_CODECS: Record<string, RegExp> = {
  mp3: /Layer 3$/,
  wav: /^PCM$/,
  m4a: /AAC$/,
  mp4: /AAC$|^<avc1>$/,
};

/** Verified content that is ready to store: its bytes, or the path of a file to copy. */
export interface BookAsset {
  content: Uint8Array | string;
  mimeType: string;
  extension: string;
  sizeBytes: number;
}

export type MediaAsset = BookAsset & Pick<ExtraMedia, 'kind' | 'durationSec'>;

export function createWebpAsset(content: Uint8Array): BookAsset {
  return { content, mimeType: 'image/webp', extension: 'webp', sizeBytes: content.length };
}

/** Re-encoding proves that the whole image decodes, and drops metadata such as its location. */
export async function convertImage(
  source: Uint8Array | string,
  maxPixels: number,
): Promise<BookAsset> {
  const content = await sharp(source, { autoOrient: true })
    .resize(maxPixels, maxPixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer()
    .catch(rejectAsFault('is not a readable picture'));
  return createWebpAsset(content);
}

export async function readMediaAsset(path: string): Promise<MediaAsset> {
  const sizeBytes = await checkFileSize(path, LIMITS.mediaMaxBytes);
  const extension = (await fileTypeFromFile(path))?.ext ?? 'unrecognised';
  if (IMAGE_EXTENSIONS.includes(extension)) {
    return {
      ...(await convertImage(path, IMAGE_MAX_PIXELS)),
      kind: 'image',
      durationSec: null,
    };
  }

  const playableCodecs = PLAYABLE_CODECS[extension];
  if (!playableCodecs) {
    throw new InputError([`has ${extension} content; expected ${SUPPORTED_FORMATS}`]);
  }
  const stream = createReadStream(path);
  const probe = await probeMedia(stream, sizeBytes)
    .catch(rejectAsFault('is damaged'))
    .finally(() => stream.destroy());
  if (!probe.durationSec) throw new InputError(['is damaged or empty: it has no duration']);

  const unplayableCodec = [...probe.videoCodecNames, ...probe.audioCodecNames].find(
    (name) => !playableCodecs.test(name),
  );
  if (unplayableCodec) {
    throw new InputError([`uses codec ${unplayableCodec}; expected ${SUPPORTED_FORMATS}`]);
  }
  if (probe.hasVideo) await assertPlayableProfile(path, sizeBytes);
  return {
    content: path,
    kind: probe.hasVideo ? 'video' : 'audio',
    mimeType: probe.mimeType,
    extension: probe.extension,
    sizeBytes,
    durationSec: Math.max(1, Math.round(probe.durationSec)),
  };
}
