import { createAccount, expect, getSampleAccount, test, unwrap } from '../support';
import { importStudent, submitSignInCode } from '../support/accountCodes';
import { getButton, openClassroom } from '../support/classes';

test('profile', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await device.openTab('Profile');
  await capture('profile');

  await getButton(page, /^Storage/).click();
  await expect(page.getByText('Notes and messages')).toBeVisible();
  await capture('profile-storage');
  await getButton(page, 'Back').click();

  await getButton(page, 'Open-source licences').click();
  await getButton(page, /^@babel\/runtime/).click();
  await capture('profile-licences');
});

test('account', async ({ device, page, capture }) => {
  const account = await createAccount('teacher', {
    displayName: 'Maria Francesca Alessandra Castiglioni della Rovere',
  });
  const { email, password, api } = account;
  await unwrap(api.POST('/auth/signin', { body: { email, password, deviceName: 'iPad Air' } }));
  await device.signIn(account);
  await device.openTab('Profile');
  await capture('profile-long-name');

  await getButton(page, 'Signed-in devices').click();
  await expect(page.getByText('iPad Air')).toBeVisible();
  await capture('profile-devices');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete my account').click();
  await capture('profile-delete');
  await getButton(page, 'Export my data first').click();
  await getButton(page, 'Create the file').click();
  await expect(getButton(page, 'Save or share')).toBeVisible();
  await capture('profile-export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  for (const label of ['Current password', 'New password', 'New password again']) {
    await page.getByLabel(label, { exact: true }).fill('another password');
  }
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await capture('profile-password');
});

test('codes', async ({ page, capture }) => {
  await capture('code-sign-in-entry');
  await page.route('**/auth/options', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { sendsResetEmail: true, requiresTeacherCode: true },
    }),
  );
  await getButton(page, /Create an account/).click();
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await expect(page.getByLabel('Teacher code')).toBeVisible();
  await capture('code-teacher-sign-up');
  await getButton(page, /Already have an account/).click();

  await getButton(page, 'Forgot your password?').click();
  await capture('code-forgot-password');
  await getButton(page, 'I have a code').click();
  await submitSignInCode(page, { email: 'sofia@school.example', code: 'K7QM-2XWD-9FHT' });
  await expect(page.getByText(/does not work/)).toBeVisible();
  await capture('code-refused');
});

test('reset code', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await importStudent(teacher.email);
  await openClassroom(device, teacher);
  await getButton(page, /^Manage/).click();
  await getButton(page, 'Options for Sofia Bianchi').click();
  await getButton(page, 'Reset password').click();
  await getButton(page, 'Create a code').click();
  await expect(page.getByText(/Works once/)).toBeVisible();
  await capture('code-for-student');
});
