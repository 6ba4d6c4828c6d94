import { waitFor } from '@testing-library/react-native';

import { findItem, listItems, updateItem } from '@/database/library/libraryRepository';
import { saveCollection } from '@/services/library/collections';
import { createErrorResponse } from '@test/fakeServer';
import { addLicence, createLicence, installBookServer } from '@test/libraryFixtures';
import { createTestAccount, createTestContext } from '@test/testAccount';

import { mirrorLicences, redeemCode } from './licences';

const licence = createLicence();
const bookId = licence.book.id;

describe('mirrorLicences', () => {
  it('copies the licences when the connection returns', async () => {
    const server = installBookServer([licence]);
    server.isOnline = false;
    const context = await createTestContext();
    mirrorLicences(context);
    await waitFor(() => expect(context.connectivity.getState().isOnline).toBe(false));

    server.isOnline = true;
    context.connectivity.setState({ isOnline: true });

    await waitFor(async () => expect(await listItems(context.database, 'book')).toHaveLength(1));
  });

  it('keeps the title, collection and hidden state of a book', async () => {
    const newLicence = createLicence({ title: 'Maths 6' });
    installBookServer([licence, newLicence]);
    const context = await createTestContext();
    const { database } = context;
    await addLicence(database, licence);
    const collectionId = await saveCollection(database, { tab: 'books', name: 'This term' });
    const localState = { title: 'My science', collectionId, deletedAt: 1 };
    await updateItem(database, bookId, localState);

    mirrorLicences(context);

    await waitFor(async () =>
      expect(await findItem(database, 'book', newLicence.book.id)).not.toBeNull(),
    );
    expect(await findItem(database, 'book', bookId)).toMatchObject(localState);
  });
});

describe('redeemCode', () => {
  it('adds the book and downloads it', async () => {
    const server = installBookServer([licence]);
    server.routes['GET /library'] = () => ({ books: [], handouts: [], media: [] });
    server.routes['POST /codes/redeem'] = () => licence;
    const account = await createTestAccount();

    await redeemCode(account, { code: 'ABCDEFGHJKMN' });

    expect(await listItems(account.database, 'book')).toMatchObject([{ title: 'Science 6' }]);
    await waitFor(() =>
      expect(account.bookDownloads.store.getState()[bookId]?.status).toBe('downloaded'),
    );
  });

  it('restores a hidden book when the code is for that book', async () => {
    const server = installBookServer([licence]);
    server.routes['POST /codes/redeem'] = () =>
      createErrorResponse(409, 'book_already_owned', 'Owned', { catalogBookId: bookId });
    const account = await createTestAccount();
    await addLicence(account.database, licence);
    await updateItem(account.database, bookId, { deletedAt: 1 });

    await expect(redeemCode(account, { code: 'ABCDEFGHJKMN' })).rejects.toThrow('Owned');

    expect(await listItems(account.database, 'book')).toHaveLength(1);
  });
});
