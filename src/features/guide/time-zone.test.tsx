import { runInThisContext } from 'node:vm';

import { screen } from '@testing-library/react-native';

import { createChannel } from '../../../dev/receiver/lineup/entries';
import { RECEIVER_MODES } from '../../../tests/support/channel-list';
import { createLineup, findCell, getClockOffsetSec, openCell } from '../../../tests/support/guide';
import { launchWithReceiver } from '../../../tests/support/receivers';

// Jest gives tests a copy of `process.env`, and only the original changes the time zone.
const environment = runInThisContext('process.env');
const defaultTimeZone = environment.TZ;

beforeAll(() => {
  environment.TZ = 'Asia/Kathmandu';
});

afterAll(() => {
  environment.TZ = defaultTimeZone;
});

// The receiver's Sunday 20:42 at UTC+1 is the phone's Monday 01:27 at UTC+5:45.
describe.each(RECEIVER_MODES)('a phone in another time zone than a receiver in %s mode', (mode) => {
  function launchGuide() {
    const startSec = Date.parse('2027-01-10T20:15+01:00') / 1000;
    const events = [{ id: 1, title: 'Film', startSec, durationSec: 5400 }];
    const lineup = createLineup(createChannel({ name: 'Aurora', sid: 1, events }));
    const clockOffsetSec = getClockOffsetSec('2027-01-10T20:42+01:00');
    return launchWithReceiver({ url: '/guide', receiver: { mode, lineup, clockOffsetSec } });
  }

  it('shows an event at the phone’s local time', async () => {
    await launchGuide();

    await openCell(/^Film, Aurora, 01:00 – 02:30, on now$/);

    expect(screen.getByText('Today, 01:00 – 02:30')).toBeOnTheScreen();
  });

  it('divides the timeline by the phone’s days and half hours', async () => {
    await launchGuide();

    await findCell(/^Film/);

    expect(screen.getAllByRole('tab')[1]).toHaveAccessibleName('Tue 12');
    expect(screen.getByLabelText('Time shown')).toHaveAccessibilityValue({ text: '01:00' });
  });
});
