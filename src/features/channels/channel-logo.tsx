import type { ComponentProps, ReactElement } from 'react';

import { ChannelPicon } from '@/components/channel-picon';
import type { Channel } from '@/enigma2/types';

import { useChannelDirectory } from './use-channel-directory';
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
  const directory = useChannelDirectory(receiverId);
  const entry = directory?.find(({ channel }) => channel.name === name);

  if (receiverId === null || !entry) return <ChannelPicon name={name} {...appearance} />;
  return <ChannelLogo receiverId={receiverId} channel={entry.channel} {...appearance} />;
}
