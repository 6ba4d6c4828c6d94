import type { Queryable } from '@/database/database';
import { readingPreferences } from '@/database/schema/reading';

export type ReadingPreferences = Omit<typeof readingPreferences.$inferSelect, 'id'>;

export const DEFAULT_READING_PREFERENCES: ReadingPreferences = {
  fontSize: 20,
  lineSpacing: 1.6,
  font: 'legible',
  background: null,
  speechRate: 1,
};

export async function getReadingPreferences(database: Queryable): Promise<ReadingPreferences> {
  const [row] = await database.select().from(readingPreferences);
  return row ?? DEFAULT_READING_PREFERENCES;
}

export async function updateReadingPreferences(
  database: Queryable,
  changes: Partial<ReadingPreferences>,
): Promise<void> {
  await database
    .insert(readingPreferences)
    .values({ id: 1, ...DEFAULT_READING_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: readingPreferences.id, set: changes });
}
