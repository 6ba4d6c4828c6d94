import { randomBytes } from 'node:crypto';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { readGamePackage } from '../../src/modules/book-import/game/game-package.js';
import { createDirectory, type FileContents } from '../support/temporary-directory.js';

async function createArchive(files: FileContents) {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(files))
    archive.file(name, content, { createFolders: false });
  const content = await archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  return join(await createDirectory({ 'game.zip': content }), 'game.zip');
}

async function listPackagedFiles(path: string) {
  const { content } = await readGamePackage(path);
  return Object.keys((await JSZip.loadAsync(content)).files).sort();
}

const VALID_GAME = {
  'art/rain drop.png': 'png',
  'game.js':
    '// No fetch() here.\nconst dog = { fetch() {} }; dog.fetch("http://www.w3.org/2000/svg");',
  'index.html':
    '<link rel="stylesheet" href="style/game.css"><img src="./art/rain%20drop.png?v=2"><script src="game.js"></script>',
  'style/game.css': 'a { background: url("../art/rain drop.png"); mask: url(#shape), url(data:,) }',
};

describe('game packages', () => {
  it.each([
    ['directory', createDirectory],
    ['ZIP archive', createArchive],
  ])('accepts a %s with relative references', async (_, createPackage) => {
    expect(await listPackagedFiles(await createPackage(VALID_GAME))).toEqual(
      Object.keys(VALID_GAME),
    );
  });

  it('drops the files that macOS adds to an archive', async () => {
    const path = await createArchive({
      'index.html': '',
      '.DS_Store': '',
      '__MACOSX/._index.html': '',
    });

    expect(await listPackagedFiles(path)).toEqual(['index.html']);
  });

  it.each([
    ['fetch("levels.json")', 'fetch is not available to games'],
    ['window["fetch"]("levels.json")', 'fetch is not available to games'],
    ['new XMLHttpRequest()', 'XMLHttpRequest is not available to games'],
    ['new self.WebSocket(url)', 'WebSocket is not available to games'],
    ['new Worker(url)', 'Worker is not available to games'],
    ['localStorage.score = 1', 'localStorage is not available to games'],
    ['import levels from "./levels.js"', 'ES module imports are not supported'],
    ['import("./levels.js")', 'ES module imports are not supported'],
    ['image.src = "https://example.com/a.png"', '"https://example.com/a.png" is a remote URL'],
    ['load("levels.json")', 'a script cannot load "levels.json"'],
    ['function (', 'is not valid JavaScript'],
  ])('rejects the script %s', async (script, expectedFault) => {
    const path = await createDirectory({
      'index.html': '<script src="game.js"></script>',
      'game.js': script,
      'levels.json': '[]',
    });

    await expect(readGamePackage(path)).rejects.toThrow(`game.js: ${expectedFault}`);
  });

  it.each([
    [
      '<script src="https://example.com/a.js"></script>',
      '"https://example.com/a.js" is a remote URL',
    ],
    ['<img src="//example.com/a.png">', '"//example.com/a.png" is a remote URL'],
    ['<img src="/a.png">', '"/a.png" is an absolute path'],
    ['<audio src="../a.mp3"></audio>', '"../a.mp3" is not in the package'],
    ['<template><img src="a.png"></template>', '"a.png" is not in the package'],
    ['<p style="background: url(a.png)">', '"a.png" is not in the package'],
    ['<style>@import "a.css";</style>', '@import is not supported'],
    ['<button onclick="fetch(url)">', 'fetch is not available to games'],
    ['<video poster="a.png"></video>', '<video poster="a.png"> is not a supported reference'],
    ['<iframe></iframe>', '<iframe> is not supported'],
  ])('rejects the markup %s', async (markup, expectedFault) => {
    const path = await createDirectory({ 'index.html': markup });

    await expect(readGamePackage(path)).rejects.toThrow(`index.html: ${expectedFault}`);
  });

  it('rejects a package without index.html at its root', async () => {
    const path = await createArchive({ 'game/index.html': '' });

    await expect(readGamePackage(path)).rejects.toThrow('index.html: is not at the root');
  });

  it.each(['../a.js', '..\\a.js', '/a.js', 'C:\\a.js'])(
    'rejects the entry path %s',
    async (name) => {
      const path = await createArchive({ 'index.html': '', [name]: '' });

      await expect(readGamePackage(path)).rejects.toThrow('a.js: an entry path must be relative');
    },
  );

  it('rejects a symbolic link', async () => {
    const path = await createDirectory({ 'index.html': '' });
    await symlink('index.html', join(path, 'link.html'));

    await expect(readGamePackage(path)).rejects.toThrow('link.html: is a link');
  });

  it('rejects more entries than the limit', async () => {
    const entries = Array.from({ length: LIMITS.gameMaxEntryCount + 1 }, (_, index) => [index, '']);
    const path = await createArchive(Object.fromEntries(entries));

    await expect(readGamePackage(path)).rejects.toThrow('entry count 501 exceeds the limit of 500');
  });

  it('rejects a small archive that unpacks past the limit', async () => {
    const path = await createArchive({ 'a.bin': new Uint8Array(LIMITS.gameMaxUnpackedBytes + 1) });

    await expect(readGamePackage(path)).rejects.toThrow('a.bin: unpacked size in bytes exceeds');
  });

  it('rejects a directory that zips past the limit', async () => {
    const path = await createDirectory({
      'index.html': '',
      'a.bin': randomBytes(LIMITS.gamePackageMaxBytes),
    });

    await expect(readGamePackage(path)).rejects.toThrow(/zipped size in bytes \d+ exceeds/);
  });
});
