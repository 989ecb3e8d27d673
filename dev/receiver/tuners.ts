import { getReferenceKey, getTransponderKey } from './lineup/reference';
import { getNowSec, type FakeTimer, type ReceiverState } from './state';

export interface TunerUser {
  use: 'live' | 'rec' | 'stream';
  reference: string;
}

export function getRunningTimers(state: ReceiverState): FakeTimer[] {
  const nowSec = getNowSec(state.options);
  return state.timers.filter(({ beginSec, endSec }) => beginSec <= nowSec && nowSec < endSec);
}

function getTunerUsers(state: ReceiverState): TunerUser[] {
  const users: TunerUser[] = [
    ...getRunningTimers(state).map(({ reference }) => ({ use: 'rec' as const, reference })),
    { use: 'live', reference: state.options.tvReference ?? '' },
    ...[...state.streams.values()].map(({ reference }) => ({ use: 'stream' as const, reference })),
  ];
  return users.filter(({ reference }) => reference !== '');
}

export function listTransponders(users: { reference: string }[]): string[] {
  return [...new Set(users.map(({ reference }) => getTransponderKey(reference)))];
}

/** The users of each tuner; an idle tuner has none. */
export function getTunerAssignments(state: ReceiverState): TunerUser[][] {
  const users = getTunerUsers(state);
  const transponders = listTransponders(users);
  return Array.from({ length: state.options.tunerCount }, (_, index) =>
    users.filter(({ reference }) => getTransponderKey(reference) === transponders[index]),
  );
}

/** Whether `reference` gets a tuner once the TV and the streams have left `releasedReference`. */
export function canTune(state: ReceiverState, reference: string, releasedReference = ''): boolean {
  const releasedKey = getReferenceKey(releasedReference);
  const users = getTunerUsers(state).filter(
    (user) => user.use === 'rec' || getReferenceKey(user.reference) !== releasedKey,
  );
  const transponders = listTransponders(users);
  return (
    transponders.includes(getTransponderKey(reference)) ||
    transponders.length < state.options.tunerCount
  );
}
