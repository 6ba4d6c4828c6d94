import { createAccount, expect, test, VIEWPORTS } from '../support';
import { getButton } from '../support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { jumpToPage } from '../support/reader';
import { drawAndHold, selectClipRegion, sendClip, showRuler } from '../support/shapes';
import { pressReaderAction } from '../support/study';

const TRIANGLE = [
  { x: 0.14, y: 0.42 },
  { x: 0.4, y: 0.425 },
  { x: 0.135, y: 0.28 },
  { x: 0.14, y: 0.415 },
];
const ARROW = [
  { x: 0.43, y: 0.35 },
  { x: 0.63, y: 0.35 },
  { x: 0.6, y: 0.335 },
  { x: 0.63, y: 0.35 },
  { x: 0.6, y: 0.365 },
];
const CIRCLE = Array.from({ length: 17 }, (_, index) => ({
  x: 0.8 + 0.1 * Math.cos(index * 0.39),
  y: 0.35 + 0.068 * Math.sin(index * 0.39),
}));

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test('clip, shapes and ruler', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'My experiments', { paper: 'Squared' });
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await selectClipRegion(page, { x: 0.06, y: 0.74 }, { x: 0.94, y: 0.92 });
  await capture('reader-clip-target');

  await sendClip(page, 'My experiments');
  await expect(page.getByTestId('clip-page').first()).toBeVisible();
  for (const shape of [TRIANGLE, ARROW, CIRCLE]) await drawAndHold(page, shape);
  await showRuler(page);
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('reader-clip-shapes');
});

test('shapes from the menu', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry', { paper: 'Squared' });
  await getShelfItem(page, 'Geometry').click();
  for (const shape of ['Triangle', 'Rectangle']) {
    await pressReaderAction(page, 'Add a shape');
    await getButton(page, shape).click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('reader-shape-added');

  await pressReaderAction(page, 'Add a shape');
  await expect(getButton(page, 'Ellipse')).toBeVisible();
  await capture('reader-shape-list');
});
