import { expect, test } from './support';

test('text directly inside a View is reported as a page error', async ({ device, page }) => {
  await page
    .locator('#root > *')
    .first()
    .evaluate((view) => view.append(' '));

  await expect.poll(() => device.pageErrors.length).toBe(1);
  expect(device.pageErrors.pop()?.message).toContain('Unexpected text node " "');
});
