import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@test/fakeServer';
import { installBookServer } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { RedeemCodeSheet } from './RedeemCodeSheet';

async function submitCode(code: string) {
  renderWithAccount(await createTestAccount(), <RedeemCodeSheet onClose={jest.fn()} />);
  fireEvent.changeText(await screen.findByLabelText('Book code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Redeem' }));
}

it.each([
  [422, 'invalid_code', 'This code is not valid.'],
  [409, 'code_already_used', 'Code already used'],
  [409, 'book_already_owned', 'You already have this book.'],
  [429, 'too_many_attempts', 'Too many attempts.'],
])('shows the rejection %i %s', async (statusCode, code, message) => {
  installBookServer([]).routes['POST /codes/redeem'] = () =>
    createErrorResponse(statusCode, code, message);

  await submitCode('ABCD-EFGH-JKMN');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says that the device is offline and keeps the code', async () => {
  installBookServer([]).isOnline = false;

  await submitCode('ABCD-EFGH-JKMN');

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Book code')).toHaveDisplayValue('ABCD-EFGH-JKMN');
});

it('retries with the same request ID after a lost response', async () => {
  const requestIds: string[] = [];
  installBookServer([]).routes['POST /codes/redeem'] = async (request) => {
    requestIds.push((await request.json()).requestId);
    throw new TypeError('Network request failed');
  };
  await submitCode('ABCD-EFGH-JKMN');
  await screen.findByText(/You are offline/);

  fireEvent.press(screen.getByRole('button', { name: 'Redeem' }));

  await waitFor(() => expect(requestIds).toEqual([expect.any(String), requestIds[0]]));
});
