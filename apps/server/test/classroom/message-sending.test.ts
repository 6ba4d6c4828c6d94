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

  it('returns already_sent to the retry of a sender who has left the group', async () => {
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
    const sends = Array.from({ length: 30 }, (_, index) =>
      room.sendMessage(index % 2 === 0 ? room.member : room.classmate),
    );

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

  it('rejects students but not the teacher', async () => {
    await requestRepliesOff(room.classThreadId).expect(200);

    expect((await room.requestSend(room.member)).body.code).toBe('replies_disabled');
    expect((await room.requestSend(room.teacher)).status).toBe(201);
  });

  it('is not possible in a private thread', async () => {
    const thread = await room.getThread(room.teacher, room.member.id);

    expect((await requestRepliesOff(thread.id)).body.code).toBe('private_thread');
  });
});

it.each(['teacher', 'member'] as const)(
  'answers a send by the %s with the message as it is read',
  async (sender) => {
    const message = await room.sendMessage(room[sender]);

    expect(message).toEqual(await room.getMessage(room[sender], message));
  },
);
