import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import type { Transaction } from '../../src/database/database.js';
import { MessagesRepository } from '../../src/modules/classroom/messages/messages.repository.js';
import { ThreadMembersRepository } from '../../src/modules/classroom/threads/thread-members.repository.js';
import { threads } from '../../src/database/schema/threads.schema.js';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const server = useTestServer();
const room = useTestClassroom(server);

afterEach(() => vi.restoreAllMocks());

async function hasBlockedStatement() {
  const { rows } = await server.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

/** Commits `applyChange` after the send has passed its checks and is waiting for the thread's lock. */
async function sendDuringChange(applyChange: (transaction: Transaction) => Promise<unknown>) {
  const { pendingResponse } = await server.database.transaction(async (transaction) => {
    await applyChange(transaction);
    const pendingResponse = room.requestSend(room.member).then((response) => response);
    await vi.waitUntil(hasBlockedStatement, WAIT_OPTIONS);
    return { pendingResponse };
  });
  return pendingResponse;
}

function removeFromClassThread(transaction: Transaction, studentId: string) {
  const members = server.app.get(ThreadMembersRepository);
  return members.removeStudents(transaction, room.classThreadId, [studentId]);
}

it("rejects a send that overlaps the sender's removal", async () => {
  const { body } = await sendDuringChange((transaction) =>
    removeFromClassThread(transaction, room.member.id),
  );

  expect(body).toMatchObject({ statusCode: 404, code: 'not_found' });
  expect(await room.listTexts(room.teacher)).toEqual([]);
});

it('rejects a send that overlaps turning replies off', async () => {
  const { body } = await sendDuringChange((transaction) =>
    transaction
      .update(threads)
      .set({ repliesEnabled: false })
      .where(eq(threads.id, room.classThreadId)),
  );

  expect(body).toMatchObject({ statusCode: 403, code: 'replies_disabled' });
  expect(await room.listTexts(room.teacher)).toEqual([]);
});

it("accepts a send that overlaps a classmate's removal", async () => {
  await sendDuringChange((transaction) => removeFromClassThread(transaction, room.classmate.id));

  expect(await room.listTexts(room.teacher)).toEqual(['Hello']);
});

it('returns 500 after three inserts that conflict', async () => {
  const repository = server.app.get(MessagesRepository);
  const insertMessage = vi.spyOn(repository, 'insertMessage').mockResolvedValue(undefined);

  await room.requestSend(room.member).expect(500);

  expect(insertMessage).toHaveBeenCalledTimes(3);
});

it('throws a constraint violation that a concurrent request does not explain', async () => {
  const id = randomUUID();
  const submittedAt = new Date().toISOString();

  const insert = server.app.get(MessagesRepository).insertMessage({
    id,
    threadId: room.classThreadId,
    senderId: room.member.id,
    kind: 'submission',
    text: '',
    attachments: [],
    submission: { id, homeworkId: randomUUID(), homeworkTitle: 'Missing', submittedAt },
  });

  await expect(insert).rejects.toMatchObject({ cause: { code: '23503' } });
});
