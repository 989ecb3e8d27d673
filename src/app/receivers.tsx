import type { ReactNode } from 'react';

import { FirstRunContent } from '@/features/first-run/first-run-content';
import { ReceiversScreen } from '@/features/receivers/list/receivers-screen';

export default function ReceiversRoute(): ReactNode {
  return <ReceiversScreen emptyContent={<FirstRunContent />} />;
}
