import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { runCli } from '../../dev/stack/server';
import { getButton } from './classes';
import { getStack } from './stack';

export const NEW_PASSWORD = 'my new password';

export async function createResetCode(email: string): Promise<string> {
  return (await runCli(getStack(), ['create-reset-code', email])).join('');
}

/** Imports a class of one new student for `teacherEmail`, and returns the student's sign-in code. */
export async function importStudent(teacherEmail: string) {
  const email = `sofia-${randomUUID().slice(0, 8)}@school.example`;
  const directory = await mkdtemp(join(tmpdir(), 'deskleaf-roster-'));
  const path = join(directory, 'roster.csv');
  await writeFile(
    path,
    `Student name,Student email,Class,School year,Teacher name,Teacher email
     Sofia Bianchi,${email},Science 6B,2026/27,Test teacher,${teacherEmail}`,
  );
  const lines = await runCli(getStack(), ['import-roster', path, '--include-existing']);
  await rm(directory, { recursive: true });
  return { email, code: lines[1]?.split(',').at(-2) ?? '' };
}

export async function submitSignInCode(
  page: Page,
  { email, code }: { email: string; code: string },
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}
