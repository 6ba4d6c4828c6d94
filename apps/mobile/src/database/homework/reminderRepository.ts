import type { Queryable } from '@/database/database';
import { reminderSettings } from '@/database/schema/reminders';

export async function areRemindersEnabled(database: Queryable): Promise<boolean> {
  const [settings] = await database.select().from(reminderSettings);
  return settings?.isEnabled ?? true;
}

export async function saveRemindersEnabled(database: Queryable, isEnabled: boolean): Promise<void> {
  await database
    .insert(reminderSettings)
    .values({ id: 1, isEnabled })
    .onConflictDoUpdate({ target: reminderSettings.id, set: { isEnabled } });
}
