import { waitFor } from '@testing-library/react-native';

import { updateItem } from '@/database/library/libraryRepository';
import { getDraftsByThreadId } from '@/database/messages/draftRepository';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import type { Account } from '@/services/account/account';
import { createThread } from '@test/classroomFixtures';
import { addLocalFileItem, addTextNote, installFakeMessageServer } from '@test/fakeMessageServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount } from '@test/testAccount';

import { createDraftAttachment } from './attachments/snapshotAttachments';
import { messageHandler } from './messageHandler';

const thread = createThread();

async function setUp() {
  const server = installFakeMessageServer();
  server.isOnline = false;
  return { server, account: await createTestAccount() };
}

async function listQueuedTexts({ database }: Account) {
  return (await listQueueEntries(database, messageHandler)).map(({ payload }) => payload.text);
}

describe('DraftService', () => {
  it('restores a draft after a restart', async () => {
    const { account } = await setUp();
    await account.drafts.updateDraft(thread.id, { text: 'Half a thought' });
    await account.close();

    const { drafts } = await createTestAccount({ session: account.session });

    await waitFor(() => expect(drafts.getDraft(thread.id).text).toBe('Half a thought'));
  });

  it('queues one message when Send is pressed twice', async () => {
    const { account } = await setUp();
    await account.drafts.updateDraft(thread.id, { text: 'Hello' });

    await Promise.all([account.drafts.sendDraft(thread), account.drafts.sendDraft(thread)]);

    expect(await listQueuedTexts(account)).toEqual(['Hello']);
    expect(await getDraftsByThreadId(account.database)).toEqual({});
  });

  it('queues a plain message behind an earlier one that needs a snapshot', async () => {
    const { account } = await setUp();
    const handout = await addLocalFileItem(account, 'handout');
    await addTextNote(account, handout.id, 'a hint');
    const attachments = [
      { ...createDraftAttachment(handout), selection: { includesAnnotations: true } },
    ];

    await Promise.all([
      account.drafts.updateDraft(thread.id, { text: 'first', attachments }),
      account.drafts.sendDraft(thread),
      account.drafts.updateDraft(thread.id, { text: 'second' }),
      account.drafts.sendDraft(thread),
    ]);

    expect(await listQueuedTexts(account)).toEqual(['first', 'second']);
  });

  it('keeps the draft when an attached item has been deleted', async () => {
    const { account } = await setUp();
    const handout = await addLocalFileItem(account, 'handout');
    const draft = { text: 'See this', attachments: [createDraftAttachment(handout)] };
    await account.drafts.updateDraft(thread.id, draft);
    await updateItem(account.database, handout.id, { deletedAt: Date.now() });

    await expect(account.drafts.sendDraft(thread)).rejects.toThrow('no longer in your library');

    expect(account.drafts.getDraft(thread.id)).toMatchObject(draft);
  });

  it('moves a rejected message into the draft, before the text that is already there', async () => {
    const { server, account } = await setUp();
    server.isOnline = true;
    server.routes['POST /messages'] = () => createErrorResponse(403, 'replies_disabled');
    const attachments = [createDraftAttachment(await addLocalFileItem(account, 'handout'))];
    await account.drafts.updateDraft(thread.id, { text: 'Rejected', attachments });
    await account.drafts.sendDraft(thread);
    const rejected = await waitFor(async () => {
      const [entry] = await listQueueEntries(account.database, messageHandler);
      expect(entry?.failure).toBeTruthy();
      return entry!.payload;
    });
    await account.drafts.updateDraft(thread.id, { text: 'Typed since' });

    await account.drafts.restoreMessage(rejected, thread.id);

    expect((await getDraftsByThreadId(account.database))[thread.id]).toMatchObject({
      text: 'Rejected\nTyped since',
      attachments: [{ title: 'Worksheet' }],
    });
    expect(await listQueuedTexts(account)).toEqual([]);
  });
});
