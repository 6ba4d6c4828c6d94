import { screen, waitFor } from '@testing-library/react-native';

import { createAttachmentScenario } from '@test/attachmentScenario';
import { renderWithAccount } from '@test/testAccount';

import { ClipView } from './ClipView';

const REGION = { x: 1000, y: 2000, width: 5000, height: 1000 };

function renderClip(account, itemType, itemId) {
  const source = { itemType, itemId, pageIndex: 0, pageLabel: '1', title: 'Sums', region: REGION };
  const content = { kind: 'clip', ...REGION, source };
  renderWithAccount(account, <ClipView content={content} size={{ width: 500, height: 100 }} />);
}

it('shows a placeholder for a book without a licence', async () => {
  const { account } = await createAttachmentScenario();

  renderClip(account, 'book', 'unlicensed');

  expect(await screen.findByText('This clip is from a book that you do not have.')).toBeTruthy();
});

it("shows a sent clip's region from the reader's own copy of the attachment", async () => {
  const { account, receiveAttachment } = await createAttachmentScenario();
  const { attachment } = await receiveAttachment();

  renderClip(account, 'attachment', attachment.id);

  const image = await screen.findByTestId('clip-page', {}, { timeout: 4000 });
  expect(image).toHaveStyle({ left: -100, top: -200, width: 1000 });
});

it('shows a placeholder for an attachment that the reader does not have', async () => {
  const { account } = await createAttachmentScenario();

  renderClip(account, 'attachment', 'removed');

  expect(
    await screen.findByText('This clip is from a handout that is not available.'),
  ).toBeTruthy();
});

it("deletes the temporary image of the attachment's page when it unmounts", async () => {
  const { account, receiveAttachment } = await createAttachmentScenario();
  const { pdfInspector, filePicker } = account.adapters;
  jest.spyOn(pdfInspector, 'renderPage').mockResolvedValue('file:///page.jpg');
  const { attachment } = await receiveAttachment();
  renderClip(account, 'attachment', attachment.id);
  await screen.findByTestId('clip-page', {}, { timeout: 4000 });

  screen.unmount();

  await waitFor(() =>
    expect(filePicker.releaseTemporaryFile).toHaveBeenCalledWith('file:///page.jpg'),
  );
});
