import { listItemAnnotations } from '@/database/reader/annotationRepository';
import { annotationSchema } from '@/database/schema/annotations';
import { createAnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { createAnnotationWriter } from '@/services/reader/annotations/annotationWriter';
import { createTestContext } from '@test/testAccount';

import { getCombinedBounds } from './contentGeometry';
import {
  deleteSelection,
  duplicateSelection,
  pasteContents,
  recolorSelection,
  transformSelection,
} from './selectionEdits';
import { createMove, createResize } from './selectionTransform';

const PAGE = { pageIndex: 0, width: 500, height: 500 };
const STROKE = { kind: 'pen', color: '#000000', width: 40, points: [1000, 500, 50, 1000, 0, 0] };
const HIGHLIGHT = { ...STROKE, kind: 'highlighter', color: '#FFD60A', width: 500 };
const TEXT_BOX = {
  kind: 'text',
  text: 'Rain',
  x: 100,
  y: 200,
  width: 900,
  height: 300,
  fontSize: 250,
  color: '#000000',
};
const MOVE = { scale: 1, offset: { x: 300, y: 400 } };

async function selectContents(...contents) {
  const context = await createTestContext();
  const annotationWriter = createAnnotationWriter(context);
  const editor = createAnnotationEditor({ ...context, annotationWriter }, 'item');
  editor.setOpenPages([0]);
  const added = editor.addAnnotations(0, contents);
  editor.selection.selectAnnotations(added);
  async function listStored() {
    await annotationWriter.flush();
    return listItemAnnotations(context.database, 'item');
  }
  return {
    editor,
    added,
    listStored,
    getSelected: () => editor.selection.store.getState().selected,
  };
}

it('stores a moved stroke under its ID', async () => {
  const { editor, added, listStored } = await selectContents(STROKE);

  transformSelection(editor, MOVE);

  expect(await listStored()).toMatchObject([
    { id: added[0].id, content: { points: [1300, 900, 50, 1000, 0, 0] } },
  ]);
});

it('undoes a move under the same IDs, in one step', async () => {
  const { editor, added, listStored } = await selectContents(STROKE, TEXT_BOX);
  transformSelection(editor, MOVE);

  editor.revertChange('undo');

  expect(await listStored()).toEqual(added);
});

it('undoes a move after the undo of a deletion', async () => {
  const { editor, listStored } = await selectContents(STROKE);
  transformSelection(editor, MOVE);
  deleteSelection(editor);

  editor.revertChange('undo');
  editor.revertChange('undo');

  expect(await listStored()).toMatchObject([{ content: STROKE }]);
});

it('scales the font of a resized text box', async () => {
  const { editor, listStored } = await selectContents(TEXT_BOX);

  transformSelection(editor, createResize(TEXT_BOX, 2, 10_000));

  const [{ content }] = await listStored();
  expect(content).toEqual({ ...TEXT_BOX, width: 1800, height: 600, fontSize: 500 });
});

it('keeps an enlarged highlight valid for the server', async () => {
  const { editor, listStored } = await selectContents(HIGHLIGHT);

  transformSelection(editor, { scale: 5.5, offset: { x: 0.5, y: 0.5 } });

  expect(annotationSchema.safeParse((await listStored())[0]).error).toBeUndefined();
});

it('stops a move at the edge of the page', () => {
  expect(createMove(TEXT_BOX, { x: -5000, y: 50_000 }, 10_000).offset).toEqual({
    x: -100,
    y: 9500,
  });
});

it('gives a pen colour to strokes and text, and not to highlights', async () => {
  const { editor, listStored } = await selectContents(STROKE, TEXT_BOX, HIGHLIGHT);

  recolorSelection(editor, 'pen', '#DC2626');

  expect((await listStored()).map(({ content }) => content.color)).toEqual([
    '#DC2626',
    '#DC2626',
    '#FFD60A',
  ]);
});

it('selects the duplicate in place of the original', async () => {
  const { editor, listStored, getSelected } = await selectContents(STROKE);

  duplicateSelection(editor, PAGE);

  const [, duplicate] = await listStored();
  expect(duplicate.content.points.slice(0, 2)).toEqual([1400, 900]);
  expect(getSelected().annotations).toEqual([duplicate]);
});

it('shrinks pasted content that is taller than the page', async () => {
  const { editor, listStored } = await selectContents();

  pasteContents(editor, PAGE, [{ ...TEXT_BOX, height: 20_000 }], { x: 5000, y: 5000 });

  const contents = (await listStored()).map(({ content }) => content);
  expect(getCombinedBounds(contents)).toEqual({ x: 4775, y: 0, width: 450, height: 10_000 });
});

it('ends the selection when its annotations are undone', async () => {
  const { editor, getSelected } = await selectContents(STROKE);

  editor.revertChange('undo');

  expect(getSelected()).toBeNull();
});

it('stores an edited text under a new ID, so that concurrent edits both remain', async () => {
  const { editor, added, listStored } = await selectContents(TEXT_BOX);

  editor.updateAnnotations(0, [{ ...added[0], content: { ...TEXT_BOX, text: 'Snow' } }]);

  const stored = await listStored();
  expect(stored).toMatchObject([{ content: { text: 'Snow' } }]);
  expect(stored[0].id).not.toBe(added[0].id);
});

it('undoes a partial erasure in one step', async () => {
  const { editor, listStored } = await selectContents(STROKE);
  editor.eraseStrokeParts(0, [{ x: 1500, y: 500 }], 100);
  expect(await listStored()).toHaveLength(2);

  editor.revertChange('undo');

  expect(await listStored()).toMatchObject([{ content: STROKE }]);
});
