import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Queryable } from '@/database/database';
import { getDraftsByThreadId, saveDraft } from '@/database/messages/draftRepository';
import type { Draft } from '@/database/schema/messaging';
import { discardQueueEntry, listQueueEntries } from '@/database/sync/sendQueueRepository';
import { getHomeworkValues } from '@/utils/homework/homeworkValues';

import type { SnapshotContext } from './attachments/snapshotAttachments';
import {
  enqueueMessage,
  messageHandler,
  type MessageAudience,
  type OutgoingMessage,
} from './messageHandler';
import { prepareMessage } from './sendMessage';

export const EMPTY_DRAFT: Draft = { text: '', attachments: [], isHomework: false, homework: null };

export function hasDraftContent({ text, attachments, isHomework }: Draft): boolean {
  return text.trim() !== '' || attachments.length > 0 || isHomework;
}

/** Combines two drafts without losing the text or the attachments of either. */
function mergeDrafts(first: Draft, second: Draft): Draft {
  const { isHomework, homework } = first.isHomework ? first : second;
  const firstItemIds = first.attachments.map(({ itemId }) => itemId);
  const addedAttachments = second.attachments.filter(
    ({ itemId }) => !firstItemIds.includes(itemId),
  );
  return {
    text: [first.text, second.text].filter(Boolean).join('\n'),
    attachments: [...first.attachments, ...addedAttachments],
    isHomework,
    homework,
  };
}

/** The account's drafts. The store changes at once, as a text input needs, and SQLite follows. */
export class DraftService {
  /** Drafts by thread ID. */
  readonly store = createStore<Record<string, Draft | undefined>>(() => ({}));
  /** Keeps sends in the order of their calls, and a draft stored until its send is. */
  private readonly mutex = new Mutex();

  constructor(private readonly context: SnapshotContext) {
    this.mutex
      .runExclusive(async () => {
        const storedDrafts = await getDraftsByThreadId(context.database);
        this.store.setState((newerDrafts) => ({ ...storedDrafts, ...newerDrafts }));
      })
      .catch((error: unknown) => {
        if (!context.signal.aborted) console.error('Reading the drafts failed', error);
      });
  }

  getDraft(threadId: string): Draft {
    return this.store.getState()[threadId] ?? EMPTY_DRAFT;
  }

  updateDraft(threadId: string, changes: Partial<Draft>): Promise<void> {
    const draft = { ...this.getDraft(threadId), ...changes };
    this.setDraft(threadId, draft);
    return this.mutex.runExclusive(() => saveDraft(this.context.database, threadId, draft));
  }

  /** Moves the draft into the send queue. When that fails, the draft comes back. */
  async sendDraft(thread: MessageAudience): Promise<void> {
    const draft = this.getDraft(thread.id);
    if (!hasDraftContent(draft)) return;
    this.setDraft(thread.id, undefined);
    try {
      await this.mutex.runExclusive(() => this.enqueueDraft(thread, draft));
    } catch (error) {
      await this.updateDraft(thread.id, mergeDrafts(draft, this.getDraft(thread.id)));
      throw error;
    }
  }

  discardDraft(threadId: string): Promise<void> {
    this.setDraft(threadId, undefined);
    return this.mutex.runExclusive(() => this.persistDraft(this.context.database, threadId));
  }

  /** Moves a closed thread's draft into another thread's, beside what is already typed there. */
  moveDraft(sourceThreadId: string, targetThreadId: string): Promise<void> {
    const draft = mergeDrafts(this.getDraft(sourceThreadId), this.getDraft(targetThreadId));
    this.setDraft(targetThreadId, draft);
    this.setDraft(sourceThreadId, undefined);
    return this.mutex.runExclusive(() =>
      this.context.database.runTransaction(async (transaction) => {
        await this.persistDraft(transaction, targetThreadId);
        await this.persistDraft(transaction, sourceThreadId);
      }),
    );
  }

  /** Moves a rejected message from the send queue into a thread's draft. */
  restoreMessage(message: OutgoingMessage, threadId: string): Promise<void> {
    const { id, text, attachments } = message;
    const homework = message.homework && getHomeworkValues(message.homework);
    const restored = { text, attachments, homework, isHomework: homework !== null };
    return this.mutex.runExclusive(() =>
      this.context.database.runTransaction(async (transaction) => {
        const entries = await listQueueEntries(transaction, messageHandler);
        // An earlier press has already restored, retried or discarded it.
        if (!entries.some((entry) => entry.id === id && entry.failure)) return;
        this.setDraft(threadId, mergeDrafts(restored, this.getDraft(threadId)));
        await this.persistDraft(transaction, threadId);
        await discardQueueEntry(transaction, id);
      }),
    );
  }

  private async enqueueDraft(thread: MessageAudience, draft: Draft): Promise<void> {
    const homework = draft.isHomework ? draft.homework : null;
    const message = await prepareMessage(this.context, { ...draft, thread, homework });
    await this.context.database.runTransaction(async (transaction) => {
      await enqueueMessage(transaction, message);
      await this.persistDraft(transaction, thread.id);
    });
  }

  private setDraft(threadId: string, draft: Draft | undefined): void {
    this.store.setState({ [threadId]: draft });
  }

  private persistDraft(database: Queryable, threadId: string): Promise<void> {
    return saveDraft(database, threadId, this.store.getState()[threadId]);
  }
}
