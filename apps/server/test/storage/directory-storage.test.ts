import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll } from 'vitest';
import { DirectoryStorage } from '../../src/storage/directory-storage.js';
import { describeStorageContract } from './storage-contract.js';

const rootDirectory = await mkdtemp(join(tmpdir(), 'deskleaf-test-'));
afterAll(() => rm(rootDirectory, { recursive: true }));

async function listPaths(key: string) {
  const entries = await readdir(rootDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)))
    .filter((path) => path.includes(key));
}

describeStorageContract(() => new DirectoryStorage(rootDirectory), listPaths);
