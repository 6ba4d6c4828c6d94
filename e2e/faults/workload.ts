import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { LIMITS, type Schemas } from '@deskleaf/api-client';
import { expect } from '@playwright/test';

import { insertFileItem } from '../../apps/mobile/src/database/library/fileItemRepository';
import type { LibraryItem } from '../../apps/mobile/src/database/library/libraryRepository';
import type { AttachmentContent } from '../../apps/mobile/src/database/schema/messaging';
import { getItemFilePath } from '../../apps/mobile/src/services/library/itemFiles';
import { enqueueItemUpload } from '../../apps/mobile/src/services/library/itemUpdates';
import { enqueueMessage } from '../../apps/mobile/src/services/messages/messageHandler';
import { createSilentWav } from '../../apps/server/test/support/upload-fixtures';
import type { ClassroomDevice } from './classroomDevice';
import type { School } from './school';

const MESSAGES_PER_SENDER = 31;
const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_SEC = 8000;
const CHUNK_DURATION_SEC = LIMITS.uploadChunkBytes / WAV_BYTES_PER_SEC;
const UPLOAD_CHUNK_COUNTS = [2.1, 0.2, 0.05, 0.01];
const DRAIN_OPTIONS = { intervals: [400], timeout: 180_000 };

export interface ExpectedMessage {
  /** Unique, so that a duplicate under another ID is also detected. */
  text: string;
  threadId: string;
  senderId: string;
  fileKeys: string[];
}

export interface ExpectedUpload {
  owner: ClassroomDevice;
  fileKey: string;
  sha256: string;
  isAttachment: boolean;
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The samples are random, so that a misplaced chunk changes the hash. */
function createRecording(chunkCount: number) {
  const durationSec = Math.ceil(chunkCount * CHUNK_DURATION_SEC);
  const content = createSilentWav(durationSec);
  randomBytes(content.length - WAV_HEADER_BYTES).copy(content, WAV_HEADER_BYTES);
  const item: LibraryItem<'media'> = {
    id: randomUUID(),
    type: 'media',
    kind: 'audio',
    title: 'Recording',
    fileKey: randomUUID(),
    extension: 'wav',
    sizeBytes: content.length,
    durationSec,
    uploadState: 'local',
    shared: false,
    collectionId: null,
    createdAt: Date.now(),
    deletedAt: null,
    pageIndex: null,
    openedAt: null,
  };
  return { item, content };
}

function toAttachment(item: LibraryItem<'media'>): AttachmentContent {
  const { id: itemId, kind: type, title, fileKey, durationSec, extension } = item;
  const documentFields = { snapshotKey: null, pageCount: null, firstPageIndex: null, paper: null };
  return { type, itemId, title, fileKey, durationSec, extension, ...documentFields };
}

/** Fills the senders' queues, and records what the server must hold afterwards. */
export class Workload {
  readonly messages: ExpectedMessage[] = [];
  readonly uploads: ExpectedUpload[] = [];

  constructor(private readonly school: School) {}

  async enqueueBatch(batchIndex: number): Promise<void> {
    const { senders, threads } = this.school;
    for (const [uploadIndex, chunkCount] of UPLOAD_CHUNK_COUNTS.entries()) {
      const sender = senders[this.uploads.length % senders.length];
      await this.enqueueUpload(sender, chunkCount, (batchIndex + uploadIndex) % 2 === 0);
    }
    for (let index = 0; index < MESSAGES_PER_SENDER; index++) {
      for (const sender of senders) await this.enqueueText(sender, threads[index % threads.length]);
    }
  }

  /** Ends each backoff early, as the app does when it reconnects or returns to the foreground. */
  async waitUntilSent(): Promise<void> {
    const { senders } = this.school;
    const listEntries = async () =>
      (await Promise.all(senders.map((sender) => sender.listQueueEntries()))).flat();
    await expect(async () => {
      senders.forEach((sender) => sender.sendQueue.drain());
      expect((await listEntries()).filter(({ failure }) => !failure)).toHaveLength(0);
    }).toPass(DRAIN_OPTIONS);
    expect(await listEntries(), 'refused queue entries').toEqual([]);
  }

  private async enqueueUpload(owner: ClassroomDevice, chunkCount: number, isAttachment: boolean) {
    const { item, content } = createRecording(chunkCount);
    this.uploads.push({ owner, fileKey: item.fileKey, sha256: hashBytes(content), isAttachment });
    await owner.files.write(getItemFilePath(owner, item), content);
    await owner.database.runTransaction(async (transaction) => {
      await insertFileItem(transaction, item);
      if (!isAttachment) await enqueueItemUpload(transaction, owner, item);
    });
    if (isAttachment) await this.enqueueText(owner, this.school.threads[0], [toAttachment(item)]);
  }

  private enqueueText(
    { account, database, directoryPath }: ClassroomDevice,
    thread: Schemas['Thread'],
    attachments: AttachmentContent[] = [],
  ): Promise<void> {
    const text = `Message ${this.messages.length}`;
    const fileKeys = attachments.map(({ fileKey }) => fileKey);
    this.messages.push({ text, threadId: thread.id, senderId: account.profile.id, fileKeys });
    const message = { id: randomUUID(), thread, text, attachments, homework: null, directoryPath };
    return database.runTransaction((transaction) => enqueueMessage(transaction, message));
  }
}
