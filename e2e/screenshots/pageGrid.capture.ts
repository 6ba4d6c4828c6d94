import { expect, test } from '../support';
import { getDateFromToday } from '../support/agenda';
import { getButton } from '../support/classes';
import { chooseItemOption, getShelfItem, openLibraryTab } from '../support/library';
import { createClassWithStudent, postClassMessage } from '../support/messages';
import { syncWrittenNotebook } from '../sync/writtenNotebook';

test('page grid and chosen pages', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const homework = {
    title: 'Angles',
    dueDate: getDateFromToday(1),
    isStudyPlan: false,
    steps: [],
    timeZone: 'UTC',
  };
  await postClassMessage(teacher, classId, { text: '', homework });
  await syncWrittenNotebook(student, 'Maths', [300, 130, 0, 480, 40, ...Array(15).fill(0)]);
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await chooseItemOption(page, 'Maths', 'Cover colour');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await capture('library-cover-colour');
  await getButton(page, 'Save').click();

  await getShelfItem(page, 'Maths').click();
  await getButton(page, 'All pages').click();
  await getButton(page, 'Options for page 2').click();
  await page.getByRole('radio', { name: 'Squared paper' }).click();
  await expect(page.getByTestId('sketch-path')).toHaveCount(4);
  await capture('reader-page-grid');
  await getButton(page, 'Close').click();

  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  await getButton(page, /^Angles/).click();
  await expect(page.getByText('Choose pages')).toBeVisible();
  await capture('submission-notebook-pages');
  await getButton(page, /Choose pages/).click();
  await expect(page.getByTestId('sketch-path')).toHaveCount(4);
  await capture('submission-choose-pages');
});
