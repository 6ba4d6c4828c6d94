import { PDFDocument } from '@cantoo/pdf-lib';
import type { Locator, Page } from '@playwright/test';

import { importHandouts, writeDeviceFile } from './imports';
import { getShelfItem, openLibraryTab } from './library';

const QUESTIONS = {
  name: 'Name',
  capital: '1. What is the capital of France?',
  river: '2. Name a river.',
};

/** Imports and opens a PDF form of two pages, whose first has a text field for each question. */
export async function openFormHandout(page: Page): Promise<void> {
  const document = await PDFDocument.create();
  const formPage = document.addPage([600, 800]);
  document.addPage([600, 800]);
  Object.entries(QUESTIONS).forEach(([name, question], index) => {
    const y = 700 - 80 * index;
    formPage.drawText(question, { x: 60, y, size: 16 });
    const field = document.getForm().createTextField(name);
    field.addToPage(formPage, { x: 60, y: y - 36, width: 360, height: 24 });
  });
  formPage.drawText('3. Why do cities grow beside rivers?', { x: 60, y: 460, size: 16 });
  await openLibraryTab(page, 'Handouts');
  await importHandouts(
    page,
    await writeDeviceFile('Geography.pdf', Buffer.from(await document.save())),
  );
  await getShelfItem(page, 'Geography').click();
}

export function getTextBoxInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Text box' });
}
