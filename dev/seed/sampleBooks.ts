import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { queryRows } from '../stack/database';
import { SAMPLE_BOOKS_DIRECTORY } from '../stack/paths';
import { importBook, type ServerData } from '../stack/server';

export function listSampleBooks(): { title: string; directory: string }[] {
  return readdirSync(SAMPLE_BOOKS_DIRECTORY)
    .map((name) => join(SAMPLE_BOOKS_DIRECTORY, name))
    .filter((directory) => existsSync(join(directory, 'book.json')))
    .map((directory) => {
      const manifest = readFileSync(join(directory, 'book.json'), 'utf8');
      return { title: (JSON.parse(manifest) as { title: string }).title, directory };
    });
}

export async function getBookIdsByTitle(databaseUrl: string): Promise<Map<string, string>> {
  const books = await queryRows<{ id: string; title: string }>(
    databaseUrl,
    'select id, title from catalog_books order by title, created_at',
  );
  return new Map(books.map(({ id, title }) => [title, id]));
}

/** Imports each sample book that the catalogue does not have yet. */
export async function importSampleBooks(data: ServerData): Promise<void> {
  const bookIdsByTitle = await getBookIdsByTitle(data.databaseUrl);
  for (const { title, directory } of listSampleBooks()) {
    if (!bookIdsByTitle.has(title)) await importBook(data, directory);
  }
}
