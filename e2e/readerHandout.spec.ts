import { createAccount, expect, test, VIEWPORTS } from './support';
import { createPdf, importHandouts, writeDeviceFile } from './support/imports';
import { getShelfItem, openLibraryTab } from './support/library';
import { createLine } from './support/pointers';
import {
  drawWithStylus,
  expectInk,
  getPageBox,
  jumpToPage,
  selectTool,
  selectZoom,
} from './support/reader';

const CENTER = { x: 0.5, y: 0.5 };
const RED_SQUARE_AT_CENTER = '1 0 0 rg 190 290 20 20 re f';

test.use({ viewport: VIEWPORTS.tablet });

test('ink keeps its position on a rotated handout page when zoomed', async ({ device, page }) => {
  const pdf = createPdf([
    { attributes: '/MediaBox [0 0 400 600]' },
    { attributes: '/MediaBox [0 0 400 600] /Rotate 90', content: RED_SQUARE_AT_CENTER },
  ]);
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, await writeDeviceFile('Worksheet.pdf', pdf));
  await getShelfItem(page, 'Worksheet').click();
  await jumpToPage(page, '2');
  await selectTool(page, 'Pen');
  await drawWithStylus(page, createLine({ x: 0.3, y: 0.5 }, CENTER));

  await selectZoom(page, 300);

  const { width, height } = await getPageBox(page);
  expect(width / height).toBeCloseTo(1.5);
  await expectInk(page, { x: 0.495, y: 0.5 });
  await expectInk(page, { x: 0.51, y: 0.5 }, [255, 0, 0]);
});
