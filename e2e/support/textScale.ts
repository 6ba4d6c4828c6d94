import type { Page } from '@playwright/test';

/**
 * Imitates the system's font scale on the text that is on screen; 1 restores it. Unlike a phone,
 * it ignores `maxFontSizeMultiplier`, and the app still reads a `fontScale` of 1.
 */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    document.getAnimations().forEach((animation) => animation.id === 'scale' && animation.cancel());
    if (factor === 1) return;
    const multiply = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * factor}px`;
    // An animation overrides styles without changing the attributes that React manages.
    const overrides = [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')].map(
      (text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return {
          text,
          keyframe: { fontSize: multiply(fontSize), lineHeight: multiply(lineHeight) },
        };
      },
    );
    for (const { text, keyframe } of overrides) {
      text.animate([keyframe], { id: 'scale', fill: 'forwards' });
    }
  }, scale);
}
