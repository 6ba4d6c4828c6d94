import { expect, getSampleAccount, test } from '../support';
import { getHomeworkRow, openCalendarDay } from '../support/agenda';
import { getButton } from '../support/classes';
import { getShelfItem, openLibraryTab } from '../support/library';
import { openAttachment } from '../support/messages';
import { drawLineAt, handIn, openSetHomeworkSheet, returnWork } from '../support/submissions';

const HOMEWORK_TITLE = 'The water cycle';

// Each scenario continues from the one before.
test.describe.configure({ mode: 'serial' });

test('handing in', async ({ device, page, capture }) => {
  test.slow();
  await device.signIn(await getSampleAccount('sofia'));
  await getHomeworkRow(page, HOMEWORK_TITLE).click();
  await capture('hand-in-homework');
  await openAttachment(page, 'Water cycle diagram');
  await drawLineAt(page, { y: 0.4 });
  await capture('hand-in-reader');
  await getButton(page, 'Hand in').click();
  await capture('hand-in-sheet');
  await getButton(page, 'Close').click();
  await device.goOffline();
  await handIn(page);
  await getButton(page, 'Back').click();
  await capture('hand-in-offline');
  await device.goOnline();
  await expect(page.getByText('As you handed it in')).toBeVisible();
});

test('correcting', async ({ device, page, capture }) => {
  test.slow();
  await device.signIn(await getSampleAccount('teacher'));
  await getButton(page, 'See all: To correct · 4').scrollIntoViewIfNeeded();
  await capture('correct-desk');
  await getButton(page, /^Sofia.*The water cycle · /).click();
  await drawLineAt(page, { y: 0.5 });
  await capture('correct-reader');
  await returnWork(page, 'Good labels. Look again at where condensation happens.');
  await expect(page.getByText(/^Chiara.* · 1 of 3/)).toBeVisible();
  await getButton(page, 'Return').click();
  await capture('correct-return');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^See all: To correct/).click();
  await capture('correct-list');
  await getButton(page, /^Leila/).click();
  await capture('correct-recording');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getHomeworkRow(page, HOMEWORK_TITLE).click();
  await page.getByText('Returned · 1').scrollIntoViewIfNeeded();
  await capture('correct-audience');
  await getButton(page, 'Back').click();
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await openSetHomeworkSheet(page);
  await page.getByRole('radio', { name: /6B/ }).click();
  await capture('set-homework');
});

test('returned work', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await openCalendarDay(page);
  await getHomeworkRow(page, HOMEWORK_TITLE).click();
  await getButton(page, 'Hand in again').scrollIntoViewIfNeeded();
  await capture('hand-in-returned');
});
