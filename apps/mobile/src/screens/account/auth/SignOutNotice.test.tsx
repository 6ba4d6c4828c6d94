import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { PlatformProviders } from '@/providers/PlatformProviders';
import { useSessionStore } from '@/stores/account/sessionStore';
import { createTestAdapters } from '@test/createTestAdapters';

import { SignOutNotice } from './SignOutNotice';

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ removalOutcome: 'accountDeleted' });
  render(
    <PlatformProviders adapters={createTestAdapters()}>
      <SignOutNotice />
    </PlatformProviders>,
  );
});

afterEach(() => jest.useRealTimers());

it('confirms a deletion', () => {
  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
});

it('disappears after 30 s', () => {
  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.queryByText('Your account was deleted.')).toBeNull();
});

it('disappears when the app goes to the background', () => {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);

  act(() => listeners.forEach((listener) => listener('background')));

  expect(screen.queryByText('Your account was deleted.')).toBeNull();
});
