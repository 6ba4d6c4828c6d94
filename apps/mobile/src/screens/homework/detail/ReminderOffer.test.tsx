import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ReminderOffer } from './ReminderOffer';

const OFFER_TITLE = 'Turn on reminders';

function setAppState(appState) {
  AppState.currentState = appState;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener(appState);
  });
}

async function renderOffer() {
  installFakeClassroomServer();
  AppState.currentState = 'active';
  const account = await createTestAccount();
  renderWithAccount(account, <ReminderOffer />);
  await screen.findByText(OFFER_TITLE);
  return account;
}

it('stays on screen when the app returns to the foreground', async () => {
  await renderOffer();
  setAppState('background');
  await screen.findByText(OFFER_TITLE);

  setAppState('active');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('is removed when notifications were allowed in the system settings', async () => {
  const { adapters } = await renderOffer();
  setAppState('background');
  await adapters.notifications.requestPermission();

  setAppState('active');

  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
});
