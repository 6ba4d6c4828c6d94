import { randomUUID } from 'node:crypto';

import { type Schemas, unwrap } from '@deskleaf/api-client';
import type { Page } from '@playwright/test';

import type { Account } from '../../dev/stack/api';
import type { Device } from './device';

/** Creates a class through the API, and has `students` join it. */
export async function createClassWithStudents(
  teacher: Account,
  students: Account[],
  name = 'Science 6B',
) {
  const body = { name, schoolYear: '2026/27' };
  const { id, joinCode = '' } = await unwrap(teacher.api.POST('/classes', { body }));
  for (const { api } of students) await unwrap(api.POST('/classes/join', { body: { joinCode } }));
  return { id, joinCode };
}

export function postMessage(
  sender: Account,
  message: Pick<Schemas['SendMessageRequest'], 'classId' | 'audienceType' | 'audienceId' | 'text'>,
) {
  const body = { id: randomUUID(), attachments: [], ...message };
  return unwrap(sender.api.POST('/messages', { body }));
}

export async function openClassroom(device: Device, account: Account): Promise<Page> {
  await device.signIn(account);
  await device.openTab('Classroom');
  return device.page;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A row's name is "<title>, <unread count>, <preview>, <time>". */
export function getThreadRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title},`));
}

export async function submitJoinCode(page: Page, joinCode: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Join code' }).fill(joinCode);
  await getButton(page, 'Join').click();
}
