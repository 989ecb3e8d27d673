import { z } from 'zod';

import { getServiceKey } from '../service-reference';
import type { Timer } from '../types';
import { readRows, type ReceiverDocument } from './document';
import {
  booleanField,
  numberField,
  textField,
  toPositiveOrNull,
  toTextOrNull,
  unixTimeField,
} from './fields';
import { cleanLine } from './text';

// Indexed by Enigma2's state: waiting, prepared, running, ended, failed.
const TIMER_STATES: Timer['state'][] = ['waiting', 'waiting', 'running', 'ended', 'ended'];

const TIMER_LIST = {
  jsonKey: 'timers',
  rootTag: 'e2timerlist',
  rowTag: 'e2timer',
  fieldNames: {
    e2servicereference: 'serviceref',
    e2servicename: 'servicename',
    e2name: 'name',
    e2eit: 'eit',
    e2timebegin: 'begin',
    e2timeend: 'end',
    e2state: 'state',
    e2disabled: 'disabled',
    e2justplay: 'justplay',
    e2repeated: 'repeated',
    e2filename: 'filename',
  },
  rowSchema: z.object({
    serviceref: z.string().min(1),
    servicename: textField,
    name: textField,
    eit: numberField,
    begin: unixTimeField.pipe(z.number().positive()),
    end: unixTimeField.pipe(z.number().positive()),
    state: numberField,
    disabled: booleanField,
    justplay: booleanField,
    // A bit mask of weekdays.
    repeated: numberField,
    filename: textField,
  }),
};

export function decodeTimers(document: ReceiverDocument): Timer[] {
  return readRows(document, TIMER_LIST).map((row) => ({
    serviceRef: row.serviceref,
    serviceKey: getServiceKey(row.serviceref),
    channelName: cleanLine(row.servicename),
    name: cleanLine(row.name),
    eventId: toPositiveOrNull(row.eit),
    startMs: row.begin * 1000,
    endMs: row.end * 1000,
    state: row.disabled ? 'disabled' : (TIMER_STATES[row.state] ?? 'ended'),
    isRecording: !row.justplay,
    isRepeating: row.repeated > 0,
    fileStem: toTextOrNull(row.filename),
  }));
}
