import type { Page } from '@playwright/test';

import { createAccount, type Device, expect, test, unwrap } from './support';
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

/** Creates a group with a message while the member's or the classmate's device is online. */
async function createGroupSeenBy(device: Device, viewer: 'member' | 'classmate') {
  const teacher = await createAccount('teacher');
  const [member, classmate] = [await createAccount('student'), await createAccount('student')];
  const { id: classId } = await createClassWithStudents(teacher, [member, classmate]);
  const page = await openClassroom(device, viewer === 'member' ? member : classmate);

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
  // The rename comes last and makes the device fetch everything that it may see.
  const params = { path: { id: classId } };
  await unwrap(teacher.api.PATCH('/classes/{id}', { params, body: { name: 'Science 7B' } }));
  await expect(page.getByRole('radio', { name: 'Science 7B' })).toBeVisible();
  return group;
}

test('a member’s device stores the group without its focus note', async ({ device, page }) => {
  await createGroupSeenBy(device, 'member');

  await expect(getThreadRow(page, GROUP_NAME)).toContainText(GROUP_MESSAGE);
  const memberStorage = await readDeviceStorage(page);
  expect(memberStorage.includes(GROUP_NAME), 'the member stores the group').toBe(true);
  expect(memberStorage.includes(FOCUS_NOTE), 'the member stores the note').toBe(false);
});

test('a classmate’s device stores nothing about the group', async ({ device, page }) => {
  const group = await createGroupSeenBy(device, 'classmate');

  await getButton(page, 'Class info').click();
  await expect(getButton(page, 'Leave class')).toBeVisible();
  await expect(page.getByText(/group|Reading support/i)).toHaveCount(0);
  const classmateStorage = await readDeviceStorage(page);
  const secrets = [GROUP_NAME, FOCUS_NOTE, GROUP_MESSAGE, group.id, group.threadId];
  expect(secrets.filter((secret) => classmateStorage.includes(secret))).toEqual([]);
});
