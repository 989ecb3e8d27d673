import { fireEvent, screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

function isMounted(element: Element): boolean {
  return element.parent ? isMounted(element.parent) : element === screen.UNSAFE_root;
}

/**
 * A `findBy` query resolves one macrotask after its match, and `fireEvent` ignores an element that
 * was unmounted meanwhile, so this presses only a match that is still mounted.
 */
export async function pressElement(findElement: () => Promise<Element>): Promise<void> {
  let element = await findElement();
  while (!isMounted(element)) element = await findElement();
  fireEvent.press(element);
}

/** Waits until the control is enabled, because `fireEvent` ignores a disabled one. */
export function pressByRole(role: string, name: string | RegExp): Promise<void> {
  return pressElement(() => screen.findByRole(role, { name, disabled: false }));
}
