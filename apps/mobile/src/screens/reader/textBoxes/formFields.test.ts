import { degrees, PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib';

import { renderPdfPage } from '@test/renderPdf';

import { listFormFields } from './formFields';

const UNITS_PER_PIXEL = 10;
const FIELD = { x: 100, y: 500, width: 200, height: 40, borderWidth: 0 };

async function createForm(prepare = (_page, _field) => undefined) {
  const document = await PDFDocument.create();
  const page = document.addPage([600, 800]);
  const field = document.getForm().createTextField('answer');
  field.addToPage(page, { ...FIELD, backgroundColor: rgb(0, 0, 0) });
  prepare(page, field);
  return document.save();
}

/** Returns the rectangle, in page units, in which PDFium draws the black field. */
async function findRenderedField(bytes) {
  const { pixels, width } = await renderPdfPage(bytes);
  const isDark = (channel, index) => index % 4 === 0 && channel < 128;
  const [first, last] = [pixels.findIndex(isDark) / 4, pixels.findLastIndex(isDark) / 4];
  const [left, top] = [first % width, Math.floor(first / width)];
  const size = { width: (last % width) + 1 - left, height: Math.floor(last / width) + 1 - top };
  return Object.fromEntries(
    Object.entries({ x: left, y: top, ...size }).map(([name, pixelCount]) => [
      name,
      expect.closeTo(pixelCount * UNITS_PER_PIXEL, -1.7),
    ]),
  );
}

it.each([0, 90, 180, 270])('locates a field with a CropBox and /Rotate %i', async (angle) => {
  const bytes = await createForm((page) => {
    page.setCropBox(40, 130, 450, 600);
    page.setRotation(degrees(angle));
  });

  const [[field]] = await listFormFields(bytes);

  expect(field.rect).toEqual(await findRenderedField(bytes));
});

it('reads the name and the multiline flag from the parent field', async () => {
  const bytes = await createForm((_page, field) => field.enableMultiline());

  expect(await listFormFields(bytes)).toMatchObject([[{ name: 'answer', isMultiline: true }]]);
});

it.each([
  ['read-only', (_page, field) => field.enableReadOnly()],
  ['hidden', (_page, field) => field.acroField.getWidgets()[0].setFlags(2)],
  ['outside the CropBox', (page) => page.setCropBox(0, 0, 600, 300)],
])('omits a field that is %s', async (_description, prepare) => {
  expect(await listFormFields(await createForm(prepare))).toEqual([[]]);
});

it('omits check boxes and malformed annotations', async () => {
  const bytes = await createForm((page) => {
    page.doc.getForm().createCheckBox('done').addToPage(page);
    page.node.Annots().push(PDFName.of('Malformed'));
  });

  expect(await listFormFields(bytes)).toMatchObject([[{ name: 'answer' }]]);
});
