// What every upgrade fixture holds. Released fixtures depend on these values.
import type { Page } from '@playwright/test';

import { getButton } from '../support/classes';
import { getShelfItem, openLibraryTab } from '../support/library';
import { getMessage, openThread } from '../support/messages';

const PASSWORD = 'test-password';
export const TEACHER = { email: 'grace@school.example', password: PASSWORD, displayName: 'Grace' };
export const STUDENT = { email: 'ada@school.example', password: PASSWORD, displayName: 'Ada' };

export const PAGE_LABELS = ['1', '2', '3'];

/** A horizontal line. `y` is a fraction of the page's height, and is unique in its document. */
export interface Stroke {
  pageLabel: string;
  y: number;
  isCorrection?: boolean;
}

export const STROKES = {
  notebookFirstPage: { pageLabel: '1', y: 0.2 },
  notebookLastPage: { pageLabel: '3', y: 0.3 },
  handout: { pageLabel: '2', y: 0.2 },
  book: { pageLabel: '1', y: 0.3 },
  example: { pageLabel: '2', y: 0.2 },
  onExample: { pageLabel: '3', y: 0.3 },
  worksheet: { pageLabel: '2', y: 0.2 },
  worksheetCorrection: { pageLabel: '2', y: 0.4, isCorrection: true },
  onReturn: { pageLabel: '3', y: 0.5 },
  essay: { pageLabel: '3', y: 0.2 },
  // These are still queued on their device.
  queuedNotebook: { pageLabel: '2', y: 0.4 },
  queuedNewNotebook: { pageLabel: '2', y: 0.2 },
  queuedHandout: { pageLabel: '3', y: 0.3 },
  queuedBook: { pageLabel: '2', y: 0.4 },
  queuedEssayCorrection: { pageLabel: '3', y: 0.4, isCorrection: true },
} satisfies Record<string, Stroke>;

export const TEXTS = {
  note: 'Carry the one',
  comment: 'Check the arrow',
  draft: 'Half a question',
  queuedMessage: 'Are my sums right?',
  queuedComment: 'A good essay',
  queuedTeacherMessage: 'Bring a ruler',
};

export const BOOK_PAGES_TITLE = 'Primer, pages 2–3';

export function goBack(page: Page): Promise<void> {
  return getButton(page, 'Back').click();
}

/** Runs `work` in the item's Reader. It starts and ends on a tab. */
export async function visitItem(
  page: Page,
  [tab, title]: [Parameters<typeof openLibraryTab>[1], string],
  work: () => Promise<void>,
): Promise<void> {
  await openLibraryTab(page, tab);
  await getShelfItem(page, title).click();
  await work();
  await goBack(page);
}

/** Runs `work` in the thread. It starts and ends on a tab. */
export async function visitThread(page: Page, title: string, work: () => Promise<void>) {
  await openThread(page, title);
  await work();
  await goBack(page);
}

/** Runs `work` in the attachment's Reader. It starts and ends in the message's thread. */
export async function visitAttachment(
  page: Page,
  [messageText, title]: [string, string],
  work: () => Promise<void>,
): Promise<void> {
  await getMessage(page, messageText)
    .getByRole('button', { name: `Open ${title}` })
    .click();
  await work();
  await goBack(page);
}
