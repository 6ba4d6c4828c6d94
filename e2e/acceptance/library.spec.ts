import { createAccount, createBookCode, expect, test, unwrap } from '../support';
import { getShelfItem, openLibraryTab, submitBookCode } from '../support/library';

test('shows the empty hint with "New notebook" to a new student', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));

  await openLibraryTab(page, 'Notebooks');

  await expect(page.getByRole('heading', { name: 'No notebooks yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New notebook' })).toBeVisible();
});

test('lists a redeemed book with its title and subject in list view', async ({ device, page }) => {
  const code = await createBookCode('Science 6');
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Books');

  await submitBookCode(page, code.toLowerCase().replace(/..../g, '$& '));
  await page.getByRole('button', { name: 'List view' }).click();

  await expect(getShelfItem(page, 'Science 6')).toContainText('Science · Grade 6');
});

test('rejects a redeemed code with "Code already used" and adds no licence', async ({
  device,
  page,
}) => {
  const code = await createBookCode('Science 6');
  const classmate = await createAccount('student');
  await unwrap(classmate.api.POST('/codes/redeem', { body: { code } }));
  const student = await createAccount('student');
  await device.signIn(student);
  await openLibraryTab(page, 'Books');

  await submitBookCode(page, code);

  await expect(page.getByText('Code already used')).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
  expect((await unwrap(student.api.GET('/library'))).books).toEqual([]);
});
