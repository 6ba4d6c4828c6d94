import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { escapeIdentifier } from 'pg';

import { getBookIdsByTitle, importSampleBooks, listSampleBooks } from './sampleBooks';
import { ensureUnusedCodes } from './seedLicences';
import { queryRows } from '../stack/database';
import { SERVER_DIRECTORY } from '../stack/paths';
import type { ServerData } from '../stack/server';

const SEED_CODE_COUNT = 10;

// The server code that determines the result of an import. A change to it invalidates the cache.
const IMPORTER_FILE_PATTERN = /\/(book-import|pdf|storage)\/|\/(catalog|files)\.schema\.ts$/;

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return files.map((file) => join(file.parentPath, file.name)).sort();
}

async function computeCacheKey(): Promise<string> {
  const serverPaths = await listFiles(join(SERVER_DIRECTORY, 'src'));
  const bookPaths = await Promise.all(
    listSampleBooks().map(({ directory }) => listFiles(directory)),
  );
  const importerPaths = serverPaths.filter((path) => IMPORTER_FILE_PATTERN.test(path));
  const hash = createHash('sha256');
  for (const path of [...importerPaths, ...bookPaths.flat()]) hash.update(await readFile(path));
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
