export const channelTints = [
  '#163670',
  '#0A3F45',
  '#144125',
  '#53320B',
  '#652715',
  '#6E1A30',
  '#5B1E5D',
  '#372B7A',
] as const;

/** Derived from the name alone, so a channel and its recordings share one tint. */
export function getChannelTint(channelName: string): string {
  let codeUnitSum = 0;
  for (let index = 0; index < channelName.length; index += 1) {
    codeUnitSum += channelName.charCodeAt(index);
  }
  return channelTints[codeUnitSum % channelTints.length] ?? channelTints[0];
}
