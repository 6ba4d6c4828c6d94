import { fireEvent, screen } from '@testing-library/react-native';

import { addLicence, createLicence, installBookServer } from '../../../test/libraryFixtures';
import { createTestContext, renderWithAccount } from '../../../test/testAccount';
import { replacePageTexts } from '../../database/pageTextRepository';
import { storedAttachments } from '../../database/schema/messaging';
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

it("searches the book's text within handed-in book pages", async () => {
  const context = await createContextWithPages(1);
  const data = { type: 'book', itemId: licence.book.id };
  await context.database
    .insert(storedAttachments)
    .values({ id: 'pages', messageId: '', senderName: '', data });

  renderWithAccount(context, <SearchResults query="wat" itemId="pages" onOpen={jest.fn()} />);

  expect(await screen.findByText('Page 1')).toBeTruthy();
});
