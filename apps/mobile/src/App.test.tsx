import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '@test/createTestAdapters';
import { createErrorResponse, FAKE_SERVER_URL, installFakeServer } from '@test/fakeServer';
import { createTestSession } from '@test/testAccount';

import { App } from './App';
import { scheduleRevocation } from './services/account/pendingRevocations';
import { loadSession, saveSession } from './services/account/session';
import { clearSignOutReason } from './stores/account/sessionStore';
import { updatePreferences } from './stores/common/preferencesStore';

beforeEach(() => updatePreferences({ serverUrl: FAKE_SERVER_URL }));

async function submitSignIn(email, password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function renderSignedIn(session = createTestSession()) {
  const adapters = createTestAdapters();
  await saveSession(adapters.secureStore, session);
  render(<App adapters={adapters} />);
  return adapters;
}

it('stores the session after sign-in', async () => {
  const { token, profile } = createTestSession();
  installFakeServer({ 'POST /auth/signin': () => ({ token, profile }) });
  const adapters = createTestAdapters();
  render(<App adapters={adapters} />);

  await submitSignIn(profile.email, 'correct password');

  await screen.findByRole('tab', { name: 'Desk' });
  expect(await loadSession(adapters.secureStore)).toEqual({
    token,
    profile,
    serverUrl: FAKE_SERVER_URL,
  });
});

it('shows the message of a rejected sign-in', async () => {
  installFakeServer({
    'POST /auth/signin': () => createErrorResponse(401, 'invalid_credentials', 'Wrong password.'),
  });
  render(<App adapters={createTestAdapters()} />);

  await submitSignIn('student@school.example', 'wrong password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

it('keeps the fields filled in when the server is unreachable', async () => {
  installFakeServer().isOnline = false;
  render(<App adapters={createTestAdapters()} />);

  await submitSignIn('student@school.example', 'correct password');

  await screen.findByText(/offline/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('student@school.example');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct password');
});

it.each([
  ['student', 'Diary'],
  ['teacher', 'Agenda'],
])('opens offline for a signed-in %s, with the %s tab', async (role, tabName) => {
  installFakeServer().isOnline = false;

  await renderSignedIn(createTestSession({ role }));

  expect(await screen.findByRole('tab', { name: tabName })).toBeOnTheScreen();
});

it('removes the stored session on an offline sign-out', async () => {
  installFakeServer().isOnline = false;
  const adapters = await renderSignedIn();

  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(async () => expect(await loadSession(adapters.secureStore)).toBeNull());
});

it('asks for the password again when the server ends the session', async () => {
  installFakeServer({ 'GET /library': () => createErrorResponse(401, 'unauthenticated') });

  await renderSignedIn(createTestSession({ email: 'student@school.example' }));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('student@school.example');
});

it('leaves no reminder on a signed-out device', async () => {
  const adapters = createTestAdapters();
  await adapters.notifications.schedule({
    id: 'a',
    title: 'Fractions',
    body: '',
    date: new Date(),
  });

  render(<App adapters={adapters} />);

  await screen.findByLabelText('Email');
  await waitFor(() => expect(adapters.notifications.listNotifications()).toEqual([]));
});

it('says that the server is at fault when a gateway answers 502', async () => {
  installFakeServer({ 'POST /auth/signin': () => new Response('Bad Gateway', { status: 502 }) });
  render(<App adapters={createTestAdapters()} />);

  await submitSignIn('student@school.example', 'correct password');

  expect(await screen.findByText(/^Your school’s server is offline/)).toBeOnTheScreen();
});

it('revokes at start a session that ended offline', async () => {
  const handleRevocation = jest.fn();
  installFakeServer({ 'POST /auth/sessions/revocations': handleRevocation });
  const adapters = createTestAdapters();
  await scheduleRevocation(adapters.files, createTestSession());

  render(<App adapters={adapters} />);

  await waitFor(() => expect(handleRevocation).toHaveBeenCalled());
});

it("removes an ended session's email together with its notice", async () => {
  installFakeServer({ 'GET /library': () => createErrorResponse(401, 'unauthenticated') });
  await renderSignedIn();
  await screen.findByLabelText('Email');

  act(clearSignOutReason);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});
