import { createTestAccount } from '@test/testAccount';

import { createPdfClip } from './createClip';

it('deletes the temporary image of the whole page', async () => {
  const account = await createTestAccount();
  const { pdfInspector, filePicker } = account.adapters;
  jest.spyOn(pdfInspector, 'renderPage').mockResolvedValue('file:///page.jpg');
  const source = { pageIndex: 0, region: { x: 0, y: 0, width: 1000, height: 1000 } };

  await createPdfClip(account, source, 'file:///handout.pdf', { width: 595, height: 842 });

  expect(filePicker.releaseTemporaryFile).toHaveBeenCalledWith('file:///page.jpg');
});
