import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readBookSource } from '../../src/modules/book-import/book-source.js';
import { createDirectory } from '../support/temporary-directory.js';
import { createBlankPdf, createEncryptedPdf, createSilentWav } from '../support/upload-fixtures.js';
import {
  createBookDirectory,
  createPng,
  createTextbookPdf,
  MANIFEST,
  readMp4,
} from './book-fixtures.js';

function createExtra(kind: string, file: string, page = 1) {
  return { page, kind, title: 'Extra', media: [{ file }] };
}

async function readPdfSource(content: Uint8Array, name = 'book.pdf') {
  return readBookSource(join(await createDirectory({ [name]: content }), name));
}

describe('a bare PDF', () => {
  it('takes its title from the metadata', async () => {
    const { details } = await readPdfSource(await createTextbookPdf());

    expect(details.title).toBe('Our living planet');
  });

  it('takes its title from the file name when the metadata has none', async () => {
    const { details } = await readPdfSource(await createBlankPdf(), 'Géographie 100%.PDF');

    expect(details.title).toBe('Géographie 100%');
  });

  it('opens with only an owner password', async () => {
    const { pdf } = await readPdfSource(await createEncryptedPdf(''));

    expect(pdf.pageCount).toBe(1);
  });

  it('is rejected when it needs a password', async () => {
    await expect(readPdfSource(await createEncryptedPdf('secret'))).rejects.toThrow(
      'book.pdf: needs a password',
    );
  });

  it('is rejected when it is truncated', async () => {
    const content = (await createBlankPdf()).subarray(0, 100);

    await expect(readPdfSource(content)).rejects.toThrow('book.pdf: is not a PDF, or is damaged');
  });
});

describe('book.json', () => {
  it('may start with a byte order mark', async () => {
    const directory = await createBookDirectory(
      {},
      { 'book.json': `\uFEFF${JSON.stringify(MANIFEST)}` },
    );

    expect((await readBookSource(directory)).details.title).toBe('Science 6');
  });

  it('may capitalise the kind of an extra', async () => {
    const directory = await createBookDirectory(
      { extras: [createExtra('Listen', 'a.wav')] },
      { 'a.wav': createSilentWav(1) },
    );

    expect((await readBookSource(directory)).extras[0]?.kind).toBe('listen');
  });

  it('may use backslashes in a path', async () => {
    const directory = await createBookDirectory(
      { cover: 'art\\cover.png' },
      { 'art/cover.png': await createPng() },
    );

    expect((await readBookSource(directory)).cover?.mimeType).toBe('image/webp');
  });

  it.each([
    [{ version: 2 }, 'version: Invalid input: expected 1'],
    [{ title: undefined }, 'title: is required'],
    [{ title: '  ' }, 'title: must not be empty'],
    [{ title: 'a\0b' }, 'title: must not contain control characters'],
    [{ grade: 'six' }, 'grade: Invalid input: expected number'],
    [{ language: 'English' }, 'language: must be a language tag'],
    [{ subtitel: 'x' }, 'Unrecognized key: "subtitel"'],
    [{ pdf: 'missing.pdf' }, 'pdf "missing.pdf": does not exist'],
    [{ pdf: '../book.pdf' }, 'pdf "../book.pdf": is outside the book directory'],
    [{ pdf: '/book.pdf' }, 'pdf "/book.pdf": must be relative'],
    [{ extras: [createExtra('listen', 'a.wav', 0)] }, 'extras[0].page: Too small'],
    [{ extras: [createExtra('listen', 'a.wav', 2)] }, 'extras[0].page: 2 exceeds the page count 1'],
    [
      { extras: [createExtra('watch', 'a.wav')] },
      'extras[0].media[0].file "a.wav": is audio; expected image or video',
    ],
  ])('is rejected with %j', async (fields, expectedFault) => {
    const directory = await createBookDirectory(fields, { 'a.wav': createSilentWav(1) });

    await expect(readBookSource(directory)).rejects.toThrow(`book.json: ${expectedFault}`);
  });

  it('is rejected when it is not JSON', async () => {
    const directory = await createBookDirectory({}, { 'book.json': '{ "version": 1,' });

    await expect(readBookSource(directory)).rejects.toThrow('book.json: is not valid JSON');
  });

  it('cannot leave the book directory through a symbolic link', async () => {
    const directory = await createBookDirectory({ pdf: 'link/book.pdf' });
    await symlink(await createBookDirectory(), join(directory, 'link'));

    await expect(readBookSource(directory)).rejects.toThrow('is outside the book directory');
  });
});

describe('media files', () => {
  async function readWatchExtra(content: string | Uint8Array) {
    const directory = await createBookDirectory(
      { extras: [createExtra('watch', 'a.mp4')] },
      { 'a.mp4': content },
    );
    return (await readBookSource(directory)).extras[0];
  }

  it('reads the duration of a video', async () => {
    const extra = await readWatchExtra(await readMp4());

    expect(extra?.media).toMatchObject([{ kind: 'video', mimeType: 'video/mp4', durationSec: 2 }]);
  });

  it('rejects content that is not media, whatever its name', async () => {
    await expect(readWatchExtra('<html>')).rejects.toThrow('"a.mp4": has unrecognised content');
  });

  it('rejects a truncated video', async () => {
    await expect(readWatchExtra((await readMp4()).subarray(0, -10))).rejects.toThrow('is damaged');
  });

  it('rejects a truncated image', async () => {
    await expect(readWatchExtra((await createPng()).subarray(0, -30))).rejects.toThrow(
      'is not a readable picture',
    );
  });

  it('rejects a video codec other than H.264', async () => {
    const content = await readMp4();
    content.write('vp09', content.lastIndexOf('avc1'));

    await expect(readWatchExtra(content)).rejects.toThrow('uses codec <vp09>');
  });

  it('rejects 10-bit H.264', async () => {
    const content = await readMp4();
    content.writeUInt8(110, content.indexOf('avcC') + 5);

    await expect(readWatchExtra(content)).rejects.toThrow('uses H.264 profile 110');
  });
});
