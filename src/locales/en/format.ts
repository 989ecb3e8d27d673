export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  seconds: '%{seconds} s',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  hoursAndMinutes: '%{hours} h %{minutes}',
  minutesLeft: '%{minutes} min left',
};
