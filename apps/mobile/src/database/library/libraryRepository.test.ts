import { readingPositions } from '@/database/schema/library';
import { addLicence, addNotebook, createLicence } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { countItemsByType, listRecentItems, updateItem } from './libraryRepository';

it('lists opened items of every type, the latest first, before unopened ones', async () => {
  const { database } = await createTestContext();
  const licence = createLicence({ title: 'Science 6' });
  await addLicence(database, licence);
  const notebook = await addNotebook(database, { title: 'Geometry' });
  await addNotebook(database, { title: 'Unopened' });
  await database.insert(readingPositions).values([
    { itemId: licence.book.id, pageId: '2', openedAt: 1 },
    { itemId: notebook.id, pageId: '5', openedAt: 2 },
  ]);

  expect(await listRecentItems(database, 10)).toMatchObject([
    { title: 'Geometry', pageIndex: 5 },
    { title: 'Science 6', pageIndex: 2 },
    { title: 'Unopened', pageIndex: null },
  ]);
});

it('leaves deleted items out of the recent items and the counts', async () => {
  const { database } = await createTestContext();
  const { id } = await addNotebook(database);

  await updateItem(database, id, { deletedAt: 1 });

  expect(await listRecentItems(database, 10)).toEqual([]);
  expect(await countItemsByType(database)).toEqual({});
});
