import type { Recording } from '@/enigma2/types';

/** The name that selects a recording's logo and tint. */
export function getLogoName({
  channelName,
  title,
}: Pick<Recording, 'channelName' | 'title'>): string {
  return channelName ?? title;
}
