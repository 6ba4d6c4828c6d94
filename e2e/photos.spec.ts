import { createAccount, expect, test, unwrap } from './support';
import { getDateFromToday, getHomeworkRow } from './support/agenda';
import { syncLibrary } from './support/backup';
import { getButton } from './support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { createClassWithStudent, postClassMessage } from './support/messages';
import {
  choosePhotos,
  dragCropEdge,
  LOCATION_TEXT,
  MARKER_COLOR,
  writePhoto,
} from './support/photos';
import { createLine } from './support/pointers';
import {
  drawWithFinger,
  drawWithStylus,
  expectInk,
  selectTool,
  waitUntilSaved,
} from './support/reader';

const HOMEWORK = {
  title: 'Rain',
  dueDate: getDateFromToday(1),
  isStudyPlan: false,
  steps: [],
  timeZone: 'Europe/Rome',
};
// A picture that is added at the page's centre spans 0.235 to 0.765 of its width, and 0.25 to 0.75 of its height.
const MARKER_POINT = { x: 0.3, y: 0.29 };
const STROKE_POINT = { x: 0.5, y: 0.33 };

async function addPicture(page) {
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Answers', { pageCount: 1 });
  await getShelfItem(page, 'Answers').click();
  await selectTool(page, 'Picture');
  await drawWithFinger(page, [{ x: 0.5, y: 0.5 }]);
  await choosePhotos(page, await writePhoto(page, 'page.jpg'));
  await getButton(page, 'Add to page').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('photos are submitted as a small upright PDF without their location', async ({
  device,
  page,
}) => {
  test.slow();
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postClassMessage(teacher, classId, { text: '', homework: HOMEWORK });
  await device.signIn(student);
  const photoPath = await writePhoto(page, 'page.jpg');
  await getHomeworkRow(page, 'Rain').click();

  await getButton(page, 'Hand in').click();
  await choosePhotos(page, photoPath, photoPath, photoPath);
  await getButton(page, 'Rotate page 2').click();
  await getButton(page, 'Crop page 3').click();
  await dragCropEdge(page, 'Right edge', { x: -60, y: 0 });
  await getButton(page, 'Done').click();
  await getButton(page, 'Add').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hand in', exact: true }).click();

  const listSubmissions = () =>
    unwrap(teacher.api.GET('/homework/{id}/submissions', { params: { path: { id } } }));
  await expect.poll(listSubmissions).toHaveLength(1);
  const [{ fileKey, pageSizes, sizeBytes }] = (await listSubmissions())[0].attachments;
  const [upright, rotated, cropped] = pageSizes.map(({ width, height }) => width / height);
  expect(upright).toBeCloseTo(3 / 4);
  expect(rotated).toBeCloseTo(4 / 3);
  expect(cropped).toBeLessThan(0.7);
  expect(sizeBytes).toBeLessThan(3 * 350_000);
  const params = { path: { key: fileKey } };
  const pdf = await unwrap(teacher.api.GET('/files/{key}', { params, parseAs: 'text' }));
  expect(pdf).not.toContain(LOCATION_TEXT);
});

test('a picture that is placed and written over offline reaches a second device', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const account = await createAccount('student');
  await device.signIn(account);
  await device.goOffline();
  await addPicture(page);
  await selectTool(page, 'Pen');
  await drawWithStylus(page, createLine({ ...STROKE_POINT, x: 0.1 }, { ...STROKE_POINT, x: 0.9 }));
  await waitUntilSaved(page);
  await expectInk(page, MARKER_POINT, MARKER_COLOR);

  await device.goOnline();
  await getButton(page, 'Back').click();
  await syncLibrary(page);
  const second = await createDevice();
  await second.signIn(account);
  await openLibraryTab(second.page, 'Notebooks');
  await getShelfItem(second.page, 'Answers').click();

  await expectInk(second.page, MARKER_POINT, MARKER_COLOR);
  await expectInk(second.page, STROKE_POINT);
});

test("the teacher can read the image of a submitted notebook's picture", async ({
  device,
  page,
}) => {
  test.slow();
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postClassMessage(teacher, classId, { text: '', homework: HOMEWORK });
  await device.signIn(student);
  await addPicture(page);

  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  const sheet = page.getByRole('dialog', { name: 'Hand in' });
  await sheet.getByRole('button', { name: /^Rain/ }).click();
  const requestPromise = page.waitForRequest(
    (request) =>
      request.method() === 'POST' && request.url().endsWith(`/homework/${id}/submissions`),
  );
  await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();
  const request = await requestPromise;
  await request.response();

  const params = { path: { key: request.postDataJSON().attachments[0].imageKeys[0] } };
  const { response } = await teacher.api.GET('/files/{key}', { params, parseAs: 'blob' });
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});
