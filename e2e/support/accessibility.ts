import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [tabindex="0"], [role=button], [role=link], [role=tab], [role=radio], ' +
  '[role=checkbox], [role=switch], [role=slider], [role=menuitem]';

// The rules that also apply on a phone; the others concern documents and keyboards.
const AXE_RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'frame-title',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Runs in the page. */
async function findAxeViolations(root: Element, ruleIds: string[]): Promise<string[]> {
  const pageAxe = Reflect.get(window, 'axe') as typeof axe;
  const { violations } = await pageAxe.run(root, {
    runOnly: ruleIds,
    resultTypes: ['violations'],
    iframes: false,
    preload: false,
    selectors: false,
    elementRef: true,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ element, html, any: checks }) => {
      const subject = element?.textContent?.slice(0, 60) || html;
      return `${id}: "${subject}": ${checks[0]?.message}`;
    }),
  );
}

/** Runs in the page. axe-core's own rule accepts 24 points, and smaller targets that are far apart. */
function findTargetViolations(root: Element, [selector, minSize]: readonly [string, number]) {
  const violations: string[] = [];
  for (const control of root.querySelectorAll<HTMLElement>(selector)) {
    if (!control.checkVisibility() || control.closest('[aria-hidden=true], [inert]')) continue;
    const name = control.ariaLabel ?? control.textContent?.slice(0, 60);
    const { offsetWidth: width, offsetHeight: height } = control;
    if (Math.min(width, height) < minSize) {
      violations.push(`target-size: "${name}" is ${width}×${height}`);
    }
    if (control.matches('div:not([role])')) violations.push(`missing-role: "${name}"`);
  }
  return violations;
}

/** Lists the missing labels, low contrasts and small targets of the top dialog, or of the screen. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const root = page.locator('#root').or(page.getByRole('dialog')).last();
  return [
    ...(await root.evaluate(findAxeViolations, AXE_RULE_IDS)),
    ...(await root.evaluate(findTargetViolations, [CONTROL_SELECTOR, MIN_TARGET_SIZE] as const)),
  ];
}
