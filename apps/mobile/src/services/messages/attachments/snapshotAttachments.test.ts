import { randomUUID } from 'node:crypto';

import { findItem } from '@/database/library/libraryRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { addNotebook } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { readSnapshot } from './attachmentFiles';
import { createDraftAttachment, snapshotAttachments } from './snapshotAttachments';

async function snapshotPages(pageIds: string[]) {
  const context = {
    ...(await createTestContext()),
    annotationWriter: { flush: async () => true },
    librarySync: { ensureAnnotations: async () => undefined },
  };
  const { id } = await addNotebook(context.database);
  const added = ['0', '4', '7'].map((pageId) => {
    const content = { kind: 'note', x: 0, y: 0, text: `On ${pageId}` };
    return { id: randomUUID(), pageId, zIndex: 1, content };
  });
  await saveAnnotationChange(context.database, id, { added, removed: [] });
  const draft = createDraftAttachment(await findItem(context.database, 'notebook', id));
  const selection = { includesAnnotations: true, pageIds };
  const [attachment] = await snapshotAttachments(context, [{ ...draft, selection }]);
  return { ...attachment, ...(await readSnapshot(context, attachment)) };
}

it("sends only the selected pages, in the notebook's order", async () => {
  expect(await snapshotPages(['7', '4'])).toMatchObject({
    pageCount: 2,
    annotations: [
      { pageId: '0', content: { text: 'On 4' } },
      { pageId: '1', content: { text: 'On 7' } },
    ],
  });
});

it('rejects a selection whose pages no longer exist', async () => {
  await expect(snapshotPages([randomUUID()])).rejects.toThrow('Choose at least one page');
});
