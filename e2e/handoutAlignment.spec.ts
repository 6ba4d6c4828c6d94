import { createAccount, expect, test, VIEWPORTS } from './support';
import { createPdf, importHandouts, writeDeviceFile } from './support/imports';
import { getShelfItem, openLibraryTab } from './support/library';
import { createLine } from './support/pointers';
import { drawWithStylus, expectInk, getPageBox, jumpToPage, selectTool } from './support/reader';

const RED = [255, 0, 0];
const CROPPED = '/MediaBox [0 0 600 800] /CropBox [50 120 350 620]';

// A red square is centred on (125, 520): 25% from the crop box's left and 20% from its top.
const MARK_CONTENT = '1 0 0 rg 110 505 30 30 re f';
const PAGES = [
  { attributes: CROPPED, aspectRatio: 0.6, mark: { x: 0.25, y: 0.2 } },
  { attributes: `${CROPPED} /Rotate 90`, aspectRatio: 5 / 3, mark: { x: 0.8, y: 0.25 } },
  { attributes: `${CROPPED} /Rotate 180`, aspectRatio: 0.6, mark: { x: 0.75, y: 0.8 } },
  { attributes: `${CROPPED} /Rotate 270`, aspectRatio: 5 / 3, mark: { x: 0.2, y: 0.75 } },
  { attributes: '/MediaBox [25 320 525 720]', aspectRatio: 1.25, mark: { x: 0.2, y: 0.5 } },
];

test('ink stays on its mark on rotated, cropped and mixed-size pages', async ({ device, page }) => {
  const pdf = createPdf(PAGES.map(({ attributes }) => ({ attributes, content: MARK_CONTENT })));
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, await writeDeviceFile('Shapes.pdf', pdf));
  await getShelfItem(page, 'Shapes').click();

  for (const [pageIndex, { aspectRatio, mark }] of PAGES.entries()) {
    await jumpToPage(page, String(pageIndex + 1));
    const { width, height } = await getPageBox(page);
    expect(width / height).toBeCloseTo(aspectRatio, 2);
    await selectTool(page, 'Pen');
    await drawWithStylus(page, createLine({ x: 0.5, y: 0.5 }, mark));
  }
  await page.setViewportSize(VIEWPORTS.landscape);

  for (const [pageIndex, { mark }] of PAGES.entries()) {
    await jumpToPage(page, String(pageIndex + 1));
    await expectInk(page, mark, RED);
    await expectInk(page, mark);
  }
});
