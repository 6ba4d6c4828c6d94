import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/** Runs in the page. Returns the function that restores the default scale. */
function startTextScaling(scale: number): () => void {
  const animations = new Map<Element, Animation>();

  function setFontScale(fontScale: number): void {
    document.documentElement.dataset.fontScale = String(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  // react-native-web drops the scaling props, so they are read from the element's React component.
  function getScale(text: Element): number {
    const entry = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (entry?.[1] as Fiber | undefined)?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  function scaleNewTexts(): void {
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *')];
    const overrides = texts
      .filter((text) => !animations.has(text))
      .map((text) => {
        const scaleLength = (length: string) =>
          length === 'normal' ? length : `${parseFloat(length) * getScale(text)}px`;
        const { fontSize, lineHeight } = getComputedStyle(text);
        return {
          text,
          keyframe: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
        };
      });
    // An animation overrides styles without changing the attributes that React manages.
    for (const { text, keyframe } of overrides) {
      animations.set(text, text.animate([keyframe], { fill: 'forwards' }));
    }
  }

  const observer = new MutationObserver(scaleNewTexts);
  observer.observe(document.body, { childList: true, subtree: true });
  setFontScale(scale);
  scaleNewTexts();

  return () => {
    observer.disconnect();
    animations.forEach((animation) => animation.cancel());
    setFontScale(1);
  };
}

/** Imitates the system's font scale while `action` runs. */
export async function runWithTextScale<Result>(
  page: Page,
  scale: number,
  action: () => Promise<Result>,
): Promise<Result> {
  const restoreScale = await page.evaluateHandle(startTextScaling, scale);
  const result = await action();
  await restoreScale.evaluate((restore) => restore());
  return result;
}
