import { createAccount, expect, test } from '../support';
import { getButton } from '../support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { choosePhotos, dragCropEdge, writePhoto } from '../support/photos';
import { createLine } from '../support/pointers';
import { drawWithFinger, drawWithStylus, selectTool } from '../support/reader';

const LINES = ['3/4 + 1/8', '= 6/8 + 1/8', '= 7/8'];

test.beforeEach(async ({ device }) => device.signIn(await createAccount('student')));

test('photos as a handout', async ({ page, capture }) => {
  const photoPath = await writePhoto(page, 'page.jpg', LINES);
  await openLibraryTab(page, 'Handouts');
  await getButton(page, 'Import').click();
  await capture('handout-sources');

  // Granting nothing denies every permission.
  await page.context().grantPermissions([]);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await capture('photos-denied');

  await choosePhotos(page, photoPath, photoPath);
  await getButton(page, 'Rotate page 2').click();
  await getButton(page, 'Crop page 1').click();
  await dragCropEdge(page, 'Bottom edge', { x: 0, y: -60 });
  await dragCropEdge(page, 'Right edge', { x: -40, y: 0 });
  await capture('photos-crop');
  await getButton(page, 'Done').click();
  await capture('photos-pages');
});

test('a picture on a notebook page', async ({ page, capture }) => {
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Fractions');
  await getShelfItem(page, 'Fractions').click();
  await selectTool(page, 'Picture');
  await drawWithFinger(page, [{ x: 0.5, y: 0.3 }]);
  await choosePhotos(page, await writePhoto(page, 'page.jpg', LINES));
  await getButton(page, 'Add to page').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await selectTool(page, 'Pen');
  await drawWithStylus(page, createLine({ x: 0.2, y: 0.36 }, { x: 0.6, y: 0.36 }));
  await capture('reader-picture');
});
