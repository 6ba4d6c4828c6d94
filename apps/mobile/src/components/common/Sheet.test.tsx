import { screen } from '@testing-library/react-native';

import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const HIDDEN = { includeHiddenElements: true };

async function renderSheetOverForm() {
  installFakeServer();
  renderWithAccount(
    await createTestAccount(),
    <>
      <TextField label="Message" />
      <Button label="Send" />
      <Sheet title="Attach" onClose={jest.fn()}>
        <Button label="Notebook" />
      </Sheet>
    </>,
  );
  await screen.findByRole('button', { name: 'Notebook' });
}

it('hides the covered screen from screen readers', async () => {
  await renderSheetOverForm();

  expect(screen.queryByLabelText('Send')).toBeNull();
});

it('makes a covered button unfocusable', async () => {
  await renderSheetOverForm();

  expect(screen.getByLabelText('Send', HIDDEN)).toHaveProp('accessible', false);
});

it('makes a covered text field read-only', async () => {
  await renderSheetOverForm();

  expect(screen.getByLabelText('Message', HIDDEN)).toHaveProp('editable', false);
});
