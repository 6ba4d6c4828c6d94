import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildAttachment, buildHomework, useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('sending', () => {
  it('returns the message with its thread and sender', async () => {
    const message = await room.sendMessage(room.member, { text: "'; drop table messages; <b>" });

    expect(message).toMatchObject({
      ...room.classAudience,
      threadId: room.classThreadId,
      senderName: 'Sofia',
      text: "'; drop table messages; <b>",
      updatedAt: message.sentAt,
      readBy: [room.member.id],
    });
  });

  it('answers already_sent to the retry of a sender who has left the group', async () => {
    const { id } = await room.sendMessage(room.member, room.groupAudience);
    await room.requestGroupUpdate({ studentIds: [] }).expect(200);

    const retry = await room.requestSend(room.member, { id, ...room.groupAudience });

    expect(retry.body).toMatchObject({ statusCode: 404, code: 'already_sent' });
  });

  it('stores one message when a send is retried after its response was dropped', async () => {
    const id = randomUUID();
    const first = await room.sendMessage(room.teacher, { id });

    const retry = await room.sendMessage(room.teacher, { id });

    expect(retry).toEqual(first);
    expect(await room.listTexts(room.member)).toEqual(['Hello']);
  });

  it('stores one message when retries race', async () => {
    const id = randomUUID();

    await Promise.all(Array.from({ length: 10 }, () => room.sendHomework({}, { id })));

    expect(await room.listTexts(room.member)).toEqual(['Hello']);
  });

  it('acknowledges a retry after the class was archived', async () => {
    const { id } = await room.sendMessage(room.member);
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await room.requestSend(room.member, { id })).status).toBe(201);
  });

  it("returns 409 for another sender's message ID", async () => {
    const { id } = await room.sendMessage(room.teacher);

    expect((await room.requestSend(room.member, { id })).status).toBe(409);
  });

  it('keeps the order of three threads across a restart', async () => {
    const audiences = [
      room.classAudience,
      room.groupAudience,
      room.getPrivateAudience(room.member),
    ];
    const sendToAll = (text: string) =>
      Promise.all(audiences.map((fields) => room.sendMessage(room.teacher, { ...fields, text })));
    await sendToAll('first');
    await server.restartApp();
    await sendToAll('second');

    for (const { threadId } of await sendToAll('third')) {
      const { body } = await server.createClient(room.member).get(`/threads/${threadId}/messages`);
      expect(body.items).toMatchObject([{ text: 'first' }, { text: 'second' }, { text: 'third' }]);
    }
  });

  it('gives concurrent messages distinct timestamps', async () => {
    const sends = Array.from({ length: 30 }, () => room.sendMessage(room.member));

    const timestamps = (await Promise.all(sends)).map((message) => message.sentAt);

    expect(new Set(timestamps).size).toBe(30);
  });

  it('accepts 2,000 emoji', async () => {
    expect((await room.requestSend(room.member, { text: '🌧'.repeat(2000) })).status).toBe(201);
  });

  it.each([
    ['blank text', { text: ' \n' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['a NUL character', { text: 'a\0' }],
    ['six attachments', { attachments: Array(6).fill(buildAttachment({ type: 'notebook' })) }],
    ['a null attachment', { attachments: [null] }],
    ['a nested attachment list', { attachments: [[]] }],
    ['homework as a list', { homework: [] }],
  ])('returns 422 for %s', async (_description, fields) => {
    expect((await room.requestSend(room.teacher, fields)).status).toBe(422);
  });

  it('returns 403 when a student sets homework', async () => {
    expect((await room.requestSend(room.member, { homework: buildHomework() })).status).toBe(403);
  });
});

describe('turning replies off', () => {
  function requestRepliesOff(threadId: string) {
    const request = server.createClient(room.teacher).patch(`/threads/${threadId}`);
    return request.send({ repliesEnabled: false });
  }

  it('refuses students but not the teacher', async () => {
    await requestRepliesOff(room.classThreadId).expect(200);

    expect((await room.requestSend(room.member)).body.code).toBe('replies_disabled');
    expect((await room.requestSend(room.teacher)).status).toBe(201);
  });

  it('is not possible in a private thread', async () => {
    const thread = await room.getThread(room.teacher, room.member.id);

    expect((await requestRepliesOff(thread.id)).body.code).toBe('private_thread');
  });
});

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

describe('removing', () => {
  it('leaves students a tombstone and the teacher the content', async () => {
    const attachments = [buildAttachment({ type: 'notebook' })];
    const message = await room.sendHomework({}, { attachments });

    await room.removeMessage(message);

    const tombstone = { removed: true, text: '', attachments: [], homework: null };
    expect(await room.getMessage(room.member, message)).toMatchObject(tombstone);
    expect(await room.getMessage(room.teacher, message)).toMatchObject({
      removed: true,
      text: 'Hello',
    });
  });

  it('works in the thread of a deleted group', async () => {
    const message = await room.sendMessage(room.member, room.groupAudience);
    await server.createClient(room.teacher).delete(`/groups/${room.group.id}`).expect(204);

    await room.removeMessage(message);

    expect(await room.getMessage(room.member, message)).toMatchObject({ removed: true });
  });

  it('is refused in an archived class', async () => {
    const { id } = await room.sendMessage(room.member);
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await server.createClient(room.teacher).delete(`/messages/${id}`)).status).toBe(409);
  });

  it('drops the message from the preview and the unread count', async () => {
    await room.removeMessage(await room.sendMessage(room.classmate));

    expect(await room.getThread(room.member)).toMatchObject({ unreadCount: 0, lastMessage: null });
  });
});

it('previews a removed message for the teacher alone', async () => {
  await room.removeMessage(await room.sendMessage(room.member));

  expect((await room.getThread(room.teacher)).lastMessage).toMatchObject({ removed: true });
  expect((await room.getThread(room.member)).lastMessage).toBeNull();
});
