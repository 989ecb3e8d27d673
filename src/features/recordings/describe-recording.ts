import type { Recording, RecordingDirectory } from '@/enigma2/types';
import { formatDay } from '@/locales/format-date';
import { formatDuration } from '@/locales/format-duration';
import { formatSize } from '@/locales/format-size';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

/** Keeps a number on the same line as its unit. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function describeChannelAndDuration({ channelName, durationSec }: Recording): string {
  return joinDetails(
    channelName,
    durationSec === null ? null : preventLineBreaks(formatDuration(durationSec)),
  );
}

export function describeDayAndSize({ startedAtMs, sizeBytes }: Recording, nowMs: number): string {
  return joinDetails(
    startedAtMs === null ? null : formatDay(startedAtMs, nowMs),
    sizeBytes === null ? null : formatSize(sizeBytes),
  );
}

export function describeLocation({ name }: RecordingDirectory): string {
  return name === 'hdd' || name === 'usb' ? translate(`recordings.drives.${name}`) : name;
}
