// Uses the checked-out release as a teacher and a student would, and saves what it stored.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { uploadBytes } from '../../dev/seed/classroom/uploadSampleFile';
import { signUpAccount } from '../../dev/stack/api';
import { createCodes, importBook } from '../../dev/stack/server';
import { type Account, expect, getStack, test, unwrap, VIEWPORTS } from '../support';
import { postHomework } from '../support/agenda';
import { syncLibrary } from '../support/backup';
import { createClassWithStudents, getButton } from '../support/classes';
import { importHandouts, importMedia, writeDeviceFile } from '../support/imports';
import { createNotebook, openLibraryTab } from '../support/library';
import { attachItem, getMessage, getMessageInput, sendText } from '../support/messages';
import { addNote, jumpToPage, waitUntilSaved } from '../support/reader';
import { drawLineAt, submitHomework, returnSubmission } from '../support/submissions';
import {
  BOOK_PAGES_TITLE,
  PAGE_LABELS,
  type Stroke,
  STROKES,
  STUDENT,
  TEACHER,
  TEXTS,
  visitAttachment,
  visitItem,
  visitThread,
} from './content';
import { saveDeviceData } from './deviceData';
import { runWithOwnServer, saveServerData } from './serverData';

const VIDEO_PATH = join(__dirname, '../../apps/server/test/book-import/two-seconds.mp4');
const NOTEBOOK_OPTIONS = { pageCount: PAGE_LABELS.length };

async function writePdf(title: string): Promise<string> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  for (const label of PAGE_LABELS) {
    document.addPage([420, 595]).drawText(`${title} ${label}`, { x: 40, y: 550 });
  }
  return writeDeviceFile(`${title}.pdf`, Buffer.from(await document.save()));
}

async function drawStroke(page: Page, stroke: Stroke): Promise<void> {
  await jumpToPage(page, stroke.pageLabel);
  await drawLineAt(page, stroke);
}

async function addBookmark(page: Page): Promise<void> {
  await getButton(page, 'Bookmark this page').click();
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
}

async function addNotebook(page: Page, title: string): Promise<void> {
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, title, NOTEBOOK_OPTIONS);
}

async function addHandout(page: Page, title: string, stroke: Stroke): Promise<void> {
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, await writePdf(title));
  await visitItem(page, ['Handouts', title], () => drawStroke(page, stroke));
}

async function setHomework(teacher: Account, classId: string, bookId: string): Promise<void> {
  const fileKey = await uploadBytes(teacher, 'handout', await readFile(await writePdf('Sheet')));
  const sheet = { title: 'Sheet', fileKey };
  const itemId = randomUUID();
  await unwrap(teacher.api.POST('/handouts', { body: { id: itemId, ...sheet } }));
  await postHomework(teacher, classId, { title: 'Rain' }, [{ type: 'handout', itemId, ...sheet }]);
  await postHomework(teacher, classId, { title: 'Reading' }, [
    { type: 'book', itemId: bookId, title: BOOK_PAGES_TITLE, firstPageIndex: 1, pageCount: 2 },
  ]);
  await postHomework(teacher, classId, { title: 'Writing', steps: ['Plan', 'Write', 'Check'] });
}

async function createSchool(): Promise<void> {
  const stack = getStack();
  const teacher = await signUpAccount(stack.apiUrl, { ...TEACHER, role: 'teacher' });
  const student = await signUpAccount(stack.apiUrl, { ...STUDENT, role: 'student' });
  const bookId = await importBook(stack, await writePdf('Primer'));
  const codes = await createCodes(stack, bookId, 2);
  for (const { api } of [teacher, student]) {
    await unwrap(api.POST('/codes/redeem', { body: { code: codes.pop()! } }));
  }
  const { id: classId } = await createClassWithStudents(teacher, [student]);
  await setHomework(teacher, classId, bookId);
}

async function sendExample(page: Page): Promise<void> {
  await addNotebook(page, 'Example');
  await visitItem(page, ['Notebooks', 'Example'], () => drawStroke(page, STROKES.example));
  await visitThread(page, 'Whole class', async () => {
    await attachItem(page, 'Notebooks', 'Example');
    await sendText(page, 'Like this');
  });
}

async function fillLibrary(page: Page): Promise<void> {
  await addNotebook(page, 'Sums');
  await visitItem(page, ['Notebooks', 'Sums'], async () => {
    await drawStroke(page, STROKES.notebookFirstPage);
    await drawStroke(page, STROKES.notebookLastPage);
    await addBookmark(page);
    await addNote(page, { x: 0.2, y: 0.7 }, TEXTS.note);
    await waitUntilSaved(page);
  });
  await addHandout(page, 'Map', STROKES.handout);
  await visitItem(page, ['Books', 'Primer'], () => drawStroke(page, STROKES.book));
  await openLibraryTab(page, 'Media');
  await importMedia(page, 'video', await writeDeviceFile('Clip.mp4', await readFile(VIDEO_PATH)));
  await expect(getButton(page, 'Play Clip')).toBeVisible();
}

