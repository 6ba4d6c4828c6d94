import { describe, expect, it } from 'vitest';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('history', () => {
  it('pages backwards, oldest first within a page', async () => {
    for (const text of ['1', '2', '3']) await room.sendMessage(room.teacher, { text });

    const newest = await room.getPage(room.member, { limit: 2 });
    const older = await room.getPage(room.member, { limit: 2, before: newest.items[0]?.sentAt });

    expect(newest).toMatchObject({ items: [{ text: '2' }, { text: '3' }], hasMore: true });
    expect(older).toMatchObject({ items: [{ text: '1' }], hasMore: false });
  });

  it.each(['limit=0', 'limit=201', 'limit=x', 'since=yesterday', 'before=2027-02-30T00:00:00Z'])(
    'returns 422 for %s',
    async (query) => {
      const path = `/threads/${room.classThreadId}/messages?${query}`;

      expect((await server.createClient(room.member).get(path)).status).toBe(422);
    },
  );
});

describe('reading', () => {
  it("counts a student's reply as unread for everyone else", async () => {
    await room.sendMessage(room.member);

    expect(await room.getThread(room.teacher)).toMatchObject({ unreadCount: 1 });
    expect(await room.getThread(room.member)).toMatchObject({ unreadCount: 0 });
  });

  it('keeps earlier messages unread when the user sends one', async () => {
    await room.sendMessage(room.teacher);

    await room.sendMessage(room.member);

    expect(await room.getThread(room.member)).toMatchObject({ unreadCount: 1 });
  });

  it('never moves the read cursor back', async () => {
    const first = await room.sendMessage(room.teacher);
    const second = await room.sendMessage(room.teacher);
    await room.markRead(room.member, second);

    await room.markRead(room.member, first);

    expect(await room.getThread(room.member)).toMatchObject({ readAt: second.sentAt });
  });

  it('does not mark later messages read from a future timestamp', async () => {
    const { threadId } = await room.sendMessage(room.teacher);
    await room.markRead(room.member, { threadId, sentAt: new Date('2999-01-01').toISOString() });

    await room.sendMessage(room.teacher);

    expect(await room.getThread(room.member)).toMatchObject({ unreadCount: 1 });
  });

  it('shows the teacher who has read a message', async () => {
    const message = await room.sendMessage(room.teacher);

    await room.markRead(room.member, message);

    const { readBy } = await room.getMessage(room.teacher, message);
    expect(readBy.toSorted()).toEqual([room.teacher.id, room.member.id].toSorted());
    expect((await room.getThread(room.teacher)).readCursors).toContainEqual(
      expect.objectContaining({ studentId: room.member.id, readAt: message.sentAt }),
    );
  });

  it('shows a student no other reader', async () => {
    const message = await room.sendMessage(room.teacher);

    await room.markRead(room.member, message);

    expect((await room.getMessage(room.classmate, message)).readBy).toEqual([]);
    expect((await room.getThread(room.classmate)).readCursors).toEqual([]);
  });
});
