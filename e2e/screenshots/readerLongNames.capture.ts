import { expect, test, VIEWPORTS } from '../support';
import { getButton } from '../support/classes';
import { openOwnedBook } from '../support/extras';
import { importLongNameBook, LONG_BOOK_TITLE, LONG_EXTRA_TITLE } from '../support/longNameBook';
import { selectFitMode, tapPageTarget } from '../support/reader';
import { openStudyTab, searchInItem } from '../support/study';

test.use({ viewport: VIEWPORTS.landscape });

test('book with long names', async ({ device, page, capture }, testInfo) => {
  await importLongNameBook(testInfo.outputPath('book'));
  await openOwnedBook(device, LONG_BOOK_TITLE);
  await selectFitMode(page, 'Whole page');
  await openStudyTab(page, 'Contents');
  await expect(page.getByText('No table of contents')).toBeVisible();
  await capture('study-no-contents');

  await getButton(page, 'Close').click();
  await searchInItem(page, '');
  await capture('study-item-search-start');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, `Listen: ${LONG_EXTRA_TITLE}`));
  await getButton(page, `Pause ${LONG_EXTRA_TITLE}`).click();
  await getButton(page, /^Open audio player/).click();
  await capture('audio-player-long-names');

  await getButton(page, 'Close').click();
  await getButton(page, 'Beyond the text').click();
  await expect(getButton(page, `Download ${LONG_EXTRA_TITLE}`)).toHaveCount(2);
  await capture('extras-long-names');
});
