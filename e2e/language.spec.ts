import type { Page } from '@playwright/test';

import { createAccount, expect, test } from './support';
import { submitSignInCode } from './support/accountCodes';
import { getButton } from './support/classes';
import { setDeviceLanguage } from './support/language';
import { createClassWithStudent } from './support/messages';

async function chooseLanguage(page: Page, optionName: string) {
  await getButton(page, /^(Language|Lingua)/).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('starts in the language of the device', async ({ createDevice }) => {
  const { page } = await createDevice({ locale: 'it-IT' });

  await expect(getButton(page, 'Accedi')).toBeVisible();
});

test("follows a change of the device's language", async ({ page }) => {
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await setDeviceLanguage(page, 'it');

  await expect(getButton(page, 'Accedi')).toBeVisible();
});

test('keeps a chosen language after a restart', async ({ device, page }) => {
  await chooseLanguage(page, 'Italiano');

  await device.restart();

  await expect(getButton(page, 'Accedi')).toBeVisible();
});

test('returns from a chosen language to the language of the device', async ({ page }) => {
  await chooseLanguage(page, 'Italiano');

  await chooseLanguage(page, 'Come il dispositivo');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('keeps typed text when the language changes', async ({ page }) => {
  await page.getByLabel('Email').fill('sofia@school.example');

  await chooseLanguage(page, 'Italiano');

  await expect(getButton(page, 'Accedi')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue('sofia@school.example');
});

test('translates a field error that is already shown', async ({ page }) => {
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Enter your password.')).toBeVisible();

  await chooseLanguage(page, 'Italiano');

  await expect(page.getByText('Scrivi la tua password.')).toBeVisible();
});

test("keeps the server's field error when the language changes", async ({ page }) => {
  await getButton(page, /school code/).click();
  await submitSignInCode(page, { email: 'unknown@school.example', code: 'K7QM-2XWD-9FHT' });
  await expect(page.getByText(/does not work/)).toBeVisible();

  await chooseLanguage(page, 'Italiano');

  await expect(getButton(page, 'Salva e accedi')).toBeVisible();
  await expect(page.getByRole('alert')).toBeVisible();
});

test('translates a tab that was mounted before the choice', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  await device.openTab('Profile');

  await chooseLanguage(page, 'Italiano');
  await page.getByRole('tab', { name: 'Scrivania' }).click();

  await expect(page.getByRole('heading', { name: /^Buon.*, Test$/ })).toBeVisible();
  await expect(page.getByText('Prepara la tua scrivania')).toBeVisible();
});

for (const { locale, firstWeekday } of [
  { locale: 'en-US', firstWeekday: 'Sunday' },
  { locale: 'en-GB', firstWeekday: 'Monday' },
]) {
  test(`starts the week on ${firstWeekday} in ${locale}`, async ({ createDevice }) => {
    const device = await createDevice({ locale });
    await device.signIn((await createClassWithStudent()).student);

    await device.openTab('Diary');

    const firstHeader = device.page.getByText(/^(Sun|Mon)$/).first();
    await expect(firstHeader).toHaveText(firstWeekday.slice(0, 3));
    const day = device.page.getByRole('radio', { name: new RegExp(`^${firstWeekday}`) }).first();
    const [headerBox, dayBox] = await Promise.all([firstHeader.boundingBox(), day.boundingBox()]);
    expect(Math.abs(dayBox!.x - headerBox!.x)).toBeLessThan(headerBox!.width / 2);
  });
}
