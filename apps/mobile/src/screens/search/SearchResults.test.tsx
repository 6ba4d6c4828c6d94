import { fireEvent, screen } from '@testing-library/react-native';

import { replacePageTexts } from '@/database/reader/pageTextRepository';
import { storedAttachments } from '@/database/schema/messaging';
import { createErrorResponse } from '@test/fakeServer';
import { addLicence, createLicence, installBookServer } from '@test/libraryFixtures';
import { createTestContext, renderWithAccount } from '@test/testAccount';

import { SearchResults } from './SearchResults';

const licence = createLicence();

async function createContextWithPages(pageCount) {
  installBookServer([licence]);
  const context = await createTestContext();
  const pages = Array.from({ length: pageCount }, (_, index) => ({ index, text: 'water' }));
  await addLicence(context.database, licence);
  await context.database.runTransaction((transaction) =>
    replacePageTexts(transaction, licence.book.id, pages),
  );
  return context;
}

it('opens the page of a hit', async () => {
  const onOpen = jest.fn();
  renderWithAccount(await createContextWithPages(2), <SearchResults query="wat" onOpen={onOpen} />);

  fireEvent.press(await screen.findByText('Page 2 · Science 6'));

  expect(onOpen).toHaveBeenCalledWith(
    expect.objectContaining({ itemType: 'book', itemId: licence.book.id, pageIndex: 1 }),
  );
});

it("searches the book's text within submitted book pages", async () => {
  const context = await createContextWithPages(1);
  const data = { type: 'book', itemId: licence.book.id };
  await context.database
    .insert(storedAttachments)
    .values({ id: 'pages', messageId: '', senderName: '', data });

  renderWithAccount(context, <SearchResults query="wat" itemId="pages" onOpen={jest.fn()} />);

  expect(await screen.findByText('Page 1')).toBeTruthy();
});

describe("when the book's text did not load", () => {
  async function renderFailedSearch() {
    const context = await createContextWithPages(0);
    installBookServer([licence]).routes['GET /books/:id/text'] = () =>
      createErrorResponse(500, 'internal_error');
    renderWithAccount(
      context,
      <SearchResults query="water" itemId={licence.book.id} onOpen={jest.fn()} />,
    );
    await screen.findByText('Some pages could not be searched');
  }

  it('does not say that nothing was found', async () => {
    await renderFailedSearch();

    expect(screen.queryByText('Nothing found')).toBeNull();
  });

  it('finds the page after a retry', async () => {
    await renderFailedSearch();
    installBookServer([licence]);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Page 1')).toBeOnTheScreen();
  });
});
