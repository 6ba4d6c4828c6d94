import { expect, test } from '../support';
import { getButton } from '../support/classes';
import { expectPlaybackToAdvance, openWaterCyclePage } from '../support/extras';
import { turnToPage } from '../support/reader';

test('keeps playing a listen extra of page 4 on page 5', async ({ device, page }) => {
  await openWaterCyclePage(device);
  await getButton(page, 'Beyond the text').click();

  await page
    .getByRole('group', { name: 'Listen' })
    .getByRole('button', { name: /^The journey of a raindrop/ })
    .click();
  await expectPlaybackToAdvance(page, 'audio');
  await getButton(page, 'Close').click();
  await turnToPage(page, '5');

  await expect(getButton(page, 'Watch: Ten kinds of cloud')).toBeHidden();
  await expect(getButton(page, 'Pause The journey of a raindrop')).toBeVisible();
  await expectPlaybackToAdvance(page, 'audio');
});
