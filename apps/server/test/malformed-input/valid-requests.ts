import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { memberships } from '../../src/database/schema/classes.schema.js';
import { NEW_PASSWORD, PASSWORD } from '../support/accounts.js';
import { createBookCode } from '../support/catalog-factories.js';
import { buildHomework, getDateInDays, TIME_ZONE } from '../support/classroom.js';
import { createUser } from '../support/factories.js';
import { createAccount, createItemBody, type Fixture } from './fixture.js';
import type { RouteRequest } from './route-request.js';

type RequestFactories = Record<string, (fixture: Fixture) => RouteRequest | Promise<RouteRequest>>;

const DEVICE = { deviceName: 'Tablet', deviceKey: randomUUID() };
const requestId = randomUUID();
const SYNC_DEVICE = { deviceId: 'tablet', knownVersion: 0 };

function buildStudyPlan() {
  const steps = { isStudyPlan: true, steps: ['Read'], stepIds: [randomUUID()] };
  return buildHomework({ ...steps, createdDate: getDateInDays(0) });
}

const ACCOUNT_REQUESTS: RequestFactories = {
  getHealth: () => ({}),
  getOptions: () => ({}),
  signUp: () => {
    const profile = { email: `${randomUUID()}@example.com`, displayName: 'Ada', role: 'teacher' };
    return {
      body: { ...profile, password: PASSWORD, ...DEVICE, requestId, teacherCode: 'STAFFROOM' },
    };
  },
  signIn: async ({ server }) => ({
    body: { email: (await createAccount(server)).email, password: PASSWORD, ...DEVICE },
  }),
  signInWithCode: async ({ server }) => {
    const { id, email } = await createUser(server);
    const { code } = await server.app.get(SignInCodesRepository).issueCode(id, 'reset');
    return { body: { email, code, newPassword: NEW_PASSWORD, ...DEVICE, requestId } };
  },
  // No account has this address, so no email is sent.
  requestResetEmail: () => ({ body: { email: 'unknown@example.com', language: 'it', requestId } }),
  signOut: async ({ server }) => ({ user: await createUser(server) }),
  getProfile: ({ teacher }) => ({ user: teacher }),
  updateProfile: ({ teacher }) => ({ user: teacher, body: { displayName: 'Ada' } }),
  changePassword: async ({ server }) => ({
    user: await createAccount(server),
    body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, requestId },
  }),
  listDevices: ({ teacher }) => ({ user: teacher }),
  revokeSession: ({ teacher }) => ({ user: teacher, path: { id: randomUUID() } }),
  revokeByTokenHash: () => ({ body: { tokenHash: 'unknown' } }),
  checkExportAvailability: ({ student }) => ({ user: student }),
  exportAccount: ({ teacher }) => ({ user: teacher }),
  deleteAccount: async ({ server }) => ({
    user: await createAccount(server),
    body: { currentPassword: PASSWORD },
  }),
  getDeletionStatus: ({ teacher }) => ({ path: { profileId: teacher.id } }),
  issueResetCode: async ({ server, room, teacher, student: { id: studentId } }) => {
    const isStudent = eq(memberships.studentId, studentId);
    await server.database.update(memberships).set({ isFromRoster: true }).where(isStudent);
    return { user: teacher, path: { id: room.id, studentId } };
  },
};

const LIBRARY_REQUESTS: RequestFactories = {
  redeemCode: async ({ server, book }) => ({
    user: await createUser(server),
    body: { code: await createBookCode(server, book.id), requestId },
  }),
  getBook: ({ teacher, book }) => ({ user: teacher, path: { id: book.id } }),
  getBookText: ({ teacher, book }) => ({ user: teacher, path: { id: book.id } }),
  uploadFile: ({ teacher }) => ({
    user: teacher,
    path: { key: randomUUID() },
    query: { kind: 'audio' },
    header: { 'Content-Range': 'bytes 0-9/10' },
    body: Buffer.alloc(10),
  }),
  cancelUpload: ({ teacher }) => ({ user: teacher, path: { key: randomUUID() } }),
  downloadFile: ({ teacher, teacherAttachment: { fileKey: key } }) => ({
    user: teacher,
    path: { key },
    header: { Range: 'bytes=0-4' },
  }),
  getFileText: ({ teacher, teacherAttachment: { fileKey: key } }) => ({
    user: teacher,
    path: { key },
  }),
  downloadGame: ({ teacher, game: { key } }) => ({
    user: teacher,
    path: { key },
    header: { Range: 'bytes=0-4' },
  }),
  getLibrary: ({ teacher }) => ({ user: teacher }),
  createHandout: async ({ server, teacher }) => ({
    user: teacher,
    body: await createItemBody(server, teacher, 'handout'),
  }),
  renameHandout: ({ teacher, handout: { id } }) => ({
    user: teacher,
    path: { id },
    body: { title: 'Rain' },
  }),
  deleteHandout: ({ teacher, handout: { id } }) => ({ user: teacher, path: { id } }),
  createMediaItem: async ({ server, teacher }) => ({
    user: teacher,
    body: { ...(await createItemBody(server, teacher, 'audio')), durationSec: 5 },
  }),
  renameMediaItem: ({ teacher, media: { id } }) => ({
    user: teacher,
    path: { id },
    body: { title: 'Rain' },
  }),
  deleteMediaItem: ({ teacher, media: { id } }) => ({ user: teacher, path: { id } }),
  pushChanges: ({ teacher }) => {
    const id = randomUUID();
    const data = JSON.stringify({ tab: 'notebooks', name: 'Term', createdAt: 1 });
    const change = { type: 'collection', id, itemId: id, data, fields: ['name'], baseVersion: 0 };
    return { user: teacher, body: { ...SYNC_DEVICE, changes: [change] } };
  },
  pullRecords: ({ teacher, book }) => ({
    user: teacher,
    body: { ...SYNC_DEVICE, stream: 'annotations', cursor: 0, itemId: book.id },
  }),
};

