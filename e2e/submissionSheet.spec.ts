import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { expect, test, unwrap } from './support';
import { getHomeworkRow, postHomework } from './support/agenda';
import { getButton } from './support/classes';
import { createClassWithStudent, openAttachment } from './support/messages';
import { expectPage } from './support/reader';
import { drawLineAt, submitHomework } from './support/submissions';

const WORKSHEET_TITLE = 'Water cycle diagram';

async function openWorksheetHomework(device) {
  const { teacher, student, classId } = await createClassWithStudent();
  const attachments = [await uploadSampleFile(teacher, 'diagram')];
  const { id } = await postHomework(teacher, classId, { title: 'Rain' }, attachments);
  await device.signIn(student);
  await getHomeworkRow(device.page, 'Rain').click();
  return { teacher, student, id };
}

test('a second device submits the strokes that it has not pulled yet', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const { teacher, student, id } = await openWorksheetHomework(device);
  const secondDevice = await createDevice();
  // The periodic sync pulls nothing, so only the submission sheet can fetch the stroke.
  await secondDevice.page.route('**/sync/pull', (route) => {
    const { stream, itemId } = route.request().postDataJSON() ?? {};
    return stream === 'annotations' && !itemId ? route.fulfill({ status: 503 }) : route.continue();
  });
  await secondDevice.signIn(student);
  await getHomeworkRow(secondDevice.page, 'Rain').click();
  await openAttachment(page, WORKSHEET_TITLE);
  const push = page.waitForResponse(
    (response) => response.ok() && !!response.request().postData()?.includes('"annotation"'),
    { timeout: 60_000 },
  );
  await drawLineAt(page, { y: 0.3 });
  await push;

  await submitHomework(secondDevice.page);

  await expect
    .poll(() => unwrap(teacher.api.GET('/homework/{id}/submissions', { params: { path: { id } } })))
    .toMatchObject([
      { attachments: [{ title: WORKSHEET_TITLE, snapshotKey: expect.any(String) }] },
    ]);
});

test('the sheet warns of missing annotations when the server does not answer', async ({
  device,
  page,
}) => {
  await openWorksheetHomework(device);
  await device.holdRequests(/sync\/pull/);

  await getButton(page, 'Hand in').click();

  await expect(page.getByText('No writing on this device')).toBeVisible();
  await expect(page.getByText(/on another device may be missing/)).toBeVisible();
});

test('a blank worksheet opens from the sheet', async ({ device, page }) => {
  await openWorksheetHomework(device);
  await getButton(page, 'Hand in').click();

  await getButton(page, /You have not written on it yet/).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectPage(page, '1');
});
