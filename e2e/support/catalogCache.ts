import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { escapeIdentifier } from 'pg';

import { getBookIdsByTitle, importSampleBooks, listSampleBooks } from '../../dev/seed/sampleBooks';
import { ensureUnusedCodes } from '../../dev/seed/seedLicences';
import { queryRows } from '../../dev/stack/database';
import { SERVER_DIRECTORY } from '../../dev/stack/paths';
import type { ServerData } from '../../dev/stack/server';

const SEED_CODE_COUNT = 10;

// Everything that determines the result of an import. A change to any of it invalidates the cache.
const IMPORTER_PATHS = [
  'migrations',
  'src/cli',
  'src/media',
  'src/modules/book-import',
  'src/pdf',
  'src/storage',
];

async function computeCacheKey(): Promise<string> {
  const hash = createHash('sha256');
  hash.update(await readFile(join(SERVER_DIRECTORY, 'package-lock.json')));
  const directories = [
    ...IMPORTER_PATHS.map((path) => join(SERVER_DIRECTORY, path)),
    ...listSampleBooks().map(({ directory }) => directory),
  ];
  for (const directory of directories) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((file) => join(file.parentPath, file.name));
    for (const path of paths.sort()) hash.update(await readFile(path));
  }
  return hash.digest('hex').slice(0, 16);
}

async function dumpRows(databaseUrl: string): Promise<Record<string, string>> {
  const tables = await queryRows<{ name: string }>(
    databaseUrl,
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const columns = tables
    .map(({ name }) => escapeIdentifier(name))
    .map(
      (table) => `(select coalesce(json_agg(source), '[]')::text from ${table} source) as ${table}`,
    );
  const [jsonByTable = {}] = await queryRows<Record<string, string>>(
    databaseUrl,
    `select ${columns.join()}`,
  );
  return Object.fromEntries(Object.entries(jsonByTable).filter(([, json]) => json !== '[]'));
}

// Foreign keys are checked at the end of a statement, so one statement needs no table order.
async function restoreRows(databaseUrl: string, jsonByTable: Record<string, string>) {
  const inserts = Object.keys(jsonByTable)
    .map((name) => escapeIdentifier(name))
    .map(
      (table, index) =>
        `insert_${index} as (insert into ${table} select * from json_populate_recordset(null::${table}, $${index + 1}))`,
    );
  await queryRows(databaseUrl, `with ${inserts.join()} select`, Object.values(jsonByTable));
}

async function saveCatalog(data: ServerData, cacheDirectory: string): Promise<void> {
  const partialDirectory = await mkdtemp(`${cacheDirectory}-`);
  await cp(data.storageDirectory, join(partialDirectory, 'storage'), { recursive: true });
  await writeFile(
    join(partialDirectory, 'rows.json'),
    JSON.stringify(await dumpRows(data.databaseUrl)),
  );
  // The rename fails when a concurrent run has already stored the same catalogue.
  await rename(partialDirectory, cacheDirectory).catch(() =>
    rm(partialDirectory, { recursive: true }),
  );
}

/** Fills an empty server with the sample books, from a copy of an identical earlier import if any. */
export async function loadSampleCatalog(data: ServerData): Promise<void> {
  const cacheDirectory = join(tmpdir(), `deskleaf-catalog-${await computeCacheKey()}`);
  if (existsSync(cacheDirectory)) {
    await cp(join(cacheDirectory, 'storage'), data.storageDirectory, { recursive: true });
    const json = await readFile(join(cacheDirectory, 'rows.json'), 'utf8');
    return restoreRows(data.databaseUrl, JSON.parse(json) as Record<string, string>);
  }
  await importSampleBooks(data);
  for (const bookId of (await getBookIdsByTitle(data.databaseUrl)).values()) {
    await ensureUnusedCodes(data, bookId, SEED_CODE_COUNT);
  }
  await saveCatalog(data, cacheDirectory);
}
