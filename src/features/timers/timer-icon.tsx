import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';

import type { ActiveTimer } from './event-timer';

/** Decorative: the adjacent text or label must state `timer.state`. */
export function TimerIcon({ timer }: { timer: ActiveTimer }): ReactElement {
  const name = timer.state === 'running' ? 'radio-button-on' : 'alarm';
  return <Icon name={name} size={14} color="errorText" />;
}
