import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { attemptCounters } from '../../src/database/schema/attempts.schema.js';
import type { Message } from '../../src/modules/classroom/messages/dto/message.dto.js';
import { useTestClassroom } from '../support/classroom.js';
import { TestServer, useTestServer } from '../support/test-server.js';

const MAX_COUNT = 20;

const server = useTestServer();
const room = useTestClassroom(server);

describe('two instances', () => {
  const secondServer = new TestServer();
  beforeAll(() => secondServer.startAdditionalInstance(server));
  afterAll(() => secondServer.app.close());

  it("admit 20 of a student's concurrent messages to the class and a group", async () => {
    const sends = range(MAX_COUNT).flatMap(() => [
      room.requestSend(room.member),
      secondServer
        .createClient(room.member)
        .post('/messages')
        .send({ id: randomUUID(), ...room.groupAudience, text: 'Hello' }),
    ]);

    const responses = await Promise.all(sends);

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(MAX_COUNT);
  });
});

describe('a student who has sent 20 messages to the class', () => {
  let sentMessages: Message[];
  beforeEach(async () => {
    sentMessages = await Promise.all(range(MAX_COUNT).map(() => room.sendMessage(room.member)));
  });

  it('is told to retry within a minute', async () => {
    const { body } = await room.requestSend(room.member);

    expect(body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(body.details.retryAfterSec).toBeLessThanOrEqual(60);
  });

  it('can send again in the next window', async () => {
    await server.database.update(attemptCounters).set({ expiresAt: new Date(0) });

    await room.requestSend(room.member).expect(201);
  });

  it('can retry a stored message', async () => {
    await room.requestSend(room.member, { id: sentMessages[0]!.id }).expect(201);
  });

  it('can write to the teacher', async () => {
    await room.requestSend(room.member, room.getPrivateAudience(room.member)).expect(201);
  });

  it('can submit homework', async () => {
    await room.requestSubmission(room.member, await room.sendHomework()).expect(201);
  });
});
