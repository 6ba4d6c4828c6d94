import { randomUUID } from 'node:crypto';

import { NetworkError } from '@deskleaf/api-client';
import { expect, test } from '@playwright/test';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import {
  addBookmark,
  removeBookmark,
} from '../../apps/mobile/src/database/reader/bookmarkRepository';
import {
  deleteCollection,
  insertCollection,
  listCollections,
  renameCollection,
} from '../../apps/mobile/src/database/library/collectionRepository';
import {
  listDeletedItems,
  listItems,
  updateItem,
} from '../../apps/mobile/src/database/library/libraryRepository';
import {
  excludeDeletedPages,
  listAllPages,
} from '../../apps/mobile/src/database/library/pageOrder';
import { listPageAnnotations } from '../../apps/mobile/src/database/reader/annotationRepository';
import { saveReadingPosition } from '../../apps/mobile/src/database/reader/readingPositionRepository';
import { annotations } from '../../apps/mobile/src/database/schema/annotations';
import { syncChanges } from '../../apps/mobile/src/database/schema/sync';
import { TRACKED_TABLES } from '../../apps/mobile/src/database/sync/trackedTables';
import { createAccount } from '../support/accounts';
import { backUpServer } from './serverBackup';
import { createStroke, SyncDevice, synchronizeAll } from './syncDevice';

