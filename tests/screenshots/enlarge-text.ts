import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the text on the page as a phone does at `fontScale`. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from each element's React
 * fiber. `useWindowDimensions().fontScale` stays 1.
 */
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
