import type { FakeEvent, LineupEntry } from '../lineup/entries';
import { resolveGroup } from '../lineup/lineup-index';
import { getReferenceKey } from '../lineup/reference';
import { getNowSec, type FakeTimer, type ReceiverState } from '../state';
import { listTransponders } from '../tuners';
import { findService, getEvents } from './epg';
import { createResult, renderList, renderRecord, type Document, type WebRequest } from './reply';

const MARGIN_BEFORE_SEC = 180;
const MARGIN_AFTER_SEC = 300;
const TIMER_STATE = { waiting: 0, running: 2, ended: 3 };

export function createTimer(channel: LineupEntry, event: FakeEvent): FakeTimer {
  return {
    reference: channel.reference,
    channelName: channel.name,
    eventId: event.id,
    name: event.title,
    description: event.description ?? '',
    beginSec: event.startSec - MARGIN_BEFORE_SEC,
    endSec: event.startSec + event.durationSec + MARGIN_AFTER_SEC,
  };
}

function getTimerState(timer: FakeTimer, nowSec: number): number {
  if (nowSec < timer.beginSec) return TIMER_STATE.waiting;
  return nowSec < timer.endSec ? TIMER_STATE.running : TIMER_STATE.ended;
}

/** Enigma2 reports a timer's file without its extension. */
function getFileStem({ filePath }: FakeTimer): string | null {
  return filePath?.replace(/\.ts$/, '') ?? null;
}

export function listTimers({ timers, options }: ReceiverState): Document {
  const nowSec = getNowSec(options);
  return {
    toJson: () => ({
      result: true,
      timers: timers.map((timer) => ({
        serviceref: timer.reference,
        servicename: timer.channelName,
        eit: timer.eventId,
        name: timer.name,
        description: timer.description,
        disabled: 0,
        begin: timer.beginSec,
        end: timer.endSec,
        duration: timer.endSec - timer.beginSec,
        justplay: 0,
        dirname: 'None',
        state: getTimerState(timer, nowSec),
        repeated: timer.weekdayMask ?? 0,
        filename: getFileStem(timer),
      })),
    }),
    toXml: () =>
      renderList(
        'e2timerlist',
        timers.map((timer) =>
          renderRecord('e2timer', {
            e2servicereference: timer.reference,
            e2servicename: timer.channelName,
            e2eit: timer.eventId,
            e2name: timer.name,
            e2description: timer.description,
            e2disabled: 0,
            e2timebegin: timer.beginSec,
            e2timeend: timer.endSec,
            e2duration: timer.endSec - timer.beginSec,
            e2justplay: 0,
            e2location: null,
            e2state: getTimerState(timer, nowSec),
            e2repeated: timer.weekdayMask ?? 0,
            e2filename: getFileStem(timer),
          }),
        ),
      ),
  };
}

/** The timers that need more tuners than there are, at some moment during `timer`. */
function findConflicts(state: ReceiverState, timer: FakeTimer): FakeTimer[] | undefined {
  const timers = [timer, ...state.timers];
  function resolveTimer({ reference }: FakeTimer): { reference: string } {
    return resolveGroup(findService(state, reference) ?? { reference, name: '' });
  }
  return timers
    .map((start) =>
      timers.filter((other) => getTimerState(other, start.beginSec) === TIMER_STATE.running),
    )
    .filter((concurrent) => concurrent.includes(timer))
    .find(
      (concurrent) =>
        listTransponders(concurrent.map(resolveTimer)).length > state.options.tunerCount,
    );
}

export function addTimerByEventId(state: ReceiverState, { parameters }: WebRequest): Document {
  const channel = findService(state, parameters.sRef ?? '');
  const event =
    channel && getEvents(state, channel).find(({ id }) => id === Number(parameters.eventid));
  if (!channel || !event) return createResult(false, 'EventId not found');
  const timer = createTimer(channel, event);
  const conflicts = findConflicts(state, timer);
  if (conflicts) {
    const names = conflicts.map(({ name }) => name).join(' / ');
    return createResult(false, `Conflicting Timer(s) detected! ${names}`);
  }
  // Enigma2 drops a duplicate without reporting an error.
  if (!findTimer(state, timer.reference, timer.beginSec, timer.endSec)) state.timers.push(timer);
  return createResult(true, `Timer '${timer.name}' added`);
}

function findTimer(
  { timers }: ReceiverState,
  reference: string,
  beginSec: number,
  endSec: number,
): FakeTimer | undefined {
  return timers.find(
    (timer) =>
      getReferenceKey(timer.reference) === getReferenceKey(reference) &&
      timer.beginSec === beginSec &&
      timer.endSec === endSec,
  );
}

export function deleteTimer(state: ReceiverState, { parameters }: WebRequest): Document {
  const { sRef = '', begin, end } = parameters;
  const timer = findTimer(state, sRef, Number(begin), Number(end));
  if (!timer) return createResult(false, 'No matching Timer found');
  state.timers = state.timers.filter((other) => other !== timer);
  return createResult(true, `The timer '${timer.name}' has been deleted successfully`);
}
