import { render, screen, waitFor } from '@testing-library/react-native';

import { AdaptersContext } from '@/hooks/common/useAdapters';
import { createTestAdapters } from '@test/createTestAdapters';

import { PdfThumbnail } from './PdfThumbnail';

function renderThumbnail(adapters, pageIndex) {
  return render(
    <AdaptersContext value={adapters}>
      <PdfThumbnail uri="file:///handout.pdf" pageIndex={pageIndex} longSidePixels={144} />
    </AdaptersContext>,
  );
}

it('deletes its temporary image when it unmounts', async () => {
  const adapters = createTestAdapters();
  jest.spyOn(adapters.pdfInspector, 'renderPage').mockResolvedValue('file:///page.jpg');
  renderThumbnail(adapters, 2);
  await screen.findByTestId('pdf-thumbnail-2');

  screen.unmount();

  await waitFor(() =>
    expect(adapters.filePicker.releaseTemporaryFile).toHaveBeenCalledWith('file:///page.jpg'),
  );
});

it('skips a page that unmounts before its turn', async () => {
  const adapters = createTestAdapters();
  const renderPage = jest.spyOn(adapters.pdfInspector, 'renderPage');

  renderThumbnail(adapters, 2).unmount();
  renderThumbnail(adapters, 3);
  await screen.findByTestId('pdf-thumbnail-3');

  expect(renderPage.mock.calls.map(([, pageIndex]) => pageIndex)).toEqual([3]);
});
