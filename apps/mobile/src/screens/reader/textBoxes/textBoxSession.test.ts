import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { createPageOrder } from '@/database/library/pageOrder';
import { listAnnotatedPages } from '@/database/reader/annotationRepository';
import { annotationSchema } from '@/database/schema/annotations';
import { searchNotes } from '@/database/search/searchRepository';
import { createAnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { createAnnotationWriter } from '@/services/reader/annotations/annotationWriter';
import { addNotebook } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { createBoxAtPoint } from './textBoxLayout';
import { createTextBoxSession } from './textBoxSession';

const BOX = createBoxAtPoint(
  { x: 1000, y: 1000 },
  { width: 1, height: 1 },
  { fontSize: 200, color: '#000000' },
);

async function openBox() {
  const context = await createTestContext();
  const { database } = context;
  await addNotebook(database, { id: 'item' });
  const annotationWriter = createAnnotationWriter(context);
  const editor = createAnnotationEditor({ database, annotationWriter }, 'item');
  editor.setOpenPages([0]);
  await editor.loadPage(0);
  const session = createTextBoxSession(editor);
  session.openDraft(0, BOX);
  async function listStoredTexts() {
    await annotationWriter.flush();
    return (await listAnnotatedPages(database, 'item')).flatMap(({ noteTexts }) => noteTexts);
  }
  function saveText(text) {
    session.updateDraft({ text });
    session.saveDraft();
  }
  return { database, editor, session, listStoredTexts, saveText };
}

it('stores text while the typing continues', async () => {
  const { session, listStoredTexts } = await openBox();

  await waitFor(
    async () => {
      session.updateDraft({ text: 'Paris' });
      expect(await listStoredTexts()).toEqual(['Paris']);
    },
    { timeout: 5000 },
  );

  session.closeDraft();
});

it('stores the open box when another one opens', async () => {
  const { session, listStoredTexts } = await openBox();
  session.updateDraft({ text: 'Paris' });

  session.openDraft(0, BOX);

  expect(await listStoredTexts()).toEqual(['Paris']);
});

it('deletes a box that has only whitespace left', async () => {
  const { listStoredTexts, saveText } = await openBox();
  saveText('Paris');

  saveText(' \n');

  expect(await listStoredTexts()).toEqual([]);
});

it('undoes several saves of one edit in one step, and closes the box', async () => {
  const { editor, session, listStoredTexts, saveText } = await openBox();
  saveText('Par');
  saveText('Paris');

  editor.revertChange('undo');

  expect(await listStoredTexts()).toEqual([]);
  expect(session.store.getState().draft).toBeNull();
});

it('keeps unsaved text when the stored box is removed', async () => {
  const { editor, session, listStoredTexts, saveText } = await openBox();
  saveText('Par');
  session.updateDraft({ text: 'Paris' });

  editor.removeAnnotations(0, [session.store.getState().draft.stored]);
  session.closeDraft();

  expect(await listStoredTexts()).toEqual(['Paris']);
});

it('stays on its page when another device inserts a page before it', async () => {
  const { editor, session } = await openBox();
  session.updateDraft({ text: 'Paris' });

  editor.setPageOrder(createPageOrder(['inserted', '0']));
  session.closeDraft();

  const { own } = editor.store.getState().pages.get(1);
  expect(own).toMatchObject([{ pageId: '0', content: { text: 'Paris' } }]);
});

it('defers a pulled page order, which may delete its page, until it closes', async () => {
  const { editor, session } = await openBox();
  const release = editor.pageOrderLock.waitForRelease().then(() => 'released');

  expect(await Promise.race([release, delay(200).then(() => 'held')])).toBe('held');
  session.closeDraft();
  expect(await release).toBe('released');
});

it('stores a very tall box with a height that the server and snapshots accept', async () => {
  const { editor, session, saveText } = await openBox();
  session.updateDraft({ fontSize: 605, height: 1_500_000 });

  saveText(`${'\n'.repeat(1900)}Paris`);

  const [{ content }] = editor.getOwnAnnotations(0);
  expect(annotationSchema.shape.content.safeParse(content).success).toBe(true);
});

it('is found by search under its latest text only', async () => {
  const { database, listStoredTexts, saveText } = await openBox();
  saveText('Lyon');
  saveText('Paris');
  await listStoredTexts();

  expect(await searchNotes(database, { query: 'paris', limit: 10 })).toHaveLength(1);
  expect(await searchNotes(database, { query: 'lyon', limit: 10 })).toEqual([]);
});
