import { unescape } from 'node:querystring';

import type { FakeEvent, LineupEntry } from '../lineup/entries';
import { findChannel, findEntry, resolveGroup } from '../lineup/lineup-index';
import { FLAG_GROUP, hasFlag } from '../lineup/reference';
import { listEvents } from '../lineup/schedule';
import { getNowSec, type ReceiverState } from '../state';
import {
  escapeHtml,
  renderList,
  renderRecord,
  type Document,
  type Endpoint,
  type WebRequest,
} from './reply';
import { listEntries } from './services';

const DAY_SEC = 86_400;
const HISTORY_SEC = DAY_SEC;
const HORIZON_SEC = 8 * DAY_SEC;
const NEXT_EVENT_SEARCH_SEC = 4 * 3600;

/** A service without EPG has a row without an event. */
interface EventRow {
  entry: LineupEntry;
  event?: FakeEvent;
}

interface EventDocument extends Document {
  toJson(): { events: object[]; result: true };
}

/** The events that the EPG cache holds from `fromSec` to `toSec`; the default is all. */
export function getEvents(
  state: ReceiverState,
  entry: LineupEntry,
  fromSec = -Infinity,
  toSec = Infinity,
): FakeEvent[] {
  const nowSec = getNowSec(state.options);
  const channel = resolveGroup(entry);
  if (channel.events) return listEvents(channel, state.scheduleAnchorSec, fromSec, toSec);
  const clampedFromSec = Math.max(fromSec, nowSec - HISTORY_SEC);
  const clampedToSec = Math.min(toSec, nowSec + HORIZON_SEC);
  return listEvents(channel, state.scheduleAnchorSec, clampedFromSec, clampedToSec);
}

export function getNowAndNext(state: ReceiverState, entry: LineupEntry): EventRow[] {
  const nowSec = getNowSec(state.options);
  const events = getEvents(state, entry, nowSec, nowSec + NEXT_EVENT_SEARCH_SEC);
  return [
    { entry, event: events.find(({ startSec }) => startSec <= nowSec) },
    { entry, event: events.find(({ startSec }) => startSec > nowSec) },
  ];
}

export function createEventDocument(state: ReceiverState, rows: EventRow[]): EventDocument {
  const nowSec = getNowSec(state.options);
  const emptyEvent =
    state.options.mode === 'openwebif'
      ? { id: 0, startSec: 0, durationSec: 0, title: 'N/A' }
      : undefined;

  function toJsonRow({ entry, event = emptyEvent }: EventRow): object {
    const isGroup = hasFlag(entry.reference, FLAG_GROUP);
    return {
      id: event?.id ?? null,
      begin_timestamp: event?.startSec ?? null,
      duration_sec: event?.durationSec ?? null,
      title: event ? escapeHtml(event.title) : null,
      shortdesc: event ? escapeHtml(event.description ?? '') : null,
      longdesc: event ? escapeHtml(event.longDescription ?? '') : null,
      sref: entry.reference,
      sname: escapeHtml(entry.name),
      now_timestamp: event === emptyEvent ? (emptyEvent?.startSec ?? null) : nowSec,
      ...(isGroup && { asrefs: entry.entries?.map(({ reference }) => reference) }),
    };
  }

  function toXmlRow({ entry, event = emptyEvent }: EventRow): string {
    return renderRecord('e2event', {
      e2eventid: event?.id ?? null,
      e2eventstart: event?.startSec ?? null,
      e2eventduration: event?.durationSec ?? null,
      e2eventcurrenttime: nowSec,
      e2eventtitle: event?.title ?? null,
      e2eventdescription: event ? (event.description ?? '') : null,
      e2eventdescriptionextended: event ? (event.longDescription ?? '') : null,
      e2eventservicereference: entry.reference,
      e2eventservicename: entry.name,
    });
  }

  return {
    toJson: () => ({ events: rows.map(toJsonRow), result: true }),
    toXml: () => renderList('e2eventlist', rows.map(toXmlRow)),
  };
}

/** OpenWebif percent-decodes EPG references a second time. */
function decodeReference(state: ReceiverState, reference = ''): string {
  return state.options.mode === 'dreambox' ? reference : unescape(reference);
}

function getBouquetEntries(state: ReceiverState, { parameters }: WebRequest): LineupEntry[] {
  return listEntries(state, decodeReference(state, parameters.bRef));
}

/** `time` is Unix seconds and `endTime` a duration in minutes; -1 means now and unlimited. */
function getRangeRows(
  state: ReceiverState,
  entries: LineupEntry[],
  { time = '-1', endTime = '-1' }: WebRequest['parameters'],
): EventRow[] {
  const fromSec = Number(time) > 0 ? Number(time) : getNowSec(state.options);
  const toSec = Number(endTime) >= 0 ? fromSec + Number(endTime) * 60 : Infinity;
  return entries.flatMap((entry) => {
    const events = getEvents(state, entry, fromSec, toSec);
    return events.length > 0 ? events.map((event) => ({ entry, event })) : [{ entry }];
  });
}

/** `indexes` selects from each entry's rows: 0 is now and 1 is next. */
export function createNowNextEndpoint(indexes: number[]): Endpoint {
  return (state, request) =>
    createEventDocument(
      state,
      getBouquetEntries(state, request).flatMap((entry) =>
        getNowAndNext(state, entry).filter((_, index) => indexes.includes(index)),
      ),
    );
}

export function getMultiEpg(state: ReceiverState, request: WebRequest): Document {
  const rows = getRangeRows(state, getBouquetEntries(state, request), request.parameters);
  return createEventDocument(state, rows);
}

export function getBouquetEpg(state: ReceiverState, request: WebRequest): Document {
  const endTime = state.options.mode === 'openwebif-old' ? request.parameters.endTime : '0';
  const parameters = { ...request.parameters, endTime: endTime ?? '-1' };
  return getMultiEpg(state, { ...request, parameters });
}

export function findService(state: ReceiverState, reference: string): LineupEntry | undefined {
  return findEntry(state.lineupIndex, reference) ?? findChannel(state.lineupIndex, reference);
}

export function getServiceEpg(state: ReceiverState, { parameters }: WebRequest): Document {
  const reference = decodeReference(state, parameters.sRef);
  const entry = findService(state, reference) ?? { reference, name: '' };
  return createEventDocument(state, getRangeRows(state, [entry], parameters));
}

export function searchEpg(state: ReceiverState, { parameters }: WebRequest): Document {
  const limit = state.options.mode === 'dreambox' ? 256 : 128;
  const text = (parameters.search ?? '').toLowerCase();
  const rows: EventRow[] = [];
  for (const entry of state.lineupIndex.channels.values()) {
    if (rows.length >= limit) break;
    const events = getEvents(state, entry, getNowSec(state.options));
    const matches = events.filter(({ title }) => title.toLowerCase().includes(text));
    rows.push(...matches.map((event) => ({ entry, event })));
  }
  return createEventDocument(state, rows.slice(0, limit));
}
