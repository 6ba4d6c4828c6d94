import { fileTypeFromFile } from 'file-type';
import { type IFormat, parseFile } from 'music-metadata';
import sharp from 'sharp';
import { LIMITS } from '../../common/limits.js';
import type { ExtraMedia } from '../catalog/dto/catalog-book.dto.js';
import { checkFileSize } from './book-paths.js';
import { InputError, rejectAsFault } from './input-error.js';

export const PICTURE_MAX_PIXELS = 2560;
export const COVER_MAX_PIXELS = 960;
const PICTURE_EXTENSIONS = ['jpg', 'png', 'webp'];
const SUPPORTED_FORMATS = 'MP3, M4A (AAC), WAV (PCM), MP4 (H.264 and AAC), JPEG, PNG or WebP';

/** Containers and codecs that both iOS and Android play, by detected extension. */
const PLAYABLE_CODECS: Record<string, RegExp> = {
  mp3: /Layer 3$/,
  wav: /^PCM$/,
  m4a: /AAC$/,
  mp4: /AAC$|^<avc1>$/,
  m4v: /AAC$|^<avc1>$/,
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

/** Re-encoding proves that the whole picture decodes, and drops metadata such as its location. */
export async function convertPicture(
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

function getContentType(extension: string, { hasVideo }: IFormat) {
  if (hasVideo) return { kind: 'video', extension: 'mp4', mimeType: 'video/mp4' } as const;
  if (extension === 'mp3') return { kind: 'audio', extension, mimeType: 'audio/mpeg' } as const;
  if (extension === 'wav') return { kind: 'audio', extension, mimeType: 'audio/wav' } as const;
  return { kind: 'audio', extension: 'm4a', mimeType: 'audio/mp4' } as const;
}

export async function readMediaAsset(path: string): Promise<MediaAsset> {
  const sizeBytes = await checkFileSize(path, LIMITS.mediaMaxBytes);
  const extension = (await fileTypeFromFile(path))?.ext ?? 'unrecognised';
  if (PICTURE_EXTENSIONS.includes(extension)) {
    return {
      ...(await convertPicture(path, PICTURE_MAX_PIXELS)),
      kind: 'image',
      durationSec: null,
    };
  }

  const playableCodecs = PLAYABLE_CODECS[extension];
  if (!playableCodecs) {
    throw new InputError([`has ${extension} content; expected ${SUPPORTED_FORMATS}`]);
  }
  const { format } = await parseFile(path, { duration: true, skipCovers: true }).catch(
    rejectAsFault('is damaged'),
  );
  const duration = format.containerDuration ?? format.duration;
  if (!duration) throw new InputError(['is damaged or empty: it has no duration']);

  const unplayableTrack = format.trackInfo.find(
    (track) => (track.audio ?? track.video) && !playableCodecs.test(track.codecName ?? ''),
  );
  if (unplayableTrack) {
    throw new InputError([
      `uses codec ${unplayableTrack.codecName}; expected ${SUPPORTED_FORMATS}`,
    ]);
  }
  const durationSec = Math.max(1, Math.round(duration));
  return { content: path, sizeBytes, durationSec, ...getContentType(extension, format) };
}
