import { insertBookContent, insertNewLicences } from '@/database/library/bookRepository';
import { listRecentItems } from '@/database/library/libraryRepository';
import { saveReadingPosition } from '@/database/reader/readingPositionRepository';
import { createTestContext } from '@test/testAccount';

import { describePosition } from './describeItem';

it.each([
  [['i', 'ii', '1', '2'], 'Page 1'],
  [['1', '2', '3', '4'], 'Page 3 of 4'],
  [null, '75% read'],
])('describes pageIndex 2 of a book with labels %j as %j', async (labels, expectedText) => {
  const { database } = await createTestContext();
  const details = { subject: 'Logic', grade: 6, language: 'en', coverKey: 'cover' };
  const book = { id: 'book', title: 'Logic', pageCount: 4, ...details };
  await insertNewLicences(database, [{ id: 'licence', addedAt: '2027-01-01', book }]);
  if (labels)
    await insertBookContent(database, 'book', { pages: labels.map((label) => ({ label })) });
  await saveReadingPosition(database, 'book', 2);

  const [item] = await listRecentItems(database, 1);

  expect(describePosition(item)).toBe(expectedText);
});
