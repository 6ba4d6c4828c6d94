import { describe, expect, it } from 'vitest';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('removing several messages', () => {
  it('gives each tombstone its own catch-up timestamp', async () => {
    const removed = [await room.sendMessage(room.member), await room.sendMessage(room.member)];
    const { updatedAt } = await room.sendMessage(room.member, { text: 'Kept' });

    await room.requestRemoval(removed).expect(204);

    const { items } = await room.getPage(room.classmate, { since: updatedAt });
    expect(new Set(items.map(({ changedAt }) => changedAt)).size).toBe(2);
    expect(await room.listTexts(room.classmate)).toEqual(['', '', 'Kept']);
  });

  it('changes nothing when the request is repeated', async () => {
    const message = await room.sendMessage(room.member);
    await room.requestRemoval([message]).expect(204);
    const tombstone = await room.getMessage(room.member, message);

    await room.requestRemoval([message]).expect(204);

    expect(await room.getMessage(room.member, message)).toEqual(tombstone);
  });

  it('ignores a message of another thread', async () => {
    const message = await room.sendMessage(room.member, room.groupAudience);

    await room.requestRemoval([message]).expect(204);

    expect(await room.getMessage(room.member, message)).toMatchObject({ removed: false });
  });
});

describe('removing', () => {
  it('returns a tombstone to students', async () => {
    const attachments = [buildAttachment({ type: 'notebook' })];
    const message = await room.sendHomework({}, { attachments });

    await room.removeMessage(message);

    const tombstone = { removed: true, text: '', attachments: [], homework: null };
    expect(await room.getMessage(room.member, message)).toMatchObject(tombstone);
  });

  it('returns the content to the teacher', async () => {
    const message = await room.sendHomework();

    await room.removeMessage(message);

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

  it('is rejected in an archived class', async () => {
    const { id } = await room.sendMessage(room.member);
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await server.createClient(room.teacher).delete(`/messages/${id}`)).status).toBe(409);
  });

  it('drops the message from the preview and the unread count', async () => {
    await room.removeMessage(await room.sendMessage(room.classmate));

    expect(await room.getThread(room.member)).toMatchObject({ unreadCount: 0, lastMessage: null });
  });

  it('previews a removed message for the teacher alone', async () => {
    await room.removeMessage(await room.sendMessage(room.member));

    expect((await room.getThread(room.teacher)).lastMessage).toMatchObject({ removed: true });
    expect((await room.getThread(room.member)).lastMessage).toBeNull();
  });
});
