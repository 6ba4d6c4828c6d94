import { unwrap, type ApiClient, type Schemas } from '@deskleaf/api-client';

import { upsertClass, type ClassRoom } from '@/database/classes/classRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { assertOnline } from '@/services/common/connectivity';
import type { ClassroomSync } from '@/services/messages/catchUp/classroomSync';

type ClassAccount = Pick<AccountContext, 'api' | 'connectivity'> & { classroomSync: ClassroomSync };

/** Class changes are not queued, so they fail at once instead of waiting for a timeout. */
function getOnlineApi({ api, connectivity }: ClassAccount): ApiClient {
  assertOnline(connectivity);
  return api;
}

async function storeClass(account: ClassAccount, classRoom: ClassRoom): Promise<ClassRoom> {
  await account.classroomSync.applyClassChange((transaction) =>
    upsertClass(transaction, classRoom),
  );
  return classRoom;
}

function refreshClasses({ classroomSync }: ClassAccount): Promise<void> {
  return classroomSync.catchUp({ includeClasses: true });
}

export async function createClass(account: ClassAccount, body: Schemas['CreateClassRequest']) {
  return storeClass(account, await unwrap(getOnlineApi(account).POST('/classes', { body })));
}

export async function updateClass(
  account: ClassAccount,
  id: string,
  body: Schemas['UpdateClassRequest'],
) {
  const request = getOnlineApi(account).PATCH('/classes/{id}', { params: { path: { id } }, body });
  return storeClass(account, await unwrap(request));
}

export async function resetJoinCode(account: ClassAccount, id: string) {
  const params = { path: { id } };
  const request = getOnlineApi(account).POST('/classes/{id}/join-code', { params });
  return storeClass(account, await unwrap(request));
}

export async function joinClass(account: ClassAccount, joinCode: string) {
  const request = getOnlineApi(account).POST('/classes/join', { body: { joinCode } });
  return storeClass(account, await unwrap(request));
}

export async function setStudentMuted(
  account: ClassAccount,
  id: string,
  studentId: string,
  isMuted: boolean,
) {
  const request = getOnlineApi(account).PATCH('/classes/{id}/students/{studentId}', {
    params: { path: { id, studentId } },
    body: { isMuted },
  });
  return storeClass(account, await unwrap(request));
}

/** The teacher removes a student, or a student leaves by passing their own ID. */
export async function removeStudent(account: ClassAccount, id: string, studentId: string) {
  const params = { path: { id, studentId } };
  await unwrap(getOnlineApi(account).DELETE('/classes/{id}/students/{studentId}', { params }));
  await refreshClasses(account);
}

export async function allowRejoin(account: ClassAccount, id: string, studentId: string) {
  const params = { path: { id, studentId } };
  const api = getOnlineApi(account);
  await unwrap(api.DELETE('/classes/{id}/removed-students/{studentId}', { params }));
  await refreshClasses(account);
}

export async function createGroup(account: ClassAccount, body: Schemas['CreateGroupRequest']) {
  await unwrap(getOnlineApi(account).POST('/groups', { body }));
  await refreshClasses(account);
}

export async function updateGroup(
  account: ClassAccount,
  id: string,
  body: Schemas['UpdateGroupRequest'],
) {
  await unwrap(getOnlineApi(account).PATCH('/groups/{id}', { params: { path: { id } }, body }));
  await refreshClasses(account);
}

export async function deleteGroup(account: ClassAccount, id: string) {
  await unwrap(getOnlineApi(account).DELETE('/groups/{id}', { params: { path: { id } } }));
  await refreshClasses(account);
}
