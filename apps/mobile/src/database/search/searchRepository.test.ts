import { randomUUID } from 'node:crypto';

import { updateItem } from '@/database/library/libraryRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { replacePageTexts } from '@/database/reader/pageTextRepository';
import { annotations } from '@/database/schema/annotations';
import { storedAttachments } from '@/database/schema/messaging';
import { addLicence, addNotebook, createLicence } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { QUERY_MAX_LENGTH, searchNotes, searchPages } from './searchRepository';

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

function storeTexts(itemId, texts) {
  const pages = texts.map((text, index) => ({ index, text }));
  return database.runTransaction((transaction) => replacePageTexts(transaction, itemId, pages));
}

async function addBook(texts) {
  const licence = createLicence();
  await addLicence(database, licence);
  await storeTexts(licence.book.id, texts);
  return licence.book.id;
}

async function addNote(itemId, text) {
  const content = { kind: 'note', x: 0, y: 0, text };
  const note = { id: randomUUID(), pageId: '2', zIndex: 0, content };
  await database.insert(annotations).values({ ...note, itemId });
  return note;
}

async function findPageIndexes(query, options = {}) {
  const hits = await searchPages(database, { query, limit: 10, ...options });
  return hits.map((hit) => hit.pageIndex);
}

function findNotes(query) {
  return searchNotes(database, { query, limit: 10 });
}

it.each([
  ['ÉVAPORATION', [0]],
  ['evapor', [0]],
  ['e\u0301vapor', [0]],
  ['nuâges', [1]],
  ['  eau   mer ', [0]],
  ["l'eau", [0, 1]],
  ['"nuages"', [1]],
  ['nuages ?', [1]],
  ['vapor', []],
])('finds %j on pages %j', async (query, expectedIndexes) => {
  await addBook(['L’évaporation de l’eau de mer', 'Les nuages sont de l’eau']);

  expect(await findPageIndexes(query)).toEqual(expectedIndexes);
});

it.each([
  ['θαλασσα', [0]],
  ['ΘΑΛΑΣΣΑΣ νερο', [0]],
  ['νέρο', [0]],
  ['елка', [1]],
  ['зелёная', [1]],
])(
  'finds %j on pages %j whatever its Greek or Cyrillic accents',
  async (query, expectedIndexes) => {
    await addBook(['Το νερό της θάλασσας', 'Зеленая ёлка']);

    expect(await findPageIndexes(query)).toEqual(expectedIndexes);
  },
);

it('accepts the longest query of letters that can have accents', async () => {
  await addBook(['νερό']);

  expect(await findPageIndexes('ι'.repeat(QUERY_MAX_LENGTH))).toEqual([]);
});

it.each(['', '"', '*', '(', 'text:x', 'NEAR(x y)', 'x OR water', '%', "';--", '\0', '\uD83D', '^'])(
  'treats %j as text',
  async (query) => {
    await addBook(['water']);

    expect(await findPageIndexes(query)).toEqual([]);
  },
);

it('marks the matching words in the snippet', async () => {
  await addBook(['The water\ncycle']);

  const [hit] = await searchPages(database, { query: 'wat', limit: 1 });

  expect(hit.snippet).toEqual([
    { text: 'The ', isMatch: false },
    { text: 'water', isMatch: true },
    { text: ' cycle', isMatch: false },
  ]);
});

it('stops at the limit', async () => {
  await addBook(['water', 'water', 'water']);

  expect(await findPageIndexes('water', { limit: 2 })).toEqual([0, 1]);
});

it('searches within one item', async () => {
  await addBook(['water']);
  const itemId = await addBook(['', 'water', 'water']);
  await addBook(['water']);

  expect(await findPageIndexes('water', { itemId })).toEqual([1, 2]);
});

it('does not find replaced text', async () => {
  await storeTexts(await addBook(['water']), ['ice']);

  expect(await findPageIndexes('water')).toEqual([]);
});

it('does not find the pages of a hidden book', async () => {
  await updateItem(database, await addBook(['water']), { deletedAt: 1 });

  expect(await findPageIndexes('water')).toEqual([]);
});

it('finds a note whichever code inserted its row', async () => {
  const { id } = await addNotebook(database, { title: 'Geometry' });
  await addNote(id, 'Théorème de Pythagore');

  expect(await findNotes('theoreme')).toMatchObject([
    { itemType: 'notebook', itemId: id, itemTitle: 'Geometry', pageIndex: 2 },
  ]);
});

it('does not find an erased note', async () => {
  const { id } = await addNotebook(database);
  const change = { pageId: '2', added: [], removed: [await addNote(id, 'angle')] };

  await database.runTransaction((transaction) => saveAnnotationChange(transaction, id, change));

  expect(await findNotes('angle')).toEqual([]);
});

it('does not find the notes of a deleted notebook', async () => {
  const { id } = await addNotebook(database);
  await addNote(id, 'angle');

  await updateItem(database, id, { deletedAt: 1 });

  expect(await findNotes('angle')).toEqual([]);
});

it('finds a note on an attachment only while the attachment is stored', async () => {
  const row = { id: 'stored', messageId: '', senderName: '', data: { title: 'Worksheet' } };
  await database.insert(storedAttachments).values(row);
  await addNote('stored', 'angle');
  await addNote('revoked', 'angle');

  expect(await findNotes('angle')).toMatchObject([
    { itemType: 'attachment', itemId: 'stored', itemTitle: 'Worksheet' },
  ]);
});
