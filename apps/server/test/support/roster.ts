import { join } from 'node:path';
import { createDirectory } from './temporary-directory.js';

export const ROSTER_HEADER =
  'Student name,Student email,Class,School year,Teacher name,Teacher email,Books';

/** Returns the path of a file that is deleted after the current test. */
export async function writeRosterFile(content: string | Buffer) {
  return join(await createDirectory({ 'roster.csv': content }), 'roster.csv');
}
