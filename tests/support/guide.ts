import { fireEvent, screen } from '@testing-library/react-native';

import { createBouquet, type Lineup, type LineupEntry } from '../../dev/receiver/lineup/entries';
import type { FakeReceiver } from '../../dev/receiver/fake-receiver';
import { pressElement } from './press';

type Element = ReturnType<typeof screen.getByRole>;

/** A cell's label starts with its title and its channel's name. */
export function findCell(labelPattern: RegExp): Promise<Element> {
  return screen.findByLabelText(labelPattern);
}

export async function openCell(labelPattern: RegExp): Promise<void> {
  await pressElement(() => findCell(labelPattern));
}

export function scrollGuide(contentOffset: { x: number } | { y: number }): void {
  const testId = 'x' in contentOffset ? 'guide-time-scroll' : 'guide-channel-scroll';
  fireEvent.scroll(screen.getByTestId(testId), { nativeEvent: { contentOffset } });
}

/** The start of each requested window as an ISO time, sorted. */
export function listRequestedWindows(receiver: FakeReceiver): string[] {
  return receiver
    .getRequests('epgmulti')
    .map(({ parameters }) => new Date(Number(parameters.time) * 1000).toISOString())
    .sort();
}

export function createLineup(...entries: LineupEntry[]): Lineup {
  return { tv: [createBouquet('Favourites', entries)], radio: [] };
}

/** The stand-in's `clockOffsetSec` with which its clock shows `isoTime` now. */
export function getClockOffsetSec(isoTime: string): number {
  return Math.round((Date.parse(isoTime) - Date.now()) / 1000);
}
