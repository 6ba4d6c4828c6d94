import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/openapi/create-document.js';
import { buildAttachment, getDateInDays, TestClassroom, TIME_ZONE } from '../support/classroom.js';
import { createFile, createUser, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();
const room = new TestClassroom(server);

const ACTORS = ['teacher', 'otherTeacher', 'member', 'classmate', 'removed', 'anonymous'] as const;
type Actor = (typeof ACTORS)[number];
type Method = 'get' | 'post' | 'patch' | 'delete';

let users: Record<Exclude<Actor, 'anonymous'>, TestUser> & { anonymous?: undefined };
/** The values of the `:name` placeholders in the tables. */
let values: Record<string, unknown>;

// The removed student was in the group, and received its homework, before being removed.
async function setUpScenario() {
  await room.setUp();
  const { teacher, member, classmate } = room;
  const removed = await room.addStudent();
  const otherTeacher = await createUser(server, { role: 'teacher' });
  users = { teacher, otherTeacher, member, classmate, removed };
  await room.requestGroupUpdate({ studentIds: [member.id, removed.id] }).expect(200);

  const file = await createFile(server, { ownerId: teacher.id });
  const snapshot = await createFile(server, { ownerId: teacher.id, kind: 'annotationSnapshot' });
  const attachments = [buildAttachment({ fileKey: file.key, snapshotKey: snapshot.key })];
  const groupHomework = await room.sendHomework({}, { ...room.groupAudience, attachments });
  const submittedFile = await createFile(server, { ownerId: member.id });
  const submission = await room.submitHomework(member, groupHomework, {
    attachments: [buildAttachment({ fileKey: submittedFile.key })],
  });
  await room.endMembership(teacher, removed);

  values = {
    class: room.id,
    group: room.group.id,
    member: member.id,
    removed: removed.id,
    classThread: room.classThreadId,
    groupThread: room.group.threadId,
    privateThread: (await room.getThread(teacher, member.id)).id,
    homework: groupHomework.id,
    sentAt: groupHomework.sentAt,
    submission: submission.id,
    submittedFile: submittedFile.key,
    file: file.key,
    snapshot: snapshot.key,
    joinCode: room.classRoom.joinCode,
    newId: randomUUID(),
  };
}

beforeEach(setUpScenario);

function fillPlaceholders(template: string) {
  return template.replace(/:([a-z]\w+)/g, (match, name) => String(values[name] ?? match));
}

function requestRoute(actor: Actor, route: string, body?: object) {
  const [method, path] = route.split(' ') as [string, string];
  const agent = server.createClient(users[actor]);
  const request = agent[method.toLowerCase() as Method](fillPlaceholders(path));
  return body ? request.send(JSON.parse(fillPlaceholders(JSON.stringify(body)))) : request;
}

function buildMessage(audienceType: string, audienceId: string) {
  return { id: ':newId', classId: ':class', audienceType, audienceId, text: 'Hi', attachments: [] };
}

const AGENDA = `/agenda?startDate=${getDateInDays(0)}&endDate=${getDateInDays(2)}&timeZone=${TIME_ZONE}`;
const NEW_SUBMISSION = {
  id: ':newId',
  submittedAt: ':sentAt',
  attachments: [buildAttachment({ fileKey: ':file' })],
};
const NEW_RETURN = { id: ':newId', text: 'Well done' };
const NEW_GROUP = { classId: ':class', name: 'Inventors', studentIds: [':member'] };

// The statuses are in the order of ACTORS. A word after the path only labels the row.
// prettier-ignore
const ROUTES: [statuses: number[], route: string, body?: object][] = [
  [[200, 200, 200, 200, 200, 401], 'GET /classes'],
  [[201, 201, 403, 403, 403, 401], 'POST /classes', { name: 'Maths', schoolYear: '2026/27' }],
  [[403, 403, 200, 200, 403, 401], 'POST /classes/join', { joinCode: ':joinCode' }],
  [[200, 404, 200, 200, 404, 401], 'GET /classes/:class'],
  [[200, 404, 403, 403, 403, 401], 'PATCH /classes/:class', { name: 'Biology' }],
  [[200, 404, 403, 403, 403, 401], 'POST /classes/:class/join-code'],
  [[200, 404, 403, 403, 403, 401], 'PATCH /classes/:class/students/:member', { isMuted: true }],
  [[404, 404, 403, 403, 403, 401], 'PATCH /classes/:class/students/:removed', { isMuted: true }],
  [[204, 404, 204, 403, 403, 401], 'DELETE /classes/:class/students/:member'],
  [[404, 404, 403, 403, 404, 401], 'DELETE /classes/:class/students/:removed'],
  [[204, 404, 403, 403, 403, 401], 'DELETE /classes/:class/removed-students/:removed'],
  [[403, 404, 403, 403, 403, 401], 'POST /classes/:class/students/:member/reset-code'],
  [[404, 404, 403, 403, 403, 401], 'POST /classes/:class/students/:removed/reset-code'],
  [[201, 404, 403, 403, 403, 401], 'POST /groups', NEW_GROUP],
  [[200, 404, 403, 403, 403, 401], 'PATCH /groups/:group', { name: 'Inventors' }],
  [[204, 404, 403, 403, 403, 401], 'DELETE /groups/:group'],
  [[200, 200, 200, 200, 200, 401], 'GET /threads'],
  [[200, 404, 403, 403, 403, 401], 'PATCH /threads/:groupThread', { repliesEnabled: false }],
  [[200, 404, 200, 200, 404, 401], 'GET /threads/:classThread/messages'],
  [[200, 404, 200, 404, 404, 401], 'GET /threads/:groupThread/messages'],
  [[200, 404, 200, 404, 404, 401], 'GET /threads/:groupThread/messages?since=:sentAt'],
  [[200, 404, 200, 404, 404, 401], 'GET /threads/:privateThread/messages'],
  [[204, 404, 204, 404, 404, 401], 'POST /threads/:groupThread/read', { sentAt: ':sentAt' }],
  [[201, 404, 201, 201, 404, 401], 'POST /messages class', buildMessage('class', ':class')],
  [[201, 404, 201, 404, 404, 401], 'POST /messages group', buildMessage('group', ':group')],
  [[201, 404, 201, 404, 404, 401], 'POST /messages member', buildMessage('student', ':member')],
  [[409, 404, 404, 404, 409, 401], 'POST /messages removed', buildMessage('student', ':removed')],
  [[200, 404, 200, 404, 404, 401], 'GET /messages/:homework'],
  [[204, 404, 403, 403, 403, 401], 'DELETE /messages/:homework'],
  [[204, 404, 403, 403, 403, 401], 'POST /threads/:groupThread/removals', { messageIds: [':homework'] }],
  [[200, 200, 200, 200, 200, 401], 'GET /homework'],
  [[200, 404, 403, 403, 403, 401], 'PATCH /homework/:homework', { timeZone: TIME_ZONE, title: 'Rain' }],
  [[403, 403, 200, 404, 404, 401], 'PATCH /homework/:homework/done', { done: true }],
  [[403, 403, 201, 404, 404, 401], 'POST /homework/:homework/submissions', NEW_SUBMISSION],
  [[200, 404, 200, 404, 404, 401], 'GET /homework/:homework/submissions'],
  [[201, 404, 403, 403, 403, 401], 'POST /submissions/:submission/return', NEW_RETURN],
  [[200, 404, 200, 404, 404, 401], 'GET /messages/:submission'],
  [[200, 404, 200, 404, 404, 401], 'GET /files/:submittedFile'],
  [[200, 200, 200, 200, 200, 401], `GET ${AGENDA}`],
  [[200, 404, 200, 200, 404, 401], `GET ${AGENDA}&classId=:class`],
  [[200, 404, 200, 404, 404, 401], `GET ${AGENDA}&groupId=:group`],
  [[200, 404, 200, 404, 404, 401], 'GET /files/:file'],
  [[200, 404, 200, 404, 404, 401], 'GET /files/:snapshot'],
];

// prettier-ignore
const EVENTS: [event: string, recipients: Actor[], caller: Actor, route: string, body?: object][] = [
  ['message.new', ['teacher', 'member', 'classmate'], 'teacher', 'POST /messages class', buildMessage('class', ':class')],
  ['message.new', ['teacher', 'member'], 'member', 'POST /messages group', buildMessage('group', ':group')],
  ['message.new', ['teacher', 'member'], 'teacher', 'POST /messages member', buildMessage('student', ':member')],
  ['message.new', ['teacher', 'member'], 'member', 'POST /homework/:homework/submissions', NEW_SUBMISSION],
  ['message.new', ['teacher', 'member'], 'teacher', 'POST /submissions/:submission/return', NEW_RETURN],
  ['message.updated', ['teacher', 'member'], 'teacher', 'DELETE /messages/:homework'],
  ['message.updated', ['teacher', 'member'], 'teacher', 'PATCH /homework/:homework', { timeZone: TIME_ZONE, title: 'Rain' }],
  ['message.read', ['teacher', 'member'], 'member', 'POST /threads/:groupThread/read', { sentAt: ':sentAt' }],
  ['message.read', ['teacher'], 'teacher', 'POST /threads/:groupThread/read', { sentAt: ':sentAt' }],
  ['homework.done', ['teacher', 'member'], 'member', 'PATCH /homework/:homework/done', { done: true }],
  ['thread.updated', ['teacher', 'member'], 'teacher', 'PATCH /threads/:groupThread', { repliesEnabled: false }],
  ['group.updated', ['teacher', 'member'], 'teacher', 'POST /groups', NEW_GROUP],
  ['group.updated', ['teacher', 'member'], 'teacher', 'PATCH /groups/:group', { studentIds: [] }],
  ['group.updated', ['teacher', 'member'], 'teacher', 'DELETE /groups/:group'],
  ['class.updated', ['teacher', 'member', 'classmate'], 'teacher', 'PATCH /classes/:class', { archived: true }],
  ['class.updated', ['teacher'], 'teacher', 'POST /classes/:class/join-code'],
  ['class.updated', ['teacher', 'member', 'classmate'], 'teacher', 'DELETE /classes/:class/students/:member'],
  ['class.updated', ['teacher', 'member', 'classmate'], 'member', 'DELETE /classes/:class/students/:member'],
  ['class.updated', ['teacher', 'member'], 'teacher', 'PATCH /classes/:class/students/:member', { isMuted: true }],
  ['thread.updated', ['teacher', 'member'], 'teacher', 'POST /threads/:groupThread/removals', { messageIds: [':homework'] }],
  ['class.updated', ['teacher'], 'teacher', 'DELETE /classes/:class/removed-students/:removed'],
];

it('has a row for every classroom route in the OpenAPI document', () => {
  const coveredRoutes = ROUTES.map(([, route]) =>
    route.match(/^\w+ [^? ]+/)?.[0].replace(/:\w+/g, '{}'),
  );

  const documentedRoutes = Object.entries(createOpenApiDocument(server.app).paths)
    .filter(([path]) =>
      /^\/(classes|groups|threads|messages|homework|submissions|agenda)/.test(path),
    )
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (name) => `${name.toUpperCase()} ${path.replace(/{\w+}/g, '{}')}`,
      ),
    );

  expect(coveredRoutes).toEqual(expect.arrayContaining(documentedRoutes));
});

