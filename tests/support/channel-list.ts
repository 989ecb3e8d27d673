import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressByRole } from './press';

type Element = ReturnType<typeof screen.getByRole>;

export const RECEIVER_MODES = ['openwebif', 'dreambox'] as const;

/** `labelPattern` is matched against the card's label, which starts with the channel's name. */
export function findCard(labelPattern: RegExp): Promise<Element> {
  return screen.findByRole('button', { name: labelPattern });
}

/** Each mounted channel card as "name, channel N". */
export function listChannelCards(): string[] {
  return screen
    .queryAllByLabelText(/, channel \d+/)
    .map((card) => /^.*?, channel \d+/.exec(card.props.accessibilityLabel)?.[0] ?? '');
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await pressByRole('tab', name);
}

/** Resolves when the refresh has finished. */
export async function pullToRefresh(): Promise<void> {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
