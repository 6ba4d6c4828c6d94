import { expect, getSampleAccount, test } from '../support';

test('update required', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await device.sendApiVersion(0);
  await device.restart();
  await expect(page.getByRole('alert')).toContainText('Update Deskleaf');
  await capture('update-desk');

  await device.openTab('Library');
  await capture('update-library');
});