it.each(ROUTES)('returns %j from %s', async (expectedStatuses, route, body) => {
  const statuses = [];
  for (const actor of ACTORS) {
    const response = await requestRoute(actor, route, body);
    statuses.push(response.status);
    if (response.ok && !route.startsWith('GET')) await setUpScenario();
  }

  expect(statuses).toEqual(expectedStatuses);
});

it.each(['/classes', '/threads', '/homework', AGENDA])(
  'mentions the group in GET %s only to the teacher and its member',
  async (path) => {
    const informedActors = [];
    for (const actor of ACTORS) {
      const { text } = await requestRoute(actor, `GET ${path}`);
      if (text.includes(room.group.id)) informedActors.push(actor);
    }

    expect(informedActors).toEqual(['teacher', 'member']);
  },
);

it.each(EVENTS)('sends %s to %j when %s calls %s', async (...row) => {
  const [event, expectedRecipients, caller, route, body] = row;
  const sockets = await Promise.all(
    Object.entries(users).map(async ([actor, user]) => {
      const { drainFrames } = await openSocket(server, user!);
      await drainFrames();
      return { actor, drainFrames };
    }),
  );

  await requestRoute(caller, route, body);

  const receivedEvents: Record<string, string[]> = {};
  for (const { actor, drainFrames } of sockets) {
    const events = (await drainFrames()).map((frame) => frame.event);
    if (events.length > 0) receivedEvents[actor] = events;
  }
  const expectedEvents = expectedRecipients.map((name) => [name, expect.arrayContaining([event])]);
  expect(receivedEvents).toEqual(Object.fromEntries(expectedEvents));
});

it('rejects an anonymous socket', async () => {
  await expect(openSocket(server, { id: '', token: '' })).rejects.toThrow('401');
});
