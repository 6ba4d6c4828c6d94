import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createRateLimitedError } from '../src/modules/attempts/attempt-limit.js';
import { buildHomework, useTestClassroom } from './support/classroom.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('an error response', () => {
  it('has a specific reason beside its code and English message', async () => {
    const response = await server.createClient(room.teacher).get(`/classes/${randomUUID()}`);

    expect(response.body).toEqual({
      statusCode: 404,
      code: 'not_found',
      reason: 'class_not_found',
      message: 'This class is not available.',
    });
  });

  it('has the parameters of its message', () => {
    expect(createRateLimitedError(150).body).toMatchObject({
      params: { minuteCount: 3 },
      message: 'Too many attempts. Try again in 3 minutes.',
    });
  });

  it('has the reason and parameters of an invalid field', async () => {
    const response = await server
      .createClient(room.teacher)
      .patch('/auth/me')
      .send({ displayName: '' });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      reason: 'name_length',
      params: { maxLength: LIMITS.displayNameMaxLength },
    });
  });

  it('has the reason of an invalid nested field', async () => {
    const homework = buildHomework({ title: '' });
    const body = { id: randomUUID(), ...room.classAudience, text: '', homework };

    const response = await server.createClient(room.teacher).post('/messages').send(body);

    expect(response.body).toMatchObject({ reason: 'homework_title_length' });
  });

  it('has a generic reason for a field that users do not type', async () => {
    const body = { id: 'not-a-uuid', name: 'Maths', schoolYear: '2026/27' };

    const response = await server.createClient(room.teacher).post('/classes').send(body);

    expect(response.body).toMatchObject({ reason: 'field_invalid', message: 'id must be a UUID' });
  });
});
