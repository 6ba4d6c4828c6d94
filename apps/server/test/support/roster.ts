import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export const ROSTER_HEADER =
  'Student name,Student email,Class,School year,Teacher name,Teacher email,Books';

/** Returns the path of a file that is deleted after the current test. */
export async function writeRosterFile(content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'deskleaf-roster-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'roster.csv');
  await writeFile(path, content);
  return path;
}
