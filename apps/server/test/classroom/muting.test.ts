import { beforeEach, describe, expect, it } from 'vitest';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('a muted student', () => {
  beforeEach(() => room.setMuted(room.member, true));

  it.each(['classAudience', 'groupAudience'] as const)('cannot send to the %s', async (name) => {
    const { body } = await room.requestSend(room.member, room[name]);

    expect(body).toMatchObject({ statusCode: 403, code: 'student_muted' });
    expect(await room.getThread(room.member, room[name].audienceId)).toMatchObject({
      canSend: false,
    });
  });

  it('can write to the teacher', async () => {
    await room.requestSend(room.member, room.getPrivateAudience(room.member)).expect(201);
  });

  it('can submit homework', async () => {
    await room.requestSubmission(room.member, await room.sendHomework()).expect(201);
  });

  it('does not affect a classmate', async () => {
    await room.requestSend(room.classmate).expect(201);
  });

  it('stays muted after leaving and rejoining', async () => {
    await room.endMembership(room.member, room.member);
    await room.requestJoin(room.member).expect(200);

    await room.requestSend(room.member).expect(403);
  });

  it('can send again once unmuted', async () => {
    await room.setMuted(room.member, false);

    await room.requestSend(room.member).expect(201);
  });

  it("is marked in the teacher's roster alone", async () => {
    expect((await room.getClass(room.teacher)).students).toMatchObject([
      { displayName: 'Luca', isMuted: false },
      { displayName: 'Sofia', isMuted: true },
    ]);
    expect(JSON.stringify(await room.getClass(room.classmate))).not.toContain('isMuted');
  });
});
