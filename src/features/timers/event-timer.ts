import { parseServiceReference } from '@/enigma2/service-reference';
import type { Channel, EpgEvent, Timer } from '@/enigma2/types';

const DVB_REFERENCE_TYPE = 1;

/** A timer that is recording, or is going to. */
export interface ActiveTimer extends Timer {
  state: 'waiting' | 'running';
}

export function isActiveTimer(timer: Timer): timer is ActiveTimer {
  return timer.isRecording && (timer.state === 'waiting' || timer.state === 'running');
}

export function findEventTimer(timers: ActiveTimer[], event: EpgEvent): ActiveTimer | undefined {
  return timers.find((timer) => {
    if (timer.serviceKey !== event.serviceKey) return false;
    // Event IDs are reused, so the times must overlap too.
    if (timer.eventId === event.eventId) {
      return timer.startMs < event.endMs && event.startMs < timer.endMs;
    }
    // A manual timer has no event ID and a repeating one keeps its first. The margins of another
    // event's timer can also cover a short event, hence the name.
    const coversEvent = timer.startMs <= event.startMs && event.endMs <= timer.endMs;
    return coversEvent && (timer.eventId === null || timer.name === event.title);
  });
}

/** Whether deleting `timer` can cancel the recording of more than `event`. */
export function isSharedTimer(timer: Timer, event: EpgEvent): boolean {
  return timer.isRepeating || timer.eventId !== event.eventId;
}

/** Enigma2 records a URL with its DVB service only; media player types such as 4097 just play. */
export function isRecordableChannel({ kind, serviceRef }: Channel): boolean {
  if (kind === 'iptv') return parseServiceReference(serviceRef)?.type === DVB_REFERENCE_TYPE;
  return kind !== 'unsupported';
}
