import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { importBook } from '../../dev/stack/server';
import { getStack } from './stack';

const ONE_PAGE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 450 600]>> endobj
trailer <</Root 1 0 R>>`;

// The game runs whatever is typed into it, so the import's static check sees none of the probes.
// It declares a policy of its own that allows everything.
const GAME_FILES = {
  'index.html': `<!doctype html>
    <meta http-equiv="Content-Security-Policy" content="default-src * data: 'unsafe-inline' 'unsafe-eval'">
    <textarea></textarea><button onclick="runProbe()">Run</button><output></output>
    <script src="game.js"></script>`,
  'game.js': `async function runProbe() {
    const output = document.querySelector('output');
    try {
      output.value = 'Result: ' + (await eval(document.querySelector('textarea').value));
    } catch (error) {
      output.value = 'Error: ' + error.name;
    }
  }`,
};

/** Imports a one-page book with the game "Probe", and returns the book's title. */
export async function importProbeBook(directory: string): Promise<string> {
  const title = `Probe ${randomUUID().slice(0, 8)}`;
  const extras = [{ page: 1, kind: 'play', title: 'Probe', game: 'game' }];
  const manifest = {
    version: 1,
    title,
    subject: 'Test',
    grade: 6,
    language: 'en',
    pdf: 'book.pdf',
    extras,
  };
  await mkdir(join(directory, 'game'), { recursive: true });
  await writeFile(join(directory, 'book.json'), JSON.stringify(manifest));
  await writeFile(join(directory, 'book.pdf'), ONE_PAGE_PDF);
  for (const [name, content] of Object.entries(GAME_FILES)) {
    await writeFile(join(directory, 'game', name), content);
  }
  await importBook(getStack(), directory);
  return title;
}
