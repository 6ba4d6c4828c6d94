import type { Schemas } from '@deskleaf/api-client';
import { eq, notInArray } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { renameSender } from '@/database/messages/messageRepository';
import { classes } from '@/database/schema/classroom';
import { qualifyDuplicateNames } from '@/utils/classes/personNames';
import { compareNames } from '@/utils/common/compare';

export type ClassRoom = Schemas['ClassRoom'];

/** Returns the classes by name, archived ones included, with students of one name told apart. */
export async function listClasses(database: Queryable): Promise<ClassRoom[]> {
  const rows = await database.select().from(classes);
  return rows
    .map((row) => qualifyDuplicateNames(row.data))
    .sort((first, second) => compareNames(first.name, second.name));
}

function getNamesById({ teacherId, teacherName, students, removedStudents = [] }: ClassRoom) {
  const namesById = new Map([[teacherId, teacherName]]);
  for (const { id, displayName } of [...students, ...removedStudents])
    namesById.set(id, displayName);
  return namesById;
}

/** A rename does not change a message on the server, so catch-up does not fetch it again. */
async function applyRenames(database: Queryable, data: ClassRoom): Promise<void> {
  const [stored] = await database.select().from(classes).where(eq(classes.id, data.id));
  if (!stored) return;
  const storedNames = getNamesById(stored.data);
  for (const [id, name] of getNamesById(data)) {
    if (storedNames.get(id) !== name) await renameSender(database, id, name);
  }
}

export async function upsertClass(database: Queryable, data: ClassRoom): Promise<void> {
  await applyRenames(database, data);
  await database
    .insert(classes)
    .values({ id: data.id, data })
    .onConflictDoUpdate({ target: classes.id, set: { data } });
}

export async function replaceClasses(transaction: Queryable, items: ClassRoom[]): Promise<void> {
  const classIds = items.map(({ id }) => id);
  await transaction.delete(classes).where(notInArray(classes.id, classIds));
  for (const item of items) await upsertClass(transaction, item);
}
