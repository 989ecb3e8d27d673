import type { Page } from 'playwright-core';

import type { Fiber } from './fiber';

/** Makes `useWindowDimensions()` report `fontScale` from the next page load on. */
export async function setReportedFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(`window.previewFontScale = ${fontScale}`);
}

/** Scales the text on the page as a phone does at `fontScale`. */
export function enlargeText(page: Page, fontScale: number): Promise<void> {
  const texts = page.locator(
    ':is([dir=auto], [dir=auto] span, input, textarea):not([data-enlarged])',
  );
  return texts.evaluateAll((elements, defaultScale) => {
    for (const element of elements) {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let scale = defaultScale;
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) scale = 1;
        scale = Math.min(scale, props?.maxFontSizeMultiplier ?? scale);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.enlarged = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
