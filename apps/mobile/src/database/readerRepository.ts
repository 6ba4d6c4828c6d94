import { and, eq, isNull } from 'drizzle-orm';

import type { Queryable } from './database';
import { libraryItems, notebooks } from './schema/library';

export async function findNotebookDocument(database: Queryable, itemId: string) {
  const [notebook] = await database
    .select({ title: libraryItems.title, pageCount: notebooks.pageCount, paper: notebooks.paper })
    .from(notebooks)
    .innerJoin(libraryItems, eq(libraryItems.id, notebooks.id))
    .where(and(eq(notebooks.id, itemId), isNull(libraryItems.deletedAt)));
  return notebook;
}
