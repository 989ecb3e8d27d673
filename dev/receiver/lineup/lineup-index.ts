import type { Lineup, LineupEntry } from './entries';
import { FLAG_GROUP, getIdFields, getReferenceKey, hasFlag } from './reference';

export const TV_ROOT = '1:7:1:0:0:0:0:0:0:0:FROM BOUQUET "bouquets.tv" ORDER BY bouquet';
const RADIO_ROOT = '1:7:2:0:0:0:0:0:0:0:FROM BOUQUET "bouquets.radio" ORDER BY bouquet';

export interface LineupIndex {
  /** Every distinct entry, by `getReferenceKey`. */
  entries: Map<string, LineupEntry>;
  /** The DVB services, by their first ten fields. */
  channels: Map<string, LineupEntry>;
}

export function createLineupIndex(lineup: Lineup): LineupIndex {
  const index: LineupIndex = { entries: new Map(), channels: new Map() };
  function addEntry(entry: LineupEntry): void {
    index.entries.set(getReferenceKey(entry.reference), entry);
    if (entry.clip) index.channels.set(getIdFields(entry.reference).join(':'), entry);
    entry.entries?.forEach(addEntry);
  }
  addEntry({ reference: TV_ROOT, name: 'Bouquets (TV)', entries: lineup.tv });
  addEntry({ reference: RADIO_ROOT, name: 'Bouquets (Radio)', entries: lineup.radio });
  return index;
}

export function findEntry(index: LineupIndex, reference: string): LineupEntry | undefined {
  return index.entries.get(getReferenceKey(reference));
}

export function findChannel(index: LineupIndex, reference: string): LineupEntry | undefined {
  return index.channels.get(getIdFields(reference).join(':'));
}

/** An alternatives group takes its EPG, picon and stream from its first member. */
export function resolveGroup(entry: LineupEntry): LineupEntry {
  return hasFlag(entry.reference, FLAG_GROUP) ? (entry.entries?.[0] ?? entry) : entry;
}