const SEED = Number(process.env.SYNC_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
/** A moved stroke starts at or beyond this x coordinate, and no other stroke does. */
const MIN_MOVED_X = 1000;

/** What the devices must hold in the end. */
interface Model {
  ownerId: string;
  /** Neither erased, nor drawn before their notebook was deleted for good. */
  notebookIdsByStrokeId: Map<string, string>;
  erasedIds: Set<string>;
  pageIdsByStrokeId: Map<string, string>;
  /** The strokes that a device had on a page when it deleted that page. */
  deletedPageStrokeIds: Set<string>;
  /** Inserted pages that no device has deleted. */
  notebookIdsByPageId: Map<string, string>;
  /** Notebooks that were deleted for good. A blank page does not bring one back. */
  purgedIds: Set<string>;
  movedIds: Set<string>;
  restoreServer: () => Promise<void>;
}

interface Step {
  device: SyncDevice;
  model: Model;
  choice: number;
  pageChoice: number;
}

function selectElement(elements, choice: number) {
  return elements[choice % elements.length];
}

function withNotebook(edit, listNotebooks = listItems) {
  return async (step: Step) => {
    const notebooks = await listNotebooks(step.device.database, 'notebook');
    if (notebooks.length > 0) await edit(selectElement(notebooks, step.choice).id, step);
  };
}

function withCollection(edit) {
  return async (step: Step) => {
    const collections = await listCollections(step.device.database, 'notebooks');
    if (collections.length > 0) await edit(selectElement(collections, step.choice).id, step);
  };
}

function withPage(edit, isDeleted = false) {
  return withNotebook(async (id, step: Step) => {
    const allPages = await listAllPages(step.device.database, id);
    const pages = isDeleted
      ? allPages.filter((page) => page.isDeleted)
      : excludeDeletedPages(allPages);
    if (pages.length > 0) await edit(id, selectElement(pages, step.pageChoice).id, step);
  });
}

const drawStroke = withPage(async (id, pageId, { device, model }) => {
  const strokeId = await device.drawStroke(id, createStroke(20, pageId));
  model.notebookIdsByStrokeId.set(strokeId, id);
  model.pageIdsByStrokeId.set(strokeId, pageId);
});

function withStroke(edit) {
  return withNotebook(async (id, step) => {
    const pageIds = await step.device.listPageIds(id);
    const strokes = (await step.device.listAnnotations(id)).filter(({ pageId }) =>
      pageIds.includes(pageId),
    );
    const stroke = selectElement(strokes, step.choice);
    if (stroke) await edit(id, stroke, step);
  });
}

const moveStroke = withStroke(async (id, stroke, { device, model, choice }) => {
  await device.moveStroke(id, stroke, MIN_MOVED_X + choice);
  model.movedIds.add(stroke.id);
});

function recordErasure(model: Model, strokeId: string): void {
  model.notebookIdsByStrokeId.delete(strokeId);
  model.erasedIds.add(strokeId);
}

function loseConnection(): never {
  throw new Error('Simulated connection loss');
}

/** Syncs once, and calls `onEvent` at one of the first requests or responses. */
function syncWithHook(hookName: 'onRequest' | 'onResponse', onEvent: (step: Step) => unknown) {
  return async (step: Step) => {
    let remainingCount = step.choice % 3;
    step.device.network = { [hookName]: () => remainingCount-- === 0 && onEvent(step) };
    await step.device.synchronize().catch((error) => {
      if (!(error instanceof NetworkError)) throw error;
    });
    step.device.network = {};
  };
}

const ACTIONS: Record<string, [weight: number, run: (step: Step) => unknown]> = {
  drawStroke: [10, drawStroke],
  eraseStroke: [
    3,
    withStroke(async (id, stroke, { device, model }) => {
      await device.saveAnnotations(id, [], [stroke]);
      recordErasure(model, stroke.id);
    }),
  ],
  eraseStrokePart: [
    3,
    withStroke(async (id, stroke, { device, model }) => {
      const fragmentIds = await device.splitStroke(id, stroke);
      recordErasure(model, stroke.id);
      for (const fragmentId of fragmentIds) {
        model.notebookIdsByStrokeId.set(fragmentId, id);
        model.pageIdsByStrokeId.set(fragmentId, stroke.pageId);
      }
    }),
  ],
  moveStroke: [6, moveStroke],
  moveDuringRequest: [2, syncWithHook('onResponse', moveStroke)],
  createNotebook: [1, ({ device }) => device.createNotebook()],
  insertPage: [
    4,
    withNotebook(async (id, { device, model, pageChoice }) => {
      model.notebookIdsByPageId.set(await device.insertPage(id, pageChoice), id);
    }),
  ],
  movePage: [
    4,
    withPage((id, pageId, { device, choice }) => device.movePage(id, pageId, choice % 4)),
  ],
  setPaper: [1, withPage((id, pageId, { device }) => device.setPaper(id, pageId, 'squared'))],
  deletePage: [
    5,
    withPage(async (id, pageId, { device, model }) => {
      if (!(await device.deletePage(id, pageId))) return;
      model.notebookIdsByPageId.delete(pageId);
      for (const stroke of await listPageAnnotations(device.database, id, pageId)) {
        model.deletedPageStrokeIds.add(stroke.id);
      }
    }),
  ],
  restorePage: [2, withPage((id, pageId, { device }) => device.restorePage(id, pageId), true)],
  turnPage: [
    2,
    withNotebook((id, step) => saveReadingPosition(step.device.database, id, String(step.choice))),
  ],
  addBookmark: [
    2,
    withNotebook((id, step) => addBookmark(step.device.database, id, step.choice % 3)),
  ],
  removeBookmark: [
    1,
    withNotebook((id, step) => removeBookmark(step.device.database, id, step.choice % 3)),
  ],
  rename: [
    2,
    withNotebook((id, step) =>
      updateItem(step.device.database, id, { title: `Title ${step.choice}` }),
    ),
  ],
  deleteNotebook: [
    2,
    withNotebook((id, { device, choice }) => device.deleteItem(id, 1 + choice * 1e11)),
  ],
  restoreNotebook: [
    2,
    withNotebook(
      (id, { device }) => updateItem(device.database, id, { deletedAt: null }),
      listDeletedItems,
    ),
  ],
  purgeNotebook: [
    1,
    withNotebook(async (id, { device, model }) => {
      await device.purgeItem(id);
      for (const [strokeId, notebookId] of model.notebookIdsByStrokeId) {
        if (notebookId === id) model.notebookIdsByStrokeId.delete(strokeId);
      }
      model.purgedIds.add(id);
      // Erasures that were not sent yet go with the notebook.
      model.erasedIds.clear();
    }),
  ],
  createCollection: [
    1,
    ({ device }) =>
      insertCollection(device.database, {
        id: randomUUID(),
        tab: 'notebooks',
        name: 'Term',
        createdAt: 1,
      }),
  ],
  renameCollection: [
    1,
    withCollection((id, step) => renameCollection(step.device.database, id, `Term ${step.choice}`)),
  ],
  deleteCollection: [1, withCollection((id, { device }) => deleteCollection(device.database, id))],
  moveNotebook: [
    2,
    withCollection((collectionId, step) =>
      withNotebook((id) => updateItem(step.device.database, id, { collectionId }))(step),
    ),
  ],
  openNotebook: [
    2,
    withNotebook((id, { device }) =>
      device.replica
        .fetchAnnotations(id)
        .catch((error) => expect(error.code).toBe('sync_cursor_unknown')),
    ),
  ],
  synchronize: [7, ({ device }) => device.synchronize()],
  disconnect: [3, syncWithHook('onRequest', loseConnection)],
  dropResponse: [4, syncWithHook('onResponse', loseConnection)],
  drawDuringRequest: [3, syncWithHook('onResponse', drawStroke)],
  restart: [2, ({ device }) => device.restart()],
  backUpServer: [1, async ({ model }) => (model.restoreServer = await backUpServer(model.ownerId))],
  restoreServer: [1, ({ model }) => model.restoreServer()],
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(30),
  pageChoice: fc.nat(5),
});

