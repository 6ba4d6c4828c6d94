import { createAccount, expect, test, VIEWPORTS } from './support';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { createLine } from './support/pointers';
import { expectInk, expectNoInk } from './support/reader';
import { dragDivider, drawInPane, getPane, openBeside } from './support/workspace';

const LINE = createLine({ x: 0.3, y: 0.2 }, { x: 0.7, y: 0.2 });
const LINE_CENTER = { x: 0.5, y: 0.2 };

test.use({ viewport: VIEWPORTS.landscape });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Maths');
  await createNotebook(page, 'History');
  await getShelfItem(page, 'Maths').click();
  await openBeside(page, 'History');
});

test('undo acts on the pane that was touched last, and a rotation keeps both panes', async ({
  page,
}) => {
  await drawInPane(getPane(page, 'History'), LINE);
  await drawInPane(getPane(page, 'Maths'), LINE);
  await expect(page.getByRole('heading', { name: 'Maths' })).toBeVisible();
  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(getPane(page, 'History')).toBeHidden();
  await expectInk(page, LINE_CENTER);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expectNoInk(page, LINE_CENTER);
  await page.getByRole('button', { name: 'Switch to “History”' }).click();
  await expect(getPane(page, 'Maths')).toBeHidden();
  await expectInk(page, LINE_CENTER);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(getPane(page, 'Maths')).toBeVisible();
});

test('dragging the divider resizes the panes', async ({ page }) => {
  await dragDivider(page, 120);

  await expect
    .poll(async () => (await getPane(page, 'Maths').boundingBox())?.width)
    .toBeGreaterThan(VIEWPORTS.landscape.width / 2 + 80);
});
