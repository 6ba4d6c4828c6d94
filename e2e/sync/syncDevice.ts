// The app's own sync code and repositories on SQLite, without a screen, against the real server.
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@deskleaf/api-client';

import {
  listItemAnnotations,
  saveAnnotationChange,
} from '../../apps/mobile/src/database/reader/annotationRepository';
import { updateItem } from '../../apps/mobile/src/database/library/libraryRepository';
import {
  deleteNotebookPage,
  insertNotebookPage,
  listNotebookPages,
  moveNotebookPage,
  restoreNotebookPage,
  setNotebookPagePaper,
} from '../../apps/mobile/src/database/library/notebookPageRepository';
import { insertNotebook } from '../../apps/mobile/src/database/library/notebookRepository';
import { requestPurge } from '../../apps/mobile/src/database/library/purgeRepository';
import { annotations } from '../../apps/mobile/src/database/schema/annotations';
import { syncChanges } from '../../apps/mobile/src/database/schema/sync';
import { findAnyItem } from '../../apps/mobile/src/database/sync/itemRecords';
import { LibraryReplica } from '../../apps/mobile/src/services/sync/libraryReplica';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { getStack } from '../support/stack';
import { createMemoryFileStore } from '../../apps/mobile/test/adapters/memoryFileStore';

export function createStroke(pointCount = 20, pageId: number | string = 0) {
  const points = Array.from({ length: pointCount }, () => [12, -7, 1]).flat();
  const content = { kind: 'pen', color: '#1D4ED8', width: 20, points };
  return { id: randomUUID(), pageId: String(pageId), zIndex: 1, content };
}

export class SyncDevice {
  private openDatabase;
  /** Either hook can throw, which loses the request or its response. */
  network: { onRequest?(request: Request): unknown; onResponse?(request: Request): unknown } = {};
  api;
  database;
  readonly files = createMemoryFileStore();
  replica: LibraryReplica;

  static async open(account: { token: string }): Promise<SyncDevice> {
    const device = new SyncDevice();
    device.openDatabase = await createMemoryDatabase();
    device.api = createApiClient({ baseUrl: getStack().apiUrl, token: account.token });
    device.api.use({
      onRequest: async ({ request }) => void (await device.network.onRequest?.(request)),
      onResponse: async ({ request }) => void (await device.network.onResponse?.(request)),
    });
    await device.restart();
    return device;
  }

  async restart() {
    await this.database?.close();
    this.database = await this.openDatabase();
    const context = {
      database: this.database,
      api: this.api,
      transferApi: this.api,
      adapters: { files: this.files },
      directoryPath: 'account',
    };
    this.replica = new LibraryReplica(context, () => undefined);
  }

  synchronize() {
    return this.replica.synchronize();
  }

  async createNotebook(values = {}) {
    const notebook = { id: randomUUID(), title: 'Notes', paper: 'ruled', pageCount: 2, ...values };
    await this.database.runTransaction((transaction) => insertNotebook(transaction, notebook));
    return notebook.id;
  }

  saveAnnotations(itemId: string, added, removed = []) {
    return this.database.runTransaction((transaction) =>
      saveAnnotationChange(transaction, itemId, { pageId: '0', added, removed }),
    );
  }

  /** Updates the stroke in place, as the lasso does. */
  moveStroke(itemId: string, stroke, x: number) {
    const content = { ...stroke.content, points: [x, ...stroke.content.points.slice(1)] };
    return this.saveAnnotations(itemId, [{ ...stroke, content }], [stroke]);
  }

  /** Replaces the stroke with two fragments, as the eraser does, and returns their IDs. */
  async splitStroke(itemId: string, stroke): Promise<string[]> {
    const fragments = [createStroke(5, stroke.pageId), createStroke(5, stroke.pageId)];
    await this.saveAnnotations(itemId, fragments, [stroke]);
    return fragments.map(({ id }) => id);
  }

  listAnnotations(itemId: string) {
    return listItemAnnotations(this.database, itemId);
  }

  async drawStroke(itemId: string, stroke = createStroke()) {
    await this.saveAnnotations(itemId, [stroke]);
    return stroke.id;
  }

  async insertPage(itemId: string, pageIndex?: number): Promise<string | undefined> {
    const page = await this.database.runTransaction((transaction) =>
      insertNotebookPage(transaction, itemId, { pageId: randomUUID(), pageIndex }),
    );
    return page?.pageId;
  }

  movePage(itemId: string, pageId: string, pageIndex: number) {
    return this.database.runTransaction((transaction) =>
      moveNotebookPage(transaction, itemId, pageId, pageIndex),
    );
  }

  deletePage(itemId: string, pageId: string): Promise<boolean> {
    return this.database.runTransaction((transaction) =>
      deleteNotebookPage(transaction, itemId, pageId),
    );
  }

  restorePage(itemId: string, pageId: string) {
    return this.database.runTransaction((transaction) =>
      restoreNotebookPage(transaction, itemId, pageId),
    );
  }

  setPaper(itemId: string, pageId: string, paper: 'ruled' | 'squared') {
    return this.database.runTransaction((transaction) =>
      setNotebookPagePaper(transaction, itemId, pageId, paper),
    );
  }

  async listPageIds(itemId: string): Promise<string[]> {
    return (await listNotebookPages(this.database, itemId)).map(({ id }) => id);
  }

  deleteItem(itemId: string, deletedAt = Date.now()) {
    return updateItem(this.database, itemId, { deletedAt });
  }

  async purgeItem(itemId: string) {
    await this.deleteItem(itemId);
    await this.database.runTransaction((transaction) => requestPurge(transaction, itemId));
  }

  findItem(itemId: string) {
    return findAnyItem(this.database, itemId);
  }

  async getStrokeIds(): Promise<Set<string>> {
    const rows = await this.database.select({ id: annotations.id }).from(annotations);
    return new Set(rows.map(({ id }) => id));
  }

  countChanges(): Promise<number> {
    return this.database.$count(syncChanges);
  }
}

/** Syncs the devices in turn, twice, so that each one has what the others sent. */
export async function synchronizeAll(...devices: SyncDevice[]) {
  for (const device of [...devices, ...devices]) await device.synchronize();
}