async function createSubmissions(page: Page): Promise<void> {
  await visitThread(page, 'Whole class', async () => {
    await page.getByRole('checkbox', { name: 'Plan' }).click();
    await visitAttachment(page, ['Like this', 'Example'], () =>
      drawStroke(page, STROKES.onExample),
    );
    await visitAttachment(page, ['Rain', 'Sheet'], async () => {
      await drawStroke(page, STROKES.worksheet);
      await submitHomework(page);
    });
  });
  await addNotebook(page, 'Essay');
  await visitItem(page, ['Notebooks', 'Essay'], async () => {
    await drawStroke(page, STROKES.essay);
    await getButton(page, 'More').click();
    await page.getByRole('dialog').getByText('Hand in').click();
    const sheet = page.getByRole('dialog', { name: 'Hand in' });
    await sheet.getByRole('button', { name: /^Writing/ }).click();
    await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();
    await expect(sheet).toBeHidden();
  });
}

async function returnWorksheet(page: Page): Promise<void> {
  await visitThread(page, STUDENT.displayName, async () => {
    await visitAttachment(page, ['Handed in', 'Essay'], () => jumpToPage(page, '3'));
    await visitAttachment(page, ['Handed in', 'Sheet'], async () => {
      await drawStroke(page, STROKES.worksheetCorrection);
      await returnSubmission(page, TEXTS.comment);
    });
  });
}

async function queueTeacherWork(page: Page): Promise<void> {
  await visitThread(page, STUDENT.displayName, () =>
    visitAttachment(page, ['Handed in', 'Essay'], async () => {
      await drawStroke(page, STROKES.queuedEssayCorrection);
      await returnSubmission(page, TEXTS.queuedComment);
    }),
  );
  await visitThread(page, 'Whole class', async () => {
    await sendText(page, TEXTS.queuedTeacherMessage);
    await expect(getMessage(page, TEXTS.queuedTeacherMessage)).toBeVisible();
  });
}

async function queueStudentWork(page: Page): Promise<void> {
  await visitItem(page, ['Notebooks', 'Sums'], () => drawStroke(page, STROKES.queuedNotebook));
  await addNotebook(page, 'Jotter');
  await visitItem(page, ['Notebooks', 'Jotter'], () => drawStroke(page, STROKES.queuedNewNotebook));
  await addHandout(page, 'Chart', STROKES.queuedHandout);
  await visitThread(page, 'Whole class', async () => {
    await page.getByRole('checkbox', { name: 'Check' }).click();
    await visitAttachment(page, ['Reading', BOOK_PAGES_TITLE], async () => {
      await drawStroke(page, STROKES.queuedBook);
      await addBookmark(page);
      await submitHomework(page);
    });
  });
  await visitThread(page, TEACHER.displayName, async () => {
    await attachItem(page, 'Notebooks', 'Sums');
    await sendText(page, TEXTS.queuedMessage);
    await expect(getMessage(page, TEXTS.queuedMessage)).toBeVisible();
    await attachItem(page, 'Notebooks', 'Jotter');
    await getMessageInput(page).fill(TEXTS.draft);
  });
}

test.use({ viewport: VIEWPORTS.tablet });

test('creates the fixture of RELEASE', async ({ createDevice }, testInfo) => {
  if (!process.env.RELEASE) throw new Error('RELEASE must be set to a version, such as 1.0.0');
  const outputDirectory = join(__dirname, 'fixtures', process.env.RELEASE);

  await runWithOwnServer({ storageDirectory: testInfo.outputPath('storage') }, async () => {
    await createSchool();
    const [teacher, student] = await Promise.all([createDevice(), createDevice()]);
    await Promise.all([teacher.signIn(TEACHER), student.signIn(STUDENT)]);
    await Promise.all([sendExample(teacher.page), fillLibrary(student.page)]);
    await createSubmissions(student.page);
    await returnWorksheet(teacher.page);
    await visitThread(student.page, TEACHER.displayName, () =>
      visitAttachment(student.page, [TEXTS.comment, 'Sheet'], () =>
        drawStroke(student.page, STROKES.onReturn),
      ),
    );
    for (const device of [teacher, student]) {
      await openLibraryTab(device.page, 'Notebooks');
      await syncLibrary(device.page);
      await device.goOffline();
    }
    await Promise.all([queueTeacherWork(teacher.page), queueStudentWork(student.page)]);
    await student.restart();
    await visitThread(student.page, TEACHER.displayName, () =>
      expect(getMessageInput(student.page)).toHaveValue(TEXTS.draft),
    );

    await saveDeviceData(teacher, join(outputDirectory, 'teacher'));
    await saveDeviceData(student, join(outputDirectory, 'student'));
    await saveServerData(join(outputDirectory, 'server'));
  });
});
