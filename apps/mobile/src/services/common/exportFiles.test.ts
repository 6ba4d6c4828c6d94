import { createTestContext } from '@test/testAccount';

import { startExportCleanup, writeExportFile } from './exportFiles';

const BYTES = new Uint8Array([1]);

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function listFileNames() {
  return context.adapters.files.listPaths().map((path) => path.split('/').pop());
}

it.each([
  ['Géométrie 6-B', 'Géométrie 6-B.pdf'],
  ['../../1/2: 50%', '1 2 50.pdf'],
  ['???', 'Deskleaf.pdf'],
  ['数'.repeat(100), `${'数'.repeat(60)}.pdf`],
])('names the export of %j safely', async (title, expectedName) => {
  await writeExportFile(context, title, BYTES);

  expect(listFileNames()).toEqual([expectedName]);
});

it('keeps only the latest export', async () => {
  await writeExportFile(context, 'First', BYTES);

  await writeExportFile(context, 'Second', BYTES);

  expect(listFileNames()).toEqual(['Second.pdf']);
});

it('removes the export at sign-out', async () => {
  startExportCleanup(context);
  await writeExportFile(context, 'Notes', BYTES);

  context.abort();

  expect(listFileNames()).toEqual([]);
});

it('leaves no file when an export ends after sign-out', async () => {
  context.abort();

  await expect(writeExportFile(context, 'Notes', BYTES)).rejects.toThrow('closed');

  expect(listFileNames()).toEqual([]);
});
