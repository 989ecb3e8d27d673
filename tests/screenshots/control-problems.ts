import type { Page } from 'playwright-core';

import type { Fiber } from './fiber';

const MIN_TARGET_SIZE = 44;
/** react-native-web gives every enabled `Pressable` a tab index of 0, with or without a role. */
const CONTROL_SELECTOR =
  ':is([tabindex="0"], input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider])' +
  ':not([aria-hidden=true], [aria-hidden=true] *)';

interface Control {
  name: string;
  width: number;
  height: number;
  /** A guide cell, whose width is the duration of its event. */
  isInTimeline: boolean;
  html: string;
}

/** The sizes include `hitSlop`. */
function measureControls(page: Page): Promise<Control[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => {
      const elementFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let fiber = elementFiber?.return;
      while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.hitSlop) {
        fiber = fiber.return;
      }
      const slop = fiber?.memoizedProps?.hitSlop ?? 0;
      const insets =
        typeof slop === 'number' ? { top: slop, right: slop, bottom: slop, left: slop } : slop;
      return {
        // Icon glyphs are in Unicode's private use area.
        name: (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim(),
        width: element.offsetWidth + (insets.left ?? 0) + (insets.right ?? 0),
        height: element.offsetHeight + (insets.top ?? 0) + (insets.bottom ?? 0),
        isInTimeline: element.closest('[data-testid=guide-time-scroll]') !== null,
        html: element.outerHTML,
      };
    }),
  );
}

function describeProblems({ name, width, height, isInTimeline, html }: Control): string[] {
  if (name === '') return [`A control has no accessible name: ${html.slice(0, 200)}`];
  if (height >= MIN_TARGET_SIZE && (isInTimeline || width >= MIN_TARGET_SIZE)) return [];
  return [`The target of "${name}" is ${width} x ${height}, under ${MIN_TARGET_SIZE} points`];
}

/** One message for each visible control that has no accessible name or too small a target. */
export async function listControlProblems(page: Page): Promise<string[]> {
  return (await measureControls(page)).flatMap(describeProblems);
}
