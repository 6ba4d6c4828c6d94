import { act, screen, waitFor } from '@testing-library/react-native';

import * as homeworkAttachments from '@/services/homework/submissions/homeworkAttachments';
import {
  createDraftAttachment,
  writeSnapshot,
} from '@/services/messages/attachments/snapshotAttachments';
import { createHomeworkMessage, createMessage } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { addLocalFileItem, addTextNote, createAttachment } from '@test/fakeMessageServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { SubmissionSheet } from './SubmissionSheet';

const WORKSHEET = createAttachment();
const HOMEWORK = createHomeworkMessage({}, { attachments: [WORKSHEET] });
const WARNING_PATTERN = /on another device may be missing/;

let account;
let refreshAnnotations;
let listSubmittableAttachments;

beforeEach(async () => {
  const server = installFakeClassroomServer();
  server.state.messages.push(HOMEWORK);
  // Without these routes, the worksheet's download would put the account offline.
  server.routes['GET /files/:key'] = createPendingPromise;
  server.routes['GET /files/:key/text'] = createPendingPromise;
  account = await createTestAccount();
  await account.classroomSync.catchUp();
  refreshAnnotations = jest.spyOn(account.librarySync, 'refreshAnnotations').mockResolvedValue();
  listSubmittableAttachments = jest.spyOn(homeworkAttachments, 'listSubmittableAttachments');
});

afterEach(() => listSubmittableAttachments.mockRestore());

const getSubmitButton = () => screen.getByRole('button', { name: 'Hand in' });
const createPendingPromise = () => new Promise(() => undefined);

async function renderEnabledSheet(openItem?) {
  renderWithAccount(
    account,
    <SubmissionSheet message={HOMEWORK} openItem={openItem} onClose={jest.fn()} />,
  );
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
}

/** React Query notifies components in a zero-delay timer, which runs before this one. */
function flushQueryNotifications() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}

describe('the Hand in button', () => {
  beforeEach(async () => {
    await addTextNote(account, WORKSHEET.id, 'My answer');
    await renderEnabledSheet();
  });

  it('stays enabled while an incoming message causes the rows to be read again', async () => {
    listSubmittableAttachments.mockClear().mockImplementation(createPendingPromise);

    await act(() => account.classroomSync.storeMessages([createMessage()]));
    await waitFor(() => expect(listSubmittableAttachments).toHaveBeenCalled());
    await flushQueryNotifications();

    expect(getSubmitButton()).toBeEnabled();
  });

  it("stays enabled while an incoming return's annotations are fetched", async () => {
    refreshAnnotations.mockImplementation(createPendingPromise);
    const submission = { id: 'submission-1', homeworkId: HOMEWORK.id };
    const returnMessage = createMessage({
      kind: 'return',
      submission,
      attachments: [createAttachment()],
    });

    await act(() => account.classroomSync.storeMessages([returnMessage]));
    await screen.findByText(/^Corrected copy/);

    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('when annotations cannot be fetched', () => {
  beforeEach(() => {
    refreshAnnotations.mockRejectedValue(new Error('Network request failed'));
  });

  it('warns of missing annotations on a worksheet', async () => {
    await addTextNote(account, WORKSHEET.id, 'My answer');

    await renderEnabledSheet();

    expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
  });

  it('shows no warning when only a recording is submitted', async () => {
    const recording = createDraftAttachment(await addLocalFileItem(account, 'media'));

    await renderEnabledSheet(recording);

    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
  });
});

describe('after a corrected copy was submitted and returned with only a comment', () => {
  const correctedCopy = createAttachment({ itemId: WORKSHEET.itemId });

  async function storeAttempt(source, returnedAttachments) {
    await addTextNote(account, source.id, 'An answer');
    const snapshotKey = await writeSnapshot(account, source.id);
    const attempt = createMessage({
      kind: 'submission',
      attachments: [createAttachment({ snapshotKey })],
    });
    const submission = { id: attempt.id, homeworkId: HOMEWORK.id };
    await account.classroomSync.storeMessages([
      { ...attempt, submission },
      createMessage({ kind: 'return', submission, attachments: returnedAttachments }),
    ]);
  }

  beforeEach(async () => {
    jest.spyOn(account.librarySync, 'ensureAnnotations').mockResolvedValue();
    await storeAttempt(WORKSHEET, [correctedCopy]);
    await storeAttempt(correctedCopy, []);
  });

  it('preselects only the original when the new annotations are on it', async () => {
    await addTextNote(account, WORKSHEET.id, 'A better answer');

    await renderEnabledSheet();

    expect(screen.getByRole('checkbox', { checked: true })).not.toHaveTextContent(/Corrected copy/);
  });

  it('preselects only the corrected copy when the new annotations are on it', async () => {
    await addTextNote(account, correctedCopy.id, 'A better answer');

    await renderEnabledSheet();

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Corrected copy/);
  });
});
