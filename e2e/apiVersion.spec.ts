import { createAccount, expect, test } from './support';
import { syncLibrary } from './support/backup';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  createClassWithStudent,
  getMessage,
  listMessageTexts,
  openThread,
  sendText,
} from './support/messages';
import { expectInk } from './support/reader';
import { drawLineAt } from './support/submissions';

test('an outdated app sends its queue after the update', async ({ device, page }) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await device.sendApiVersion(0);
  const rejection = page.waitForResponse((response) => response.url().endsWith('/messages'));
  await sendText(page, 'Sent after the update');
  expect((await rejection).status()).toBe(426);
  await expect(getMessage(page, 'Sent after the update')).toBeVisible();

  await device.clearFaults();
  await device.restart();

  await expect.poll(() => listMessageTexts(teacher, threadId)).toEqual(['Sent after the update']);
});

test.describe('an outdated app that asks for an update', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signIn(await createAccount('student'));
    await device.sendApiVersion(0);
    await device.restart();
    await openLibraryTab(page, 'Notebooks');
    await expect(page.getByRole('alert').last()).toContainText('Update Deskleaf');
    await createNotebook(page, 'Sums');
    await getShelfItem(page, 'Sums').click();
    await drawLineAt(page, { y: 0.3 });
  });

  test('keeps the Reader working', async ({ page }) => {
    await expectInk(page, { x: 0.5, y: 0.3 });
  });

  test('syncs its library and stops asking after the update', async ({ device, page }) => {
    await device.clearFaults();
    await device.restart();

    await openLibraryTab(page, 'Notebooks');
    await syncLibrary(page);
    await expect(page.getByText('Update Deskleaf')).toHaveCount(0);
  });
});
