import { expect, test } from '../support';
import { openLibraryTab } from '../support/library';
import { createClassWithStudent } from '../support/messages';

test('an unfinished first sync', async ({ device, page, capture }) => {
  const { student } = await createClassWithStudent();
  await device.failRequests(/\/(sync\/pull|homework)$/);
  await device.signIn(student);
  await expect(page.getByText('Your library has not loaded yet.')).toBeVisible();
  await expect(page.getByText('Your classes have not loaded yet.')).toHaveCount(2);
  await capture('desk-first-sync-failed');

  await openLibraryTab(page, 'Notebooks');
  await expect(
    page.getByRole('heading', { name: 'Your library has not loaded yet' }),
  ).toBeVisible();
  await capture('library-first-sync-failed');
});
