import type { Schemas } from '@deskleaf/api-client';
import { randomUUID } from 'node:crypto';

import { insertFileItem, type FileItem } from '@/database/library/fileItemRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import type { Account } from '@/services/account/account';
import { getItemFilePath } from '@/services/library/itemFiles';
import { createClassRoom, createMessage, createThread, getInstant } from './classroomFixtures';
import { createErrorResponse, createRangeResponse } from './fakeServer';
import { installFakeUploadServer } from './fakeUploadServer';

export function createAttachment(fields: Partial<Schemas['Attachment']> = {}) {
  return {
    id: randomUUID(),
    type: 'handout',
    itemId: randomUUID(),
    title: 'Worksheet',
    fileKey: randomUUID(),
    snapshotKey: null,
    pageCount: 1,
    firstPageIndex: null,
    pageSizes: [{ width: 595, height: 842 }],
    paper: null,
    durationSec: null,
    sizeBytes: 3,
    mimeType: 'application/pdf',
    extension: 'pdf',
    ...fields,
  } satisfies Schemas['Attachment'];
}

/** A fake server that stores each message ID once, as the API does. */
export function installFakeMessageServer(initialThreads = [createThread()]) {
  const server = installFakeUploadServer();
  const state = { threads: initialThreads, messages: [] as Schemas['Message'][] };
  let changeCount = 0;

  /** Stores a new message, or a new version of one. */
  function saveMessage(fields: Partial<Schemas['Message']>) {
    const changedAt = getInstant((changeCount += 1));
    const message = createMessage({ sentAt: changedAt, ...fields, changedAt });
    state.messages = [...state.messages.filter(({ id }) => id !== message.id), message];
    state.threads = state.threads.map((thread) =>
      thread.id === message.threadId
        ? {
            ...thread,
            updatedAt: changedAt,
            lastMessage: { ...message, homeworkTitle: null, attachmentTitle: null },
          }
        : thread,
    );
    return message;
  }

  async function postMessage(request: Request) {
    const { id, audienceId, text, attachments } = await request.json();
    const threadId = state.threads.find((thread) => thread.audienceId === audienceId)?.id;
    return (
      state.messages.find((message) => message.id === id) ??
      saveMessage({ id, threadId, text, attachments: attachments.map(createAttachment) })
    );
  }

  async function lookUpMessages(request: Request): Promise<Schemas['MessageLookup'][]> {
    const { messageIds, attachmentIds } = await request.json();
    return state.messages.flatMap(({ id, threadId, senderName, removed, ...message }) => {
      const attachments = message.attachments.filter((each) => attachmentIds.includes(each.id));
      if (!messageIds.includes(id) && attachments.length === 0) return [];
      const access = state.threads.some((thread) => thread.id === threadId) ? 'current' : 'closed';
      const isFromTeacher = message.senderId === createClassRoom().teacherId;
      return { id, senderName, isFromTeacher, attachments, access: removed ? 'removed' : access };
    });
  }

  const getPathId = (request: Request) => new URL(request.url).pathname.split('/')[2] ?? '';
  Object.assign(server.routes, {
    'GET /classes': () => [createClassRoom()],
    'GET /threads': () => state.threads,
    'GET /homework': () => ({ items: [], hasMore: false }),
    'GET /threads/:id/messages': (request: Request) => ({
      items: state.messages
        .filter(({ threadId }) => threadId === getPathId(request))
        .map((message) => (message.removed ? { ...message, text: '', attachments: [] } : message)),
      hasMore: false,
    }),
    'POST /threads/:id/read': () => undefined,
    'POST /messages': postMessage,
    'POST /message-lookups': lookUpMessages,
    'POST /attachment-backups': () => undefined,
    'GET /files/:key': (request: Request) => {
      const content = server.filesByKey.get(getPathId(request));
      return content
        ? createRangeResponse(request, new Uint8Array(content))
        : createErrorResponse(404, 'not_found');
    },
  });
  return Object.assign(server, { state, saveMessage, postMessage });
}

export function addTextNote({ database }: Account, itemId: string, text: string): Promise<void> {
  const content = { kind: 'note', x: 0, y: 0, text } as const;
  const added = [{ id: randomUUID(), pageId: '0', zIndex: 0, content }];
  return database.runTransaction((transaction) =>
    saveAnnotationChange(transaction, itemId, { added, removed: [] }),
  );
}

/** Adds a handout or an audio item that has not been uploaded. */
export async function addLocalFileItem(account: Account, type: FileItem['type']) {
  const item = {
    id: randomUUID(),
    type,
    title: 'Worksheet',
    collectionId: null,
    createdAt: 0,
    deletedAt: null,
    pageIndex: null,
    openedAt: null,
    fileKey: randomUUID(),
    sizeBytes: 7,
    uploadState: 'local',
    ...(type === 'handout'
      ? { pageCount: 1, pageSizes: [{ width: 595, height: 842 }] }
      : { kind: 'audio', extension: 'm4a', durationSec: 4, shared: false }),
  } as FileItem;
  await account.adapters.files.write(getItemFilePath(account, item), 'content');
  await account.database.runTransaction((transaction) => insertFileItem(transaction, item));
  return item;
}
