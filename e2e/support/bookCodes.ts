import { getBookIdsByTitle } from '../../dev/seed/sampleBooks';
import { createCodes } from '../../dev/stack/server';
import { getStack } from './stack';

// Starting the CLI dominates its run time, so each worker creates codes in batches.
const BATCH_SIZE = 50;
const unusedCodesByTitle = new Map<string, string[]>();

export async function getBookId(title: string): Promise<string> {
  const bookId = (await getBookIdsByTitle(getStack().databaseUrl)).get(title);
  if (!bookId) throw new Error(`The catalogue has no book with title "${title}"`);
  return bookId;
}

/** Returns an unused code for the book, such as "Science 6". */
export async function createBookCode(title: string): Promise<string> {
  const code = unusedCodesByTitle.get(title)?.pop();
  if (code) return code;
  unusedCodesByTitle.set(title, await createCodes(getStack(), await getBookId(title), BATCH_SIZE));
  return createBookCode(title);
}
