import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { LineupEntry } from '../lineup/entries';
import { findEntry, resolveGroup } from '../lineup/lineup-index';
import { getIdFields } from '../lineup/reference';
import { MEDIA_DIRECTORY } from '../media/clips';
import { createBufferContent, type FileContent } from '../recordings/file-content';
import type { ReceiverState } from '../state';
import type { WebRequest } from './reply';

export const PICON_DIRECTORY = '/usr/share/enigma2/picon/';

const DEFAULT_PICON_LINK = '/images/default_picon.png';

function getPiconFileName(entry: LineupEntry): string | undefined {
  if (!entry.logo) return undefined;
  return entry.piconFileName ?? `${getIdFields(entry.reference).join('_')}.png`;
}

/** The path that OpenWebif reports, which is not percent-encoded. */
export function getPiconLink(entry: LineupEntry): string {
  const fileName = getPiconFileName(resolveGroup(entry));
  return fileName ? `/picon/${fileName}` : DEFAULT_PICON_LINK;
}

export function findPicon(state: ReceiverState, fileName: string): FileContent | undefined {
  const logo = [...state.lineupIndex.entries.values()].find(
    (entry) => getPiconFileName(entry) === fileName,
  )?.logo;
  if (!logo) return undefined;
  return createBufferContent(readFileSync(path.join(MEDIA_DIRECTORY, 'picons', `${logo}.png`)));
}

export function getPicon(state: ReceiverState, { parameters }: WebRequest): object {
  const entry = findEntry(state.lineupIndex, parameters.sRef ?? '');
  const link = entry ? getPiconLink(entry) : DEFAULT_PICON_LINK;
  return link === DEFAULT_PICON_LINK ? { result: false } : { result: true, link };
}
