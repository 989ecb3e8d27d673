import { act, screen } from '@testing-library/react-native';

interface Fiber {
  type: unknown;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  return: Fiber | null;
  stateNode: { current: Fiber };
}

/** React sets this flag on a fiber whose component ran in the last commit. */
const PERFORMED_WORK_FLAG = 1;

function getRootFiber(): Fiber {
  let fiber = (screen.UNSAFE_root as unknown as { _fiber: Fiber })._fiber;
  while (fiber.return) fiber = fiber.return;
  return fiber.stateNode.current;
}

function listOutermostRenders(firstFiber: Fiber | null): string[] {
  const names: string[] = [];
  for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
    if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG)
      names.push(fiber.type.name);
    // A subtree that React skipped is shared by both versions of the fiber, with its old flags.
    else if (fiber.child !== fiber.alternate?.child)
      names.push(...listOutermostRenders(fiber.child));
  }
  return names;
}

/** Runs the synchronous `action` and names the outermost components that rendered because of it. */
export function recordRenderedComponents(action: () => void): string[] {
  act(action);
  return listOutermostRenders(getRootFiber().child);
}
