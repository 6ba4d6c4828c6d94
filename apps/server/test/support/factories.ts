import { randomUUID } from 'node:crypto';
import { profiles } from '../../src/database/schema/auth.schema.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { files } from '../../src/database/schema/files.schema.js';
import type { TestServer } from './test-server.js';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** A signed-in student, unless `overrides` gives another role. It has no usable password. */
export async function createUser(
  server: TestServer,
  overrides: Partial<typeof profiles.$inferInsert> = {},
) {
  const [profile] = await server.database
    .insert(profiles)
    .values({
      email: `${randomUUID()}@example.com`,
      passwordHash: '',
      displayName: 'Test user',
      role: 'student',
      ...overrides,
    })
    .returning();
  return { ...profile!, token: await server.app.get(SessionsService).issueToken(profile!.id) };
}

/** A complete, verified file: a one-page handout unless `overrides` says otherwise. */
export async function createFile(
  server: TestServer,
  overrides: Partial<typeof files.$inferInsert>,
  content = Buffer.from('0123456789'),
) {
  const [file] = await server.database
    .insert(files)
    .values({
      key: randomUUID(),
      kind: 'handout',
      sizeBytes: content.length,
      mimeType: 'application/pdf',
      extension: 'pdf',
      pages: [{ width: 595, height: 842 }],
      ...overrides,
    })
    .returning();
  await server.storage.writeObject(file!.key, content);
  return file!;
}
