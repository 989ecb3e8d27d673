import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/bottom-sheet';

import { EventDetails, type EventDetailsProps } from './event-details';

interface EventSheetProps extends EventDetailsProps {
  /** Also called before `onWatch`. */
  onClose: () => void;
}

/** Open while it is mounted. */
export function EventSheet({ onClose, onWatch, ...details }: EventSheetProps): ReactElement {
  function handleWatch(): void {
    onClose();
    onWatch?.();
  }

  return (
    <BottomSheet isVisible onClose={onClose}>
      <EventDetails {...details} onWatch={onWatch && handleWatch} />
    </BottomSheet>
  );
}