const CLASS_REQUESTS: RequestFactories = {
  listClasses: ({ teacher }) => ({ user: teacher }),
  createClass: ({ teacher }) => ({
    user: teacher,
    body: { id: randomUUID(), name: 'Maths', schoolYear: '2026/27' },
  }),
  joinClass: async ({ server, room }) => ({
    user: await createUser(server),
    body: { joinCode: room.classRoom.joinCode },
  }),
  getClass: ({ teacher, room }) => ({ user: teacher, path: { id: room.id } }),
  updateClass: ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.id },
    body: { name: 'Maths', schoolYear: '2027/28', archived: false, joiningOpen: true },
  }),
  resetJoinCode: ({ teacher, room }) => ({ user: teacher, path: { id: room.id } }),
  updateMembership: ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.id, studentId: room.classmate.id },
    body: { isMuted: false },
  }),
  endMembership: ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.id, studentId: room.classmate.id },
  }),
  allowRejoin: async ({ teacher, room }) => {
    const student = await room.addStudent();
    await room.endMembership(teacher, student);
    return { user: teacher, path: { id: room.id, studentId: student.id } };
  },
  createGroup: async ({ server, teacher, student, room }) => {
    // Earlier requests would otherwise fill the class's limit of groups.
    for (const { id } of (await room.getClass(teacher)).groups) {
      await server.createClient(teacher).delete(`/groups/${id}`).expect(204);
    }
    const group = { name: 'Readers', studentIds: [student.id], focusNote: 'Spelling' };
    return { user: teacher, body: { id: randomUUID(), classId: room.id, ...group } };
  },
  updateGroup: ({ teacher, student, room }) => ({
    user: teacher,
    path: { id: room.group.id },
    body: { name: 'Readers', studentIds: [student.id], focusNote: 'Spelling' },
  }),
  deleteGroup: ({ teacher, room }) => ({ user: teacher, path: { id: room.group.id } }),
};

const MESSAGE_REQUESTS: RequestFactories = {
  listThreads: ({ teacher }) => ({ user: teacher }),
  updateThread: ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.classThreadId },
    body: { repliesEnabled: true },
  }),
  removeMessages: async ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.classThreadId },
    body: { messageIds: [(await room.sendMessage(teacher)).id] },
  }),
  markThreadRead: ({ student, homework: { threadId, sentAt } }) => ({
    user: student,
    path: { id: threadId },
    body: { sentAt },
  }),
  listMessages: ({ teacher, room }) => ({
    user: teacher,
    path: { id: room.classThreadId },
    query: { limit: 10 },
  }),
  sendMessage: ({ teacher, teacherAttachment, room }) => {
    const content = { text: 'Hello', attachments: [teacherAttachment], homework: buildStudyPlan() };
    return { user: teacher, body: { id: randomUUID(), ...room.classAudience, ...content } };
  },
  getMessage: ({ student, homework }) => ({ user: student, path: { id: homework.id } }),
  removeMessage: ({ teacher, homework }) => ({ user: teacher, path: { id: homework.id } }),
  lookUpMessages: ({ student, submission }) => ({
    user: student,
    body: { messageIds: [submission.id], attachmentIds: [randomUUID()] },
  }),
  retainBackup: ({ student, studentAttachment: { fileKey } }) => ({
    user: student,
    body: { fileKey },
  }),
  listOpenHomework: ({ student, homework }) => ({ user: student, query: { afterId: homework.id } }),
  correctHomework: ({ teacher, homework }) => ({
    user: teacher,
    path: { id: homework.id },
    body: { ...buildStudyPlan(), text: 'Corrected' },
  }),
  saveHomeworkProgress: ({ student, homework: { id, homework } }) => ({
    user: student,
    path: { id },
    body: {
      done: false,
      completedStepIds: homework.stepIds,
      addedStepIds: homework.stepIds,
      removedStepIds: [randomUUID()],
    },
  }),
  listSubmissions: ({ teacher, homework }) => ({ user: teacher, path: { id: homework.id } }),
  submitHomework: ({ student, studentAttachment, homework: { id, sentAt } }) => ({
    user: student,
    path: { id },
    body: { id: randomUUID(), attachments: [studentAttachment], submittedAt: sentAt },
  }),
  returnSubmission: ({ teacher, teacherAttachment, submission }) => ({
    user: teacher,
    path: { id: submission.id },
    body: { id: randomUUID(), text: 'Well done', attachments: [teacherAttachment] },
  }),
  getAgenda: ({ teacher, room }) => {
    const range = { startDate: getDateInDays(0), endDate: getDateInDays(30), timeZone: TIME_ZONE };
    return { user: teacher, query: { ...range, classId: room.id } };
  },
};

/** Creates a request that succeeds, by operation ID. A JSON body has every documented field. */
export const VALID_REQUESTS: RequestFactories = {
  ...ACCOUNT_REQUESTS,
  ...LIBRARY_REQUESTS,
  ...CLASS_REQUESTS,
  ...MESSAGE_REQUESTS,
};
