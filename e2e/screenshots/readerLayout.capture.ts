import { test, VIEWPORTS } from '../support';
import { openWaterCyclePage } from '../support/extras';
import { selectFitMode } from '../support/reader';

test.use({ viewport: VIEWPORTS.landscape });

test('fit modes', async ({ device, page, capture }) => {
  await openWaterCyclePage(device);
  await page.getByRole('button', { name: /^Zoom/ }).click();
  await capture('reader-fit-modes');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await selectFitMode(page, 'Two pages');
  await capture('reader-two-pages');
});
