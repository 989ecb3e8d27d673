import type { LineupEntry } from '../lineup/entries';
import { findEntry, TV_ROOT } from '../lineup/lineup-index';
import {
  FLAG_GROUP,
  FLAG_INVISIBLE,
  FLAG_MARKER,
  FLAG_NUMBERED,
  getSid,
  hasFlag,
} from '../lineup/reference';
import type { ReceiverState } from '../state';
import { canTune } from '../tuners';
import { getPiconLink } from './picons';
import { renderList, renderRecord, type Document, type WebRequest } from './reply';

export function listEntries(state: ReceiverState, reference: string): LineupEntry[] {
  return findEntry(state.lineupIndex, reference)?.entries ?? [];
}

/** Spacers and numbered markers use a number; plain markers and hidden channels do not. */
function usesNumber({ reference }: LineupEntry): boolean {
  if (hasFlag(reference, FLAG_MARKER)) return hasFlag(reference, FLAG_NUMBERED);
  return !hasFlag(reference, FLAG_INVISIBLE);
}

export function getServices(state: ReceiverState, { parameters }: WebRequest): Document {
  const { mode } = state.options;
  const reference = parameters.sRef || TV_ROOT;
  const isRoot = reference.includes('"bouquets.');
  const includesHidden = mode === 'dreambox' || parameters.hidden === '1';
  const marksRelay = mode === 'openwebif' && parameters.showstreamrelay === '1';
  const entries = listEntries(state, reference);

  function isListed(entry: LineupEntry): boolean {
    return includesHidden || !hasFlag(entry.reference, FLAG_INVISIBLE);
  }

  function toJson(): object {
    const services: object[] = [];
    let position = 0;
    let startPosition = 0;
    for (const entry of entries) {
      position += Number(usesNumber(entry));
      if (isListed(entry)) {
        services.push({
          pos: hasFlag(entry.reference, FLAG_MARKER) ? 0 : position,
          servicename: entry.name,
          servicereference: entry.reference,
          program: getSid(entry.reference),
          ...(isRoot && { startpos: startPosition }),
          ...(parameters.picon === '1' && { picon: getPiconLink(entry) }),
          ...(marksRelay && entry.usesStreamRelay && { streamrelay: true }),
        });
      }
      if (isRoot) startPosition += entry.entries?.filter(usesNumber).length ?? 0;
    }
    return { result: true, pos: position, services };
  }

  function renderService({ reference: e2servicereference, name }: LineupEntry): string {
    return renderRecord('e2service', { e2servicereference, e2servicename: name });
  }

  return {
    toJson,
    toXml: () => renderList('e2servicelist', entries.filter(isListed).map(renderService)),
  };
}

export function getBouquets({ options }: ReceiverState, { parameters }: WebRequest): object {
  const bouquets = options.lineup[parameters.stype === 'radio' ? 'radio' : 'tv'];
  return { bouquets: bouquets.map(({ reference, name }) => [reference, name]) };
}

export function getPlayableServices(state: ReceiverState, { parameters }: WebRequest): Document {
  function isPlayable(entry: LineupEntry): boolean {
    if (hasFlag(entry.reference, FLAG_GROUP)) return entry.entries?.some(isPlayable) ?? false;
    return !entry.clip || canTune(state, entry.reference, parameters.sRefPlaying);
  }
  const services = listEntries(state, parameters.sRef ?? '').map((entry) => ({
    servicereference: entry.reference,
    isplayable: isPlayable(entry),
  }));
  return {
    toJson: () => ({ result: true, services }),
    toXml: () =>
      renderList(
        'e2servicelistplayable',
        services.map(({ servicereference, isplayable }) =>
          renderRecord('e2serviceplayable', {
            e2servicereference: servicereference,
            e2isplayable: isplayable,
          }),
        ),
      ),
  };
}
