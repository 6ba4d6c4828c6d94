import { sql } from 'drizzle-orm';

import { createTestAccount } from '@test/testAccount';

import { selectOwnImageKeys } from './annotationImageRepository';

it('lists the image keys through the partial index, without reading the strokes', async () => {
  const { database } = await createTestAccount();

  const plan = await database.all(sql`explain query plan ${selectOwnImageKeys(database).getSQL()}`);

  expect(JSON.stringify(plan)).toContain('annotations_image_index');
});
