import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDraftsByThreadId } from '@/database/messages/draftRepository';
import { listUnconfirmedMessageIds } from '@/database/messages/unconfirmedMessageRepository';
import type { RootScreenProps } from '@/navigation/routes';
import type { Account } from '@/services/account/account';
import { countUnsentWork } from '@/services/account/unsentWork';
import { downloadAttachment } from '@/services/messages/attachments/attachmentFiles';
import { createEmptyHomework } from '@/utils/homework/homeworkValues';
import { createAttachmentScenario } from '@test/attachmentScenario';
import { createThread } from '@test/classroomFixtures';
import { addTextNote, createAttachment } from '@test/fakeMessageServer';
import { renderWithAccount } from '@test/testAccount';

import { KeptItemsScreen } from './KeptItemsScreen';

function renderScreen(account: Account) {
  return renderWithAccount(account, <KeptItemsScreen {...({} as RootScreenProps<'KeptItems'>)} />);
}

describe('after a restore', () => {
  it('sends a lost message again under its ID', async () => {
    const { server, account, restoreServer } = await createAttachmentScenario();
    const { id } = server.saveMessage({ senderId: account.session.profile.id, text: 'Hello' });
    await account.classroomSync.catchUp();
    await restoreServer();
    await renderScreen(account);

    await fireEvent.press(await screen.findByText('Send again'));

    await waitFor(() => expect(server.state.messages).toMatchObject([{ id, text: 'Hello' }]));
  });

  it("sends a lost submission with its time and snapshot, and not the teacher's file", async () => {
    const { server, account, receiveAttachment, restoreServer } = await createAttachmentScenario();
    const submittedAt = '2027-01-05T10:00:00.000Z';
    const submission = { id: 'work', homeworkId: 'homework', homeworkTitle: 'Clouds', submittedAt };
    const attachment = createAttachment({ snapshotKey: 'snapshot' });
    server.filesByKey.set('snapshot', Buffer.from('{}'));
    const senderId = account.session.profile.id;
    const fields = { id: 'work', kind: 'submission', senderId, submission };
    const { message } = await receiveAttachment(fields, attachment);
    await downloadAttachment(account, attachment.id);
    const onSubmit = jest.fn();
    server.routes['POST /homework/homework/submissions'] = async (request) => {
      onSubmit(await request.json());
      return message;
    };
    await restoreServer();
    await renderScreen(account);

    await fireEvent.press(await screen.findByText('Send again'));

    await waitFor(() =>
      expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ id: 'work', submittedAt })),
    );
    expect([...server.filesByKey.keys()]).toEqual(['snapshot']);
  });

  it('counts a lost message as unsent work', async () => {
    const { server, account, restoreServer } = await createAttachmentScenario();
    server.saveMessage({ senderId: account.session.profile.id });
    await account.classroomSync.catchUp();

    await restoreServer();

    await waitFor(async () => expect((await countUnsentWork(account)).messageCount).toBe(1));
  });

  it("offers neither a message that the backup has nor somebody else's", async () => {
    const { server, account, restoreServer } = await createAttachmentScenario();
    const storedMessage = server.saveMessage({ senderId: account.session.profile.id });
    server.saveMessage({ senderId: 'classmate' });
    await account.classroomSync.catchUp();

    await restoreServer([storedMessage]);

    await waitFor(async () =>
      expect(await listUnconfirmedMessageIds(account.database)).toEqual([]),
    );
  });
});

describe('a kept copy', () => {
  it.each([
    { senderId: 'teacher-1', badgeCount: 1 },
    { senderId: 'classmate', badgeCount: 0 },
  ])('from $senderId has $badgeCount teacher badges', async ({ senderId, badgeCount }) => {
    const { account, receiveAttachment, leaveClass } = await createAttachmentScenario();
    const { attachment } = await receiveAttachment({ senderId, senderName: 'Sample Teacher' });
    await downloadAttachment(account, attachment.id);
    await addTextNote(account, attachment.id, 'Evaporation');
    await leaveClass();

    await renderScreen(account);

    await screen.findByText(/from Sample Teacher/);
    expect(screen.queryAllByTestId('teacherBadge')).toHaveLength(badgeCount);
  });
});

describe('a draft of a closed thread', () => {
  async function closeThreadWithDraft() {
    const scenario = await createAttachmentScenario();
    const { id, title } = createThread();
    await scenario.account.classroomSync.catchUp();
    await scenario.account.drafts.updateDraft(id, { text: 'Half a question' });
    await scenario.leaveClass();
    return { account: scenario.account, id, title };
  }

  it('is listed with its recipient', async () => {
    const { account, title } = await closeThreadWithDraft();

    await renderScreen(account);

    expect(await screen.findByText('Half a question')).toBeOnTheScreen();
    expect(screen.getByText(`To ${title}`)).toBeOnTheScreen();
  });

  it('shows the title of its homework', async () => {
    const { account, id } = await closeThreadWithDraft();
    const homework = { ...createEmptyHomework(), title: 'Clouds' };
    await account.drafts.updateDraft(id, { isHomework: true, homework });

    await renderScreen(account);

    expect(await screen.findByText('Homework: Clouds')).toBeOnTheScreen();
  });

  it("moves into another thread's draft", async () => {
    const { account, id } = await closeThreadWithDraft();
    await account.drafts.updateDraft('other', { text: 'Typed here' });

    await account.drafts.moveDraft(id, 'other');

    expect(await getDraftsByThreadId(account.database)).toEqual({
      other: expect.objectContaining({ text: 'Half a question\nTyped here' }),
    });
  });
});
