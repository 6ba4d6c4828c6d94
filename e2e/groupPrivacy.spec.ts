import type { Page } from '@playwright/test';

import { createAccount, expect, test, unwrap } from './support';
import {
  createClassWithStudents,
  getButton,
  getThreadRow,
  openClassroom,
  postMessage,
} from './support/classes';

const GROUP_NAME = 'Reading support';
const FOCUS_NOTE = 'Needs shorter texts';
const GROUP_MESSAGE = 'Meet in the library';

/** Returns the raw bytes of the device's databases and files, and its key-value storage. */
function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const contents = [JSON.stringify(localStorage)];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle instanceof FileSystemFileHandle)
          contents.push(await (await handle.getFile()).text());
        else directories.push(handle as FileSystemDirectoryHandle);
      }
    }
    return contents.join('\n');
  });
}

test('a group leaves no trace on a classmate’s device, nor its focus note on a member’s', async ({
  createDevice,
}) => {
  const teacher = await createAccount('teacher');
  const [member, classmate] = [await createAccount('student'), await createAccount('student')];
  const { id: classId } = await createClassWithStudents(teacher, [member, classmate]);
  const memberPage = await openClassroom(await createDevice(), member);
  const classmatePage = await openClassroom(await createDevice(), classmate);

  const body = {
    classId,
    name: GROUP_NAME,
    focusNote: FOCUS_NOTE,
    studentIds: [member.profile.id],
  };
  const group = await unwrap(teacher.api.POST('/groups', { body }));
  await postMessage(teacher, {
    classId,
    audienceType: 'group',
    audienceId: group.id,
    text: GROUP_MESSAGE,
  });
  // The rename comes last and makes both devices fetch everything that they may see.
  const params = { path: { id: classId } };
  await unwrap(teacher.api.PATCH('/classes/{id}', { params, body: { name: 'Science 7B' } }));
  for (const page of [memberPage, classmatePage])
    await expect(page.getByRole('radio', { name: 'Science 7B' })).toBeVisible();

  await expect(getThreadRow(memberPage, GROUP_NAME)).toContainText(GROUP_MESSAGE);
  const memberStorage = await readDeviceStorage(memberPage);
  expect(memberStorage.includes(GROUP_NAME), 'the member stores the group').toBe(true);
  expect(memberStorage.includes(FOCUS_NOTE), 'the member stores the note').toBe(false);

  await getButton(classmatePage, 'Class info').click();
  await expect(getButton(classmatePage, 'Leave class')).toBeVisible();
  await expect(classmatePage.getByText(/group|Reading support/i)).toHaveCount(0);
  const classmateStorage = await readDeviceStorage(classmatePage);
  const secrets = [GROUP_NAME, FOCUS_NOTE, GROUP_MESSAGE, group.id, group.threadId];
  expect(secrets.filter((secret) => classmateStorage.includes(secret))).toEqual([]);
});
