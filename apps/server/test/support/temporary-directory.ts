import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

export type FileContents = Record<string, string | Uint8Array>;

/** A temporary directory that is deleted when the current test ends. */
export async function createDirectory(files: FileContents) {
  const directory = await mkdtemp(join(tmpdir(), 'deskleaf-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, name)), { recursive: true });
    await writeFile(join(directory, name), content);
  }
  return directory;
}
