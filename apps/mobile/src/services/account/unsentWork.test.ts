import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { installFakeServer } from '@test/fakeServer';
import { createTestAccount } from '@test/testAccount';

import { countUnsentWork, describeUnsentWork } from './unsentWork';

it('reports annotations that could not be written to the database', async () => {
  installFakeServer();
  const account = await createTestAccount();
  await account.database.run(sql`
    create temp trigger fail_insert before insert on annotations
    begin select raise(abort, 'database or disk is full'); end`);
  const content = { kind: 'note', x: 0, y: 0, text: 'Revise' } as const;
  const added = [{ id: randomUUID(), pageId: '0', zIndex: 1, content }];
  account.annotationWriter.saveChange(randomUUID(), { pageId: '0', added, removed: [] });

  const work = await countUnsentWork(account);
  await account.database.run(sql`drop trigger fail_insert`);

  expect(describeUnsentWork(work)).toBe('your latest writing');
});
