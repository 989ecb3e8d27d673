import { translate } from './translate';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "45 s", "52 min", "2 h" or "1 h 30". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return translate('format.seconds', { seconds: Math.floor(durationSec) });
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('format.minutes', { minutes });
  if (minutes === 0) return translate('format.hours', { hours });
  return translate('format.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) });
}

/** "18 min left", rounded up. */
export function formatMinutesLeft(remainingSec: number): string {
  return translate('format.minutesLeft', { minutes: Math.max(1, Math.ceil(remainingSec / 60)) });
}

/** "42:10" or "1:48:00". */
export function formatPosition(positionSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
