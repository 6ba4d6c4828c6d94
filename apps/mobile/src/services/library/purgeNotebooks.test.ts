import { randomUUID } from 'node:crypto';

import { addLicence, addNotebook, createLicence } from '../../../test/libraryFixtures';
import { createTestContext } from '../../../test/testAccount';
import { hasAnnotations, saveAnnotationChange } from '../../database/annotationRepository';
import { findItem, updateItem } from '../../database/libraryRepository';
import { purgeExpiredNotebooks } from './purgeNotebooks';

const DAY_MS = 24 * 60 * 60 * 1000;

it.each([
  { dayCount: 29, isKept: true },
  { dayCount: 31, isKept: false },
])(
  'keeps a notebook and its notes $dayCount days after deletion: $isKept',
  async ({ dayCount, isKept }) => {
    const { database } = await createTestContext();
    const { id } = await addNotebook(database);
    const content = { kind: 'note', x: 0, y: 0, text: 'Revise' } as const;
    const added = [{ id: randomUUID(), pageIndex: 0, zIndex: 0, content }];
    await saveAnnotationChange(database, id, { pageIndex: 0, added, removed: [] });
    await updateItem(database, id, { deletedAt: Date.now() - dayCount * DAY_MS });

    await purgeExpiredNotebooks(database);

    expect((await findItem(database, 'notebook', id)) !== null).toBe(isKept);
    expect(await hasAnnotations(database, id)).toBe(isKept);
  },
);

it('keeps a book however long it has been hidden', async () => {
  const { database } = await createTestContext();
  const licence = createLicence();
  await addLicence(database, licence);
  await updateItem(database, licence.book.id, { deletedAt: Date.now() - 365 * DAY_MS });

  await purgeExpiredNotebooks(database);

  expect(await findItem(database, 'book', licence.book.id)).not.toBeNull();
});
