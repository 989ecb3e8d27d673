import type { format as english } from '../en/format';

export const format: typeof english = {
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  seconds: '%{seconds} s',
  minutes: '%{minutes} Min.',
  hours: '%{hours} Std.',
  hoursAndMinutes: '%{hours}:%{minutes} Std.',
  minutesLeft: 'noch %{minutes} Min.',
};
