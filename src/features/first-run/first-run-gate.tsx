import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';

import { FirstRunContent } from './first-run-content';

/** Shows the first run until a receiver is stored. It stays inside the tabs, which work without one. */
export function FirstRunGate({ children }: { children: ReactNode }): ReactNode {
  const receiverId = useActiveReceiverId();
  if (receiverId !== null) return children;

  return (
    <Screen>
      <FirstRunContent />
    </Screen>
  );
}
