import pg from 'pg';

import { getStack } from '../support/stack';

const TABLE_NAMES = ['sync_accounts', 'sync_devices', 'sync_records'];

export async function queryServer(text: string, values: unknown[]) {
  const client = new pg.Client(getStack().databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Copies one account's synced rows, and returns a function that puts the copy back. */
export async function backUpServer(ownerId: string) {
  const selectLists = TABLE_NAMES.map(
    (name) => `(select json_agg(t)::text from ${name} t where owner_id = $1) as ${name}`,
  );
  const [backup] = await queryServer(`select ${selectLists.join(', ')}`, [ownerId]);
  return async function restoreServer() {
    await queryServer('delete from sync_accounts where owner_id = $1', [ownerId]);
    for (const name of TABLE_NAMES) {
      const insert = `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`;
      await queryServer(insert, [backup[name]]);
    }
  };
}

/** Has the effect of restoring a backup from before the messages and their files existed. */
export async function loseMessages(threadId: string): Promise<void> {
  const files = await queryServer(
    `delete from attachments where message_id in (select id from messages where thread_id = $1)
     returning file_key, item_id`,
    [threadId],
  );
  const fileKeys = files.map((row) => row.file_key);
  await queryServer('delete from library_items where file_key = any($1)', [fileKeys]);
  await queryServer('delete from files where key = any($1)', [fileKeys]);
  await queryServer('delete from messages where thread_id = $1', [threadId]);
  await queryServer('update threads set restored_at = now(), clock_at = now() where id = $1', [
    threadId,
  ]);
}
