import type { ComponentProps, ReactElement } from 'react';

import { ChannelPicon } from '@/components/channel-picon';
import type { Channel } from '@/enigma2/types';

import { useChannelByName } from './use-channel-directory';
import { useChannelPicon } from './use-channel-picon';

type LogoAppearance = Omit<ComponentProps<typeof ChannelPicon>, 'name' | 'source' | 'onError'>;

interface ChannelLogoProps extends LogoAppearance {
  receiverId: string;
  channel: Channel;
}

interface ChannelNameLogoProps extends LogoAppearance {
  receiverId: string | null;
  name: string;
}

export function ChannelLogo({
  receiverId,
  channel,
  ...appearance
}: ChannelLogoProps): ReactElement {
  const { source, reportFailure } = useChannelPicon(receiverId, channel);
  return (
    <ChannelPicon name={channel.name} source={source} onError={reportFailure} {...appearance} />
  );
}

/** For a recording, which has only its channel's name. Shows initials unless that is cached. */
export function ChannelNameLogo({
  receiverId,
  name,
  ...appearance
}: ChannelNameLogoProps): ReactElement {
  const channel = useChannelByName(receiverId, name);

  if (receiverId === null || !channel) return <ChannelPicon name={name} {...appearance} />;
  return <ChannelLogo receiverId={receiverId} channel={channel} {...appearance} />;
}
