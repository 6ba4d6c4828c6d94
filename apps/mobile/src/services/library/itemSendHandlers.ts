import { NetworkError, unwrap, type ApiClient } from '@deskleaf/api-client';

import { setUploadState, type FileItem } from '@/database/library/fileItemRepository';
import type { SendHandler } from '@/services/sync/sendQueue/sendHandler';

type ItemReference = Pick<FileItem, 'id' | 'type' | 'fileKey'>;
type ItemPayload = ItemReference & { title: string; durationSec?: number };

const ROUTES = {
  handout: { collection: '/handouts', item: '/handouts/{id}' },
  media: { collection: '/media', item: '/media/{id}' },
} as const;

async function saveItem(api: ApiClient, { type, ...body }: ItemPayload): Promise<void> {
  const { id, title } = body;
  // Repeating the ID returns the stored item, which can have an earlier title.
  const storedItem = await unwrap(api.POST(ROUTES[type].collection, { body }));
  // A Wi-Fi portal can answer 200 with its own body, and Android reports a cut body as empty.
  if (storedItem?.id !== id) throw new NetworkError(`The response is not the item with id ${id}`);
  if (storedItem.title === title) return;
  await unwrap(api.PATCH(ROUTES[type].item, { params: { path: { id } }, body: { title } }));
}

/** Makes the server hold an item with its file and current title. */
export const saveItemHandler: SendHandler<ItemPayload, void> = {
  kind: 'saveLibraryItem',
  send: (payload, { api }) => saveItem(api, payload),
  onSent: (transaction, payload) => setUploadState(transaction, payload, 'synced'),
  onFailed: (transaction, payload) => setUploadState(transaction, payload, 'failed'),
};

/** Deletes an item, or its unfinished upload, which releases its quota. */
export const deleteItemHandler: SendHandler<ItemReference, void> = {
  kind: 'deleteLibraryItem',
  async send({ id, type, fileKey }, { api }) {
    await unwrap(api.DELETE(ROUTES[type].item, { params: { path: { id } } }));
    await unwrap(api.DELETE('/files/{key}', { params: { path: { key: fileKey } } }));
  },
};
