import { z } from 'zod';

import { getServiceKey } from '../service-reference';
import type { EpgEvent, EpgListing, NowNext, NowNextListing } from '../types';
import { readRows, type ReceiverDocument } from './document';
import { numberField, textField, unixTimeField } from './fields';
import { cleanLine, cleanText, unescapeHtml } from './text';

const EVENT_LIST = {
  jsonKey: 'events',
  rootTag: 'e2eventlist',
  rowTag: 'e2event',
  fieldNames: {
    e2eventid: 'id',
    e2eventstart: 'begin_timestamp',
    e2eventduration: 'duration_sec',
    e2eventcurrenttime: 'now_timestamp',
    e2eventtitle: 'title',
    e2eventdescription: 'shortdesc',
    e2eventdescriptionextended: 'longdesc',
    e2eventservicereference: 'sref',
  },
  rowSchema: z.compile(
    z.object({
      id: numberField,
      begin_timestamp: unixTimeField,
      duration_sec: numberField,
      now_timestamp: numberField,
      title: textField,
      shortdesc: textField,
      longdesc: textField,
      sref: z.string().min(1),
    }),
  ),
};

/** `receivedAtMs` is this device's time when the response arrived. */
export function decodeEpg(document: ReceiverDocument, receivedAtMs: number): EpgListing {
  // A service without EPG data gets a placeholder row whose start is 0, null or `None`.
  const rows = readRows(document, EVENT_LIST).filter((row) => row.begin_timestamp > 0);
  const unescapeText = document.format === 'json' ? unescapeHtml : String;
  // Events of one service are adjacent, so its key is computed once.
  let service = { sref: '', key: '' };
  const events = rows.map((row): EpgEvent => {
    if (row.sref !== service.sref) service = { sref: row.sref, key: getServiceKey(row.sref) };
    return {
      eventId: row.id,
      serviceRef: row.sref,
      serviceKey: service.key,
      title: cleanLine(unescapeText(row.title)),
      shortDescription: cleanText(unescapeText(row.shortdesc)),
      longDescription: cleanText(unescapeText(row.longdesc)),
      startMs: row.begin_timestamp * 1000,
      endMs: (row.begin_timestamp + Math.max(row.duration_sec, 0)) * 1000,
    };
  });
  const receiverTimeSec = rows.find((row) => row.now_timestamp > 0)?.now_timestamp;
  return { events, clockOffsetMs: receiverTimeSec ? receiverTimeSec * 1000 - receivedAtMs : null };
}

/** Joins by service, since rows can be missing and a bouquet can repeat a service. */
export function decodeNowNext(document: ReceiverDocument, receivedAtMs: number): NowNextListing {
  const { events, clockOffsetMs } = decodeEpg(document, receivedAtMs);
  const receiverTimeMs = clockOffsetMs === null ? Infinity : receivedAtMs + clockOffsetMs;
  const entries = new Map<string, NowNext>();
  for (const event of events) {
    const { serviceKey } = event;
    const entry = entries.get(serviceKey);
    if (!entry) {
      const hasStarted = event.startMs <= receiverTimeMs;
      entries.set(serviceKey, {
        serviceKey,
        now: hasStarted ? event : null,
        next: hasStarted ? null : event,
      });
    } else if (!entry.now || !entry.next) {
      addSecondEvent(entry, event);
    }
  }
  return { entries: [...entries.values()], clockOffsetMs };
}

function addSecondEvent(entry: NowNext, event: EpgEvent): void {
  const firstEvent = entry.now ?? entry.next;
  if (!firstEvent || firstEvent.startMs === event.startMs) return;
  const isLater = event.startMs > firstEvent.startMs;
  entry.now = isLater ? firstEvent : event;
  entry.next = isLater ? event : firstEvent;
}
