import { waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listPageAnnotations } from '@/database/reader/annotationRepository';
import { annotationTombstones } from '@/database/schema/annotations';
import { createAnnotationWriter } from '@/services/reader/annotations/annotationWriter';
import { createTestContext } from '@test/testAccount';

import { createAnnotationEditor } from './annotationEditor';

const STROKE = { kind: 'pen', color: '#000000', width: 40, points: [0, 500, 50, 1000, 0, 0] };
const CROSSING_PATH = [
  { x: 500, y: 0 },
  { x: 500, y: 1000 },
];

async function openEditor(baseAnnotations = []) {
  const context = await createTestContext();
  const { database } = context;
  const writer = createAnnotationWriter(context);
  const account = { database, annotationWriter: writer };
  const editor = createAnnotationEditor(account, 'item', baseAnnotations);
  editor.setOpenPages([0]);
  return {
    account,
    editor,
    writer,
    database,
    listStored: () => listPageAnnotations(database, 'item', '0'),
    setReadOnly: (isOn) => database.run(sql.raw(`PRAGMA query_only = ${isOn}`)),
  };
}

it('commits a stroke at pen-up without a further call', async () => {
  const { editor, listStored } = await openEditor();

  editor.addStroke(0, STROKE);

  await waitFor(async () => expect(await listStored()).toMatchObject([{ content: STROKE }]));
});

it('keeps a stroke that is drawn while its page is loading', async () => {
  const { editor } = await openEditor();

  const loading = editor.loadPage(0);
  editor.addStroke(0, STROKE);
  await loading;

  expect(editor.store.getState().pages.get(0).own).toHaveLength(1);
});

it('leaves a tombstone for an erased stroke and restores it under a new ID', async () => {
  const { editor, writer, database, listStored } = await openEditor();
  editor.addStroke(0, STROKE);
  editor.eraseStrokes(0, CROSSING_PATH, 10, 'erase');

  editor.revertChange('undo');
  await writer.flush();

  const [tombstone] = await database.select().from(annotationTombstones);
  const [restored] = await listStored();
  expect(restored.content).toEqual(STROKE);
  expect(restored.id).not.toBe(tombstone.annotationId);
});

it('does not erase base annotations', async () => {
  const { editor } = await openEditor([{ id: 'base', pageId: '0', zIndex: 1, content: STROKE }]);

  editor.eraseStrokes(0, CROSSING_PATH, 10, 'erase');

  expect(editor.store.getState().pages.get(0).base).toHaveLength(1);
  expect(editor.store.getState().history.undo).toEqual([]);
});

it('undoes a stroke on a page that is no longer open', async () => {
  const { editor, writer, listStored } = await openEditor();
  editor.addStroke(0, STROKE);
  editor.setOpenPages([7]);

  expect(editor.revertChange('undo')).toBe(0);

  await writer.flush();
  expect(await listStored()).toEqual([]);
});

it('reports a failed save and retries it by itself', async () => {
  const { editor, writer, listStored, setReadOnly } = await openEditor();
  await setReadOnly(true);

  editor.addStroke(0, STROKE);
  await waitFor(() => expect(writer.store.getState().status).toBe('failed'));
  await setReadOnly(false);

  await waitFor(() => expect(writer.store.getState().status).toBe('saved'), { timeout: 10_000 });
  expect(await listStored()).toHaveLength(1);
});

it('shows an unsaved stroke after the Reader is opened again', async () => {
  const { account, editor, writer, setReadOnly } = await openEditor();
  await setReadOnly(true);
  editor.addStroke(0, STROKE);
  await writer.flush();

  const reopenedEditor = createAnnotationEditor(account, 'item');
  reopenedEditor.setOpenPages([0]);

  await waitFor(() => expect(reopenedEditor.store.getState().pages.get(0).own).toHaveLength(1));
  await setReadOnly(false);
});
