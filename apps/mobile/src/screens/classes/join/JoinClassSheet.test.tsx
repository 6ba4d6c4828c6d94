import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/platform/permissions';
import { createClassRoom } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { JoinClassSheet } from './JoinClassSheet';

async function renderSheet() {
  const server = installFakeClassroomServer();
  const joinCodes = [];
  server.routes['POST /classes/join'] = async (request) => {
    joinCodes.push((await request.json()).joinCode);
    return createClassRoom();
  };
  const onSaved = jest.fn();
  renderWithAccount(
    await createTestAccount(),
    <JoinClassSheet onSaved={onSaved} onClose={jest.fn()} />,
  );
  await screen.findByLabelText('Join code');
  return { joinCodes, onSaved };
}

async function emitScannerEvent(eventName, value) {
  fireEvent.press(screen.getByLabelText('Scan QR code'));
  fireEvent(await screen.findByTestId('qr-scanner'), eventName, value);
}

it('accepts a code in lower case with spaces and a dash', async () => {
  const { joinCodes, onSaved } = await renderSheet();

  fireEvent.changeText(screen.getByLabelText('Join code'), ' k7m–4qx ');
  fireEvent.press(screen.getByLabelText('Join'));

  await waitFor(() => expect(onSaved).toHaveBeenCalledWith('class-1'));
  expect(joinCodes).toEqual(['K7M4QX']);
});

it('spends no join attempt on a QR code that holds something else', async () => {
  const { joinCodes } = await renderSheet();

  await emitScannerEvent('scan', 'https://school.example/menu');

  expect(await screen.findByText(/not a join code/)).toBeTruthy();
  expect(joinCodes).toEqual([]);
});

it('offers the settings when the camera is denied', async () => {
  await renderSheet();

  await emitScannerEvent('error', new PermissionDeniedError());

  expect(await screen.findByLabelText('Open settings')).toBeTruthy();
});
