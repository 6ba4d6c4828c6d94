import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { importBook } from '../../dev/stack/server';
import { createPdf, SAMPLE_PATHS } from './imports';
import { getStack } from './stack';

export const LONG_BOOK_TITLE =
  'Exploring the natural world: an introduction to physics, chemistry and biology';
export const LONG_EXTRA_TITLE =
  'The extraordinary journey of a single raindrop from the ocean to the mountains and back';

/** Imports a one-page book without an outline, whose recording and video have long titles. */
export async function importLongNameBook(directory: string): Promise<void> {
  const manifest = {
    version: 1,
    title: LONG_BOOK_TITLE,
    subject: 'Science',
    grade: 6,
    language: 'en',
    pdf: 'book.pdf',
    extras: [
      { page: 1, kind: 'listen', title: LONG_EXTRA_TITLE, media: [{ file: 'audio.mp3' }] },
      { page: 1, kind: 'watch', title: LONG_EXTRA_TITLE, media: [{ file: 'video.mp4' }] },
    ],
  };
  const pdf = createPdf([{ attributes: '/MediaBox [0 0 450 600]' }]);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'book.json'), JSON.stringify(manifest));
  await writeFile(join(directory, 'book.pdf'), pdf);
  await copyFile(SAMPLE_PATHS.audio, join(directory, 'audio.mp3'));
  await copyFile(SAMPLE_PATHS.video, join(directory, 'video.mp4'));
  await importBook(getStack(), directory);
}
