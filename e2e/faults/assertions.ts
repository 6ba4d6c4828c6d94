import { LIMITS, type Schemas, unwrap } from '@deskleaf/api-client';
import { expect } from '@playwright/test';

import type { Account } from '../../dev/stack/api';
import type { School } from './school';
import { type ExpectedMessage, type ExpectedUpload, hashBytes } from './workload';

type Message = Schemas['Message'];

const CATCH_UP_TIMEOUT_MS = 60_000;

async function fetchHistory({ api }: Account, id: string): Promise<Message[]> {
  const messages: Message[] = [];
  for (let hasMore = true; hasMore;) {
    const query = { before: messages[0]?.sentAt, limit: LIMITS.messagePageMaxSize };
    const page = await unwrap(
      api.GET('/threads/{id}/messages', { params: { path: { id }, query } }),
    );
    messages.unshift(...page.items);
    hasMore = page.hasMore;
  }
  return messages;
}

/** Returns the messages of each thread, oldest first, as the server shows them to the teacher. */
export async function fetchStoredMessages({ senders, threads }: School): Promise<Message[]> {
  const histories = await Promise.all(
    threads.map(({ id }) => fetchHistory(senders[0].account, id)),
  );
  return histories.flat();
}

function toExpectedMessage({ text, threadId, senderId, attachments }: Message): ExpectedMessage {
  return { text, threadId, senderId, fileKeys: attachments.map(({ fileKey }) => fileKey) };
}

function listReceipts(messages: Message[]): string[] {
  return messages.map(({ id, sentAt, text }) => `${sentAt} ${id} ${text}`).sort();
}

export function expectEachStoredOnceInOrder(
  { senders, threads }: School,
  stored: Message[],
  expected: ExpectedMessage[],
): void {
  for (const { profile } of senders.map(({ account }) => account)) {
    for (const thread of threads) {
      const isInPartition = ({ senderId, threadId }: Message | ExpectedMessage) =>
        senderId === profile.id && threadId === thread.id;
      expect(
        stored.filter(isInPartition).map(toExpectedMessage),
        `the messages of ${profile.displayName} in ${thread.title}`,
      ).toEqual(expected.filter(isInPartition));
    }
  }
}

export async function expectAcknowledgementsStored({ senders }: School, stored: Message[]) {
  for (const sender of senders) {
    const ownMessages = stored.filter(({ senderId }) => senderId === sender.account.profile.id);
    expect(listReceipts(await sender.listMessages())).toEqual(listReceipts(ownMessages));
  }
}

/** Starts no catch-up: the recipient's socket events and reconnections must be enough. */
export async function expectRecipientCaughtUp({ recipient }: School, stored: Message[]) {
  await expect
    .poll(async () => (await recipient.listMessages()).length, { timeout: CATCH_UP_TIMEOUT_MS })
    .toBe(stored.length);
  expect(listReceipts(await recipient.listMessages())).toEqual(listReceipts(stored));
}

export async function expectUploadsIntact({ recipient }: School, uploads: ExpectedUpload[]) {
  for (const { owner, fileKey: key, sha256, isAttachment } of uploads) {
    const { api } = (isAttachment ? recipient : owner).account;
    const content = await unwrap(
      api.GET('/files/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' }),
    );
    expect(hashBytes(new Uint8Array(content)), `the hash of file ${key}`).toBe(sha256);
  }
}

export async function expectOneItemPerUpload({ senders }: School, uploads: ExpectedUpload[]) {
  const listFileKeys = (items: { fileKey: string }[]) => items.map(({ fileKey }) => fileKey).sort();
  for (const sender of senders) {
    const { media } = await unwrap(sender.account.api.GET('/library'));
    const ownUploads = uploads.filter(({ owner }) => owner === sender);
    expect(listFileKeys(media)).toEqual(listFileKeys(ownUploads));
  }
}
