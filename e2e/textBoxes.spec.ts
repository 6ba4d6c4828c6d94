import { createAccount, expect, test, VIEWPORTS } from './support';
import { getButton } from './support/classes';
import { getShelfItem, openLibraryTab } from './support/library';
import {
  addNote,
  drawWithFinger,
  getPageBox,
  jumpToPage,
  selectTool,
  tapPageTarget,
  waitUntilSaved,
} from './support/reader';
import { getTextBoxInput, openFormHandout } from './support/textBoxes';

test.use({ viewport: VIEWPORTS.tablet });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await device.goOffline();
  await openFormHandout(page);
});

test('an answer in a form field survives a rotation, a page turn and a restart', async ({
  device,
  page,
}) => {
  const answer = getButton(page, 'Text box: Paris, on the Seine');
  await tapPageTarget(getButton(page, 'Fill in capital'));
  await expect(getTextBoxInput(page)).toBeFocused();
  await page.keyboard.type('Paris');
  await page.setViewportSize(VIEWPORTS.landscape);
  await page.keyboard.type(', on the Seine');

  await jumpToPage(page, '2');
  await jumpToPage(page, '1');
  await waitUntilSaved(page);
  await device.restart();
  await openLibraryTab(page, 'Handouts');
  await getShelfItem(page, 'Geography').click();

  await expect(getButton(page, 'Fill in river')).toBeVisible();
  await expect(getButton(page, 'Fill in capital')).toBeHidden();
  const [pageBox, answerBox] = [await getPageBox(page), await answer.boundingBox()];
  expect(((answerBox?.y ?? 0) - pageBox.y) / pageBox.height).toBeCloseTo(195 / 800, 2);
});

test('a box that grows past the visible area stays in view', async ({ page }) => {
  await selectTool(page, 'Text box');
  await drawWithFinger(page, [{ x: 0.2, y: 0.8 }]);
  await expect(getTextBoxInput(page)).toBeFocused();

  await page.keyboard.insertText('Line\n'.repeat(20));

  await expect
    .poll(async () => (await getTextBoxInput(page).boundingBox())?.height)
    .toBeGreaterThan(400);
  await expect(getTextBoxInput(page)).toBeInViewport({ ratio: 1 });
});

test('a collapsed note hides its text', async ({ page }) => {
  await addNote(page, { x: 0.3, y: 0.6 }, 'Ask about the Loire');
  await tapPageTarget(getButton(page, 'Note: Ask about the Loire'));

  await page.getByRole('switch', { name: 'Collapse to an icon' }).click();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('note-card')).not.toContainText('Loire');
});