/** Tombstones are left out: a device drops those of a purged item. */
async function readTables({ database }: SyncDevice) {
  const tableNames = TRACKED_TABLES.map(({ name }) => name).filter(
    (name) => name !== 'annotation_tombstones',
  );
  return Promise.all(
    tableNames.map((name) => database.values(sql.raw(`select * from ${name} order by 1, 2`))),
  );
}

/** Each stroke is on its page, and a page is gone only if its deleter had all of its strokes. */
async function expectPagesKept(device: SyncDevice, model: Model) {
  for (const [pageId, notebookId] of model.notebookIdsByPageId) {
    if (model.purgedIds.has(notebookId)) continue;
    expect(await device.listPageIds(notebookId)).toContain(pageId);
  }
  for (const { id, itemId, pageId } of await device.database.select().from(annotations)) {
    expect(pageId).toBe(model.pageIdsByStrokeId.get(id));
    if (model.notebookIdsByStrokeId.has(id) && !model.deletedPageStrokeIds.has(id)) {
      expect(await device.listPageIds(itemId)).toContain(pageId);
    }
  }
}

async function runScenario(account, steps) {
  const ownerId = account.profile.id;
  const restoreServer = await backUpServer(ownerId);
  const model = {
    ownerId,
    notebookIdsByStrokeId: new Map(),
    erasedIds: new Set(),
    pageIdsByStrokeId: new Map(),
    deletedPageStrokeIds: new Set(),
    notebookIdsByPageId: new Map(),
    purgedIds: new Set(),
    movedIds: new Set(),
    restoreServer,
  };
  const devices = await Promise.all([0, 1, 2].map(() => SyncDevice.open(account)));
  await devices[0].createNotebook();
  await devices[0].createNotebook();
  for (const device of devices) await device.synchronize();

  for (const { action, deviceIndex, ...choices } of steps) {
    await ACTIONS[action][1]({ device: devices[deviceIndex], model, ...choices });
  }
  await synchronizeAll(...devices);
  const newDevice = await SyncDevice.open(account);
  for (const device of [...devices, newDevice]) await device.synchronize();

  const expectedTables = await readTables(newDevice);
  for (const device of devices) {
    expect(await device.database.select().from(syncChanges)).toEqual([]);
    expect(await readTables(device)).toEqual(expectedTables);
  }
  const strokeIds = await newDevice.getStrokeIds();
  expect([...model.notebookIdsByStrokeId.keys()].filter((id) => !strokeIds.has(id))).toEqual([]);
  expect([...model.erasedIds].filter((id) => strokeIds.has(id))).toEqual([]);
  await expectPagesKept(newDevice, model);
  const strokes = await newDevice.database.select().from(annotations);
  const movedStrokes = strokes.filter(
    ({ id }) => model.movedIds.has(id) && model.notebookIdsByStrokeId.has(id),
  );
  expect(movedStrokes.filter(({ content }) => content.points[0] < MIN_MOVED_X)).toEqual([]);
}

test('three devices converge with no lost stroke under random edits and faults', async () => {
  test.setTimeout(RUN_COUNT * 10_000);
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (steps) => runScenario(await createAccount('student'), steps),
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
