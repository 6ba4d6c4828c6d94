import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { addDays, getEndOfDay, getToday } from '../../src/common/calendar-dates.js';
import type { ClassRoom } from '../../src/modules/classroom/classes/dto/class-room.dto.js';
import type { Group } from '../../src/modules/classroom/groups/dto/group.dto.js';
import { homework } from '../../src/database/schema/homework.schema.js';
import type { Message, MessagePage } from '../../src/modules/classroom/messages/dto/message.dto.js';
import { messages } from '../../src/database/schema/messages.schema.js';
import type { Thread } from '../../src/modules/classroom/threads/dto/thread.dto.js';
import type { Audience } from '../../src/database/schema/threads.schema.js';
import { createUser, type TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

export const TIME_ZONE = 'Europe/Rome';

export function getDateInDays(dayCount: number, timeZone = TIME_ZONE) {
  return addDays(getToday(timeZone), dayCount);
}

/** Homework due tomorrow, unless `overrides` says otherwise. */
export function buildHomework(overrides: object = {}) {
  const dueDate = getDateInDays(1);
  const defaults = { title: 'The water cycle', dueDate, isStudyPlan: false, steps: [] };
  return { ...defaults, timeZone: TIME_ZONE, ...overrides };
}

export function buildAttachment(overrides: object) {
  return { type: 'handout', itemId: randomUUID(), title: 'Diagram', ...overrides };
}

/** A class with two students, set up through the API. Only `member` is in the group. */
export class TestClassroom {
  teacher!: TestUser;
  member!: TestUser;
  classmate!: TestUser;
  classRoom!: ClassRoom & { joinCode: string };
  group!: Group;
  classThreadId!: string;

  constructor(private readonly server: TestServer) {}

  get id() {
    return this.classRoom.id;
  }

  get classAudience(): Audience {
    return { classId: this.id, audienceType: 'class', audienceId: this.id };
  }

  get groupAudience(): Audience {
    return { classId: this.id, audienceType: 'group', audienceId: this.group.id };
  }

  getPrivateAudience(student: TestUser): Audience {
    return { classId: this.id, audienceType: 'student', audienceId: student.id };
  }

  requestJoin(student: TestUser, joinCode = this.classRoom.joinCode) {
    return this.server.createClient(student).post('/classes/join').send({ joinCode });
  }

  async addStudent(displayName = 'New student') {
    const student = await createUser(this.server, { displayName });
    await this.requestJoin(student).expect(200);
    return student;
  }

  async endMembership(caller: TestUser, student: TestUser) {
    const path = `/classes/${this.id}/students/${student.id}`;
    await this.server.createClient(caller).delete(path).expect(204);
  }

  requestUpdate(changes: object) {
    return this.server.createClient(this.teacher).patch(`/classes/${this.id}`).send(changes);
  }

  requestGroupUpdate(changes: object) {
    return this.server.createClient(this.teacher).patch(`/groups/${this.group.id}`).send(changes);
  }

  /** Sends to the whole class, unless `fields` has another audience. */
  requestSend(sender: TestUser, fields: object = {}) {
    const defaults = { id: randomUUID(), ...this.classAudience, text: 'Hello', attachments: [] };
    return this.server
      .createClient(sender)
      .post('/messages')
      .send({ ...defaults, ...fields });
  }

  async sendMessage(sender: TestUser, fields: object = {}): Promise<Message> {
    return (await this.requestSend(sender, fields).expect(201)).body;
  }

  async sendHomework(overrides: object = {}, fields: object = {}) {
    const request = { homework: buildHomework(overrides), ...fields };
    const message = await this.sendMessage(this.teacher, request);
    return { ...message, homework: message.homework! };
  }

  /** Has the effect of waiting until the homework is overdue. */
  async moveDueDateToYesterday({ id }: Message) {
    const dueDate = getDateInDays(-1);
    const deliverableUntil = getEndOfDay(dueDate, TIME_ZONE);
    await this.server.database.update(homework).set({ dueDate }).where(eq(homework.messageId, id));
    await this.server.database
      .update(messages)
      .set({ deliverableUntil })
      .where(eq(messages.id, id));
  }

  requestProgress(student: TestUser, { id }: Message, progress: object = { done: true }) {
    return this.server.createClient(student).patch(`/homework/${id}/done`).send(progress);
  }

  /** Submits a notebook, unless `fields` has other attachments. */
  requestSubmission(student: TestUser, { id }: Message, fields: object = {}) {
    const attachments = [buildAttachment({ type: 'notebook', paper: 'ruled', pageCount: 1 })];
    const request = { id: randomUUID(), submittedAt: new Date(), attachments, ...fields };
    return this.server.createClient(student).post(`/homework/${id}/submissions`).send(request);
  }

  async submitHomework(student: TestUser, message: Message, fields: object = {}): Promise<Message> {
    return (await this.requestSubmission(student, message, fields).expect(201)).body;
  }

  requestReturn({ id }: Message, fields: object = {}) {
    const request = { id: randomUUID(), text: 'Well done', ...fields };
    return this.server.createClient(this.teacher).post(`/submissions/${id}/return`).send(request);
  }

  requestCorrection({ id }: Message, changes: object) {
    const request = { timeZone: TIME_ZONE, ...changes };
    return this.server.createClient(this.teacher).patch(`/homework/${id}`).send(request);
  }

  async removeMessage({ id }: Message) {
    await this.server.createClient(this.teacher).delete(`/messages/${id}`).expect(204);
  }

  requestRemoval(removedMessages: Message[], threadId = this.classThreadId) {
    const messageIds = removedMessages.map(({ id }) => id);
    const path = `/threads/${threadId}/removals`;
    return this.server.createClient(this.teacher).post(path).send({ messageIds });
  }

  async setMuted(student: TestUser, isMuted: boolean) {
    const path = `/classes/${this.id}/students/${student.id}`;
    await this.server.createClient(this.teacher).patch(path).send({ isMuted }).expect(200);
  }

  async markRead(user: TestUser, { threadId, sentAt }: Pick<Message, 'threadId' | 'sentAt'>) {
    await this.server
      .createClient(user)
      .post(`/threads/${threadId}/read`)
      .send({ sentAt })
      .expect(204);
  }

  async getClass(user: TestUser): Promise<ClassRoom> {
    return (await this.server.createClient(user).get(`/classes/${this.id}`).expect(200)).body;
  }

  async listThreads(user: TestUser): Promise<Thread[]> {
    return (await this.server.createClient(user).get('/threads').expect(200)).body;
  }

  async getThread(user: TestUser, audienceId = this.id) {
    return (await this.listThreads(user)).find((thread) => thread.audienceId === audienceId)!;
  }

  async getMessage(user: TestUser, { id }: Message): Promise<Message> {
    return (await this.server.createClient(user).get(`/messages/${id}`).expect(200)).body;
  }

  async getPage(user: TestUser, query: object = {}): Promise<MessagePage> {
    const path = `/threads/${this.classThreadId}/messages`;
    return (await this.server.createClient(user).get(path).query(query).expect(200)).body;
  }

  async listTexts(user: TestUser, query: object = {}) {
    return (await this.getPage(user, query)).items.map((message) => message.text);
  }

  async setUp() {
    this.teacher = await createUser(this.server, { role: 'teacher', displayName: 'Ms Rinaldi' });
    const createResource = async (path: string, body: object) =>
      (await this.server.createClient(this.teacher).post(path).send(body).expect(201)).body;

    this.classRoom = await createResource('/classes', { name: 'Science', schoolYear: '2026/27' });
    this.member = await this.addStudent('Sofia');
    this.classmate = await this.addStudent('Luca');
    this.group = await createResource('/groups', {
      classId: this.id,
      name: 'Explorers',
      studentIds: [this.member.id],
      focusNote: 'Reading support',
    });
    this.classThreadId = (await this.getThread(this.teacher)).id;
  }
}

/** Gives each test of the enclosing file a new classroom, in the returned object. */
export function useTestClassroom(server: TestServer) {
  const classroom = new TestClassroom(server);
  beforeEach(() => classroom.setUp());
  return classroom;
}
