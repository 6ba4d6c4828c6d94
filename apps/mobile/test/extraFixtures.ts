import type { Schemas } from '@deskleaf/api-client';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';

import type { BookExtra } from '@/services/extras/extraFiles';

export function createExtraMedia(
  overrides: Partial<Schemas['ExtraMedia']> = {},
): Schemas['ExtraMedia'] {
  return {
    key: randomUUID(),
    kind: 'audio',
    mimeType: 'audio/mpeg',
    extension: 'mp3',
    sizeBytes: 4,
    durationSec: 57,
    caption: null,
    ...overrides,
  };
}

export function createExtra(overrides: Partial<BookExtra> = {}): BookExtra {
  const { media = [createExtraMedia()] } = overrides;
  return {
    id: randomUUID(),
    bookId: 'book-1',
    pageIndex: 3,
    kind: 'listen',
    title: 'Rain song',
    markerPosition: null,
    mediaKeys: media.map(({ key }) => key),
    gamePackageKey: null,
    sizeBytes: media.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    media,
    ...overrides,
  };
}

export function createArchive(files: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(files)) {
    archive.file(name, content, { createFolders: false });
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
