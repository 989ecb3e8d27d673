import type { ReactElement } from 'react';

import { ChannelsScreen } from '@/features/channels/channels-screen';

export default function RadioRoute(): ReactElement {
  return <ChannelsScreen kind="radio" />;
}
