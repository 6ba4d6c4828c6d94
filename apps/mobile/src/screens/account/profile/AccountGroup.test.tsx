import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, installFakeServer } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { AccountGroup } from './AccountGroup';

it('offers no rename when the school sets the name', async () => {
  installFakeServer();
  const session = createTestSession({ isNameLocked: true });

  renderWithAccount(await createTestAccount({ session }), <AccountGroup />);

  expect(await screen.findByText('Set by your school')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Name/ })).toBeNull();
});

it('shows why a name is rejected, and keeps it in the field', async () => {
  installFakeServer({ 'PATCH /auth/me': () => createErrorResponse(409, 'name_taken', 'Taken') });
  renderWithAccount(await createTestAccount(), <AccountGroup />);
  fireEvent.press(await screen.findByRole('button', { name: /Name/ }));
  fireEvent.changeText(await screen.findByDisplayValue('Sample Student'), 'Ms Rinaldi');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Taken')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ms Rinaldi')).toBeOnTheScreen();
});
