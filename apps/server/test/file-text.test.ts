import { randomUUID } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';
import { parseInspectorOutput } from '../src/modules/files/inspection/inspect-file.js';
import { buildAttachment, useTestClassroom } from './support/classroom.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { uploadFile } from './support/uploads.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function createHandout(pageTexts: string[], language?: string) {
  const document = await PDFDocument.create();
  if (language) document.setLanguage(language);
  for (const text of pageTexts) {
    document.addPage([5000, 5000]).drawText(text, { x: 10, y: 4900, size: 6, lineHeight: 8 });
  }
  const fileKey = await uploadFile(server, room.teacher, Buffer.from(await document.save()));
  const handout = { id: randomUUID(), title: 'Worksheet', fileKey };
  await server.createClient(room.teacher).post('/handouts').send(handout).expect(201);
  return fileKey;
}

function requestText(user: TestUser, fileKey: string) {
  return server.createClient(user).get(`/files/${fileKey}/text`);
}

it("returns a handout's language and page texts, empty for a page without text", async () => {
  const fileKey = await createHandout(['Perché piove?\nSpiega.', ''], 'it-IT');

  const { body } = await requestText(room.teacher, fileKey).expect(200);

  expect(body).toEqual({
    language: 'it-IT',
    pages: [
      { index: 0, text: 'Perché piove?\nSpiega.' },
      { index: 1, text: '' },
    ],
  });
});

it('omits a page above the size limit', async () => {
  const oversizedText = `${'word '.repeat(100)}\n`.repeat(140);
  const fileKey = await createHandout([oversizedText, 'Short']);

  const { body } = await requestText(room.teacher, fileKey).expect(200);

  expect(body.pages).toEqual([{ index: 1, text: 'Short' }]);
});

it('omits a malformed language tag', async () => {
  const fileKey = await createHandout(['Short'], 'not a tag');

  const { body } = await requestText(room.teacher, fileKey).expect(200);

  expect(body.language).toBeNull();
});

it('returns the text only to users who can read the file', async () => {
  const fileKey = await createHandout(['Answers']);
  await requestText(room.member, fileKey).expect(404);

  await room.requestSend(room.teacher, { attachments: [buildAttachment({ fileKey })] });

  await requestText(room.member, fileKey).expect(200);
  await requestText(await createUser(server), fileKey).expect(404);
});

it('keeps the result and the complete pages of an inspector that was killed', () => {
  const metadata = { pages: [{ width: 1, height: 1 }] };
  const page = { index: 0, text: 'First' };
  const stdout = `${JSON.stringify({ metadata })}\n${JSON.stringify({ page })}\n{"page":{"ind`;

  expect(parseInspectorOutput(stdout)).toEqual({
    metadata,
    text: { language: null, pages: [page] },
  });
});
