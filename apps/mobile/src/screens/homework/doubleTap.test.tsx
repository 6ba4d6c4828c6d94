import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { createDraftAttachment } from '@/services/messages/attachments/snapshotAttachments';
import { messageHandler } from '@/services/messages/messageHandler';
import { createHomeworkMessage, createThread } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { addLocalFileItem } from '@test/fakeMessageServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { SetHomeworkSheet } from './compose/SetHomeworkSheet';
import { CopyHomeworkSheet } from './detail/CopyHomeworkSheet';
import { ReturnSheet } from './submissions/ReturnSheet';
import { SubmissionSheet } from './submissions/SubmissionSheet';

const HOMEWORK = createHomeworkMessage();
const THREADS = [
  createThread(),
  createThread({ id: 'private', audienceType: 'student', audienceId: 'student-1' }),
  createThread({ id: 'maths', classId: 'class-2', audienceId: 'class-2', className: 'Maths 7A' }),
];

let account;
const onClose = jest.fn();

beforeEach(async () => {
  onClose.mockClear();
  // The server has no route for a send, so every message stays in the queue.
  Object.assign(installFakeClassroomServer().state, { threads: THREADS, messages: [HOMEWORK] });
  account = await createTestAccount({ session: createTestSession({ role: 'teacher' }) });
  await account.classroomSync.catchUp();
});

/** The second press arrives after the action has ended and before the sheet has unmounted. */
async function pressTwice(name: string) {
  for (const pressCount of [1, 2]) {
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
    fireEvent.press(screen.getByRole('button', { name }));
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(pressCount));
  }
}

const listQueuedMessages = () => listQueueEntries(account.database, messageHandler);

it('queues one message when Set homework is pressed twice', async () => {
  renderWithAccount(account, <SetHomeworkSheet audienceId="class-2" onClose={onClose} />);
  await screen.findAllByText(/Maths 7A/);
  fireEvent.changeText(screen.getByLabelText('Homework title'), 'Clouds');

  await pressTwice('Set homework');

  expect(await listQueuedMessages()).toHaveLength(1);
});

it('queues one message when Send copies is pressed twice', async () => {
  renderWithAccount(account, <CopyHomeworkSheet message={HOMEWORK} onClose={onClose} />);
  fireEvent.press(await screen.findByText('Maths 7A'));

  await pressTwice('Send copies');

  expect(await listQueuedMessages()).toHaveLength(1);
});

it('queues one message when Hand in is pressed twice', async () => {
  const recording = createDraftAttachment(await addLocalFileItem(account, 'media'));
  renderWithAccount(
    account,
    <SubmissionSheet message={HOMEWORK} openItem={recording} onClose={onClose} />,
  );

  await pressTwice('Hand in');

  expect(await listQueuedMessages()).toHaveLength(1);
});

it('queues one message when Return work is pressed twice', async () => {
  const submission = {
    id: 'submission-1',
    homeworkId: HOMEWORK.id,
    threadId: 'private',
    studentName: 'Ada',
    attachments: [],
  };
  renderWithAccount(account, <ReturnSheet submission={submission} onClose={onClose} />);

  await pressTwice('Return work');

  expect(await listQueuedMessages()).toHaveLength(1);
});
