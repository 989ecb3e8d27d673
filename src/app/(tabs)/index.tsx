import type { ReactElement } from 'react';

import { ChannelsScreen } from '@/features/channels/channels-screen';
import { FirstRunGate } from '@/features/first-run/first-run-gate';

export default function TvRoute(): ReactElement {
  return (
    <FirstRunGate>
      <ChannelsScreen kind="tv" />
    </FirstRunGate>
  );
}
