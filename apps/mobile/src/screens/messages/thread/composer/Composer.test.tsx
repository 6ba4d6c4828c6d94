import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { messageHandler } from '@/services/messages/messageHandler';
import { createThread } from '@test/classroomFixtures';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { Composer } from './Composer';

async function renderComposer(role) {
  installFakeServer().isOnline = false;
  const account = await createTestAccount({ session: createTestSession({ role }) });
  renderWithAccount(account, <Composer thread={createThread()} />);
  await screen.findByLabelText('Message');
  return account;
}

it('offers a student no Homework toggle', async () => {
  await renderComposer('student');

  expect(screen.queryByRole('switch', { name: 'Homework' })).toBeNull();
});

it("queues a teacher's study plan with its steps", async () => {
  const { database } = await renderComposer('teacher');

  fireEvent.press(screen.getByRole('switch', { name: 'Homework' }));
  fireEvent.changeText(screen.getByLabelText('Homework title'), 'Revision');
  fireEvent.press(screen.getByRole('switch', { name: /Study plan/ }));
  fireEvent.changeText(screen.getByLabelText('Step 1'), 'Read page 4');
  fireEvent.press(screen.getByLabelText('Send'));

  await waitFor(async () =>
    expect(await listQueueEntries(database, messageHandler)).toMatchObject([
      { payload: { homework: { title: 'Revision', isStudyPlan: true, steps: ['Read page 4'] } } },
    ]),
  );
});
