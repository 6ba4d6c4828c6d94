import { expect, test } from './support';
import { findAccessibilityViolations } from './support/accessibility';

const DEFECTS = [
  { ruleId: 'button-name', html: '<button style="width: 44px; height: 44px"></button>' },
  { ruleId: 'color-contrast', html: '<p style="color: #bbb; background: #fff">Low contrast</p>' },
  { ruleId: 'target-size', html: '<button style="width: 43px; height: 44px">OK</button>' },
];

for (const { ruleId, html } of DEFECTS) {
  test(`the accessibility check reports ${ruleId}`, async ({ page }) => {
    await page
      .locator('#root')
      .evaluate((root, defectHtml) => void (root.innerHTML = `<div>${defectHtml}</div>`), html);

    expect(await findAccessibilityViolations(page)).toEqual([expect.stringContaining(ruleId)]);
  });
}
