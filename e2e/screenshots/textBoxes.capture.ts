import { createAccount, expect, test } from '../support';
import { getButton } from '../support/classes';
import { drawWithFinger, selectTool, tapPageTarget } from '../support/reader';
import { pressReaderAction } from '../support/study';
import { getTextBoxInput, openFormHandout } from '../support/textBoxes';

test('filling in a worksheet', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openFormHandout(page);
  await selectTool(page, 'Text note');
  await drawWithFinger(page, [{ x: 0.75, y: 0.3 }]);
  await page.getByLabel('Note text').fill('Check the atlas');
  await page.getByRole('switch', { name: 'Collapse to an icon' }).click();
  await getButton(page, 'Done').click();
  await selectTool(page, 'Text box');
  await tapPageTarget(getButton(page, 'Fill in capital'));
  await getTextBoxInput(page).fill('Paris');
  await getButton(page, 'Done').click();
  await drawWithFinger(page, [{ x: 0.1, y: 0.46 }]);
  await getButton(page, 'Larger text').click();
  await getTextBoxInput(page).fill('Rivers give people water, and boats can carry their goods.');
  await capture('reader-text-box');

  await getButton(page, 'Done').click();
  await pressReaderAction(page, 'Export as PDF');
  await expect(page.getByLabel('From page')).toBeVisible();
  await capture('reader-export-range');
});
