import { type Schemas, unwrap } from '@deskleaf/api-client';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from '../../dev/stack/api';
import { createAccount } from './accounts';
import { createClassWithStudents, getThreadRow, postMessage } from './classes';

const DAY_MS = 24 * 60 * 60 * 1000;

interface HomeworkInput {
  title: string;
  /** Days from today. The composer starts at 1. */
  dueInDays?: number;
  steps?: string[];
}

/** Creates a teacher, a student and the class that they share, through the API. */
export async function createClassWithStudent() {
  const [teacher, student] = await Promise.all([
    createAccount('teacher'),
    createAccount('student'),
  ]);
  const { id: classId } = await createClassWithStudents(teacher, [student]);
  const threads = await unwrap(teacher.api.GET('/threads'));
  const threadId = threads.find(({ audienceType }) => audienceType === 'class')?.id ?? '';
  return { teacher, student, classId, threadId };
}

export function postClassMessage(
  sender: Account,
  classId: string,
  content: Pick<Schemas['SendMessageRequest'], 'text' | 'attachments' | 'homework'>,
) {
  return postMessage(sender, { classId, audienceType: 'class', audienceId: classId, ...content });
}

export async function listMessageTexts({ api }: Account, id: string): Promise<string[]> {
  const { items } = await unwrap(api.GET('/threads/{id}/messages', { params: { path: { id } } }));
  return items.map(({ text }) => text);
}

/** Opens a thread from any tab. `title` is "Whole class", a group's name or a person's name. */
export async function openThread(page: Page, title = 'Whole class'): Promise<void> {
  await page.getByRole('tab', { name: 'Classroom' }).click();
  await getThreadRow(page, title).click();
  await expect(page.getByRole('button', { name: 'About this conversation' })).toBeVisible();
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ hasText: text });
}

export function getMessageInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await getSendButton(page).click();
}

export async function attachItem(
  page: Page,
  tab: 'Notebooks' | 'Handouts' | 'Media',
  title: string,
) {
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Attach' });
  await sheet.getByRole('radio', { name: tab }).click();
  await sheet.getByRole('checkbox', { name: title }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
}

export async function openAttachment(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: `Open ${title},` }).click();
}

/** Picks the date that is `dayCount` days from today, at most one month from the current value. */
export async function pickDueDate(page: Page, dayCount: number): Promise<void> {
  const date = new Date(Date.now() + dayCount * DAY_MS);
  const monthName = date.toLocaleDateString('en-GB', { month: 'long', year: 'numeric' });
  await page.getByRole('button', { name: /^Due date/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Due date' });
  await expect(sheet.getByRole('radio').first()).toBeVisible();
  if (await sheet.getByRole('heading', { name: monthName }).isHidden()) {
    await sheet
      .getByRole('button', { name: dayCount < 1 ? 'Previous month' : 'Next month' })
      .click();
  }
  await sheet.getByRole('radio', { name: new RegExp(` ${date.getDate()} ${monthName}`) }).click();
}

/** Turns on the composer's Homework toggle and fills in its fields, without sending. */
export async function composeHomework(page: Page, { title, dueInDays, steps = [] }: HomeworkInput) {
  await page.getByRole('switch', { name: 'Homework' }).click();
  await page.getByLabel('Homework title').fill(title);
  if (dueInDays !== undefined) await pickDueDate(page, dueInDays);
  if (steps.length > 0) await page.getByRole('switch', { name: 'Study plan' }).click();
  for (const [index, step] of steps.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Add step' }).click();
    await page.getByLabel(`Step ${index + 1}`, { exact: true }).fill(step);
  }
}

/** Links pages of a book while the attachment picker is open. */
export async function linkPages(page: Page, bookTitle: string, [first, last]: [string, string]) {
  await page.getByRole('radio', { name: 'Books', exact: true }).click();
  await page.getByRole('checkbox', { name: bookTitle }).click();
  await page.getByLabel('From page', { exact: true }).fill(first);
  await page.getByLabel('To page', { exact: true }).fill(last);
  await page.getByRole('button', { name: 'Attach pages', exact: true }).click();
}
