import { waitFor } from '@testing-library/react-native';

import { createBouquet, createChannel } from '../../../dev/receiver/lineup/entries';
import { generateLineup } from '../../../dev/receiver/lineup/generated-lineup';
import { findCard, RECEIVER_MODES, selectTab } from '../../../tests/support/channel-list';
import { launchWithReceiver } from '../../../tests/support/receivers';

describe.each(RECEIVER_MODES)('requests to a receiver in %s mode', (mode) => {
  it('are all still pending when a cold start shows the cached channels', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode } });
    await findCard(/^Aurora One HD, channel 1, The Harbour Inspector/);
    await app.terminate();
    receiver.injectFault('*', { kind: 'hold' });

    await app.launch();

    // The time left shows only until a request has timed out.
    expect(await findCard(/^Aurora One HD, .*The Harbour Inspector, \d+ min left/)).toBeEnabled();
  });

  it.each([10, 1000])('are three for a bouquet of %i channels, besides picons', async (count) => {
    const firstBouquet = createBouquet('First', [createChannel({ name: 'Alpha', sid: 9999 })]);
    const lineup = { tv: [firstBouquet, ...generateLineup(count).tv], radio: [] };
    const { receiver } = await launchWithReceiver({ receiver: { mode, lineup } });
    await waitFor(() => expect(receiver.getRequests('epgnownext')).toHaveLength(1));
    await waitFor(() => expect(receiver.getRequests('servicelistplayable')).toHaveLength(1));
    receiver.clearRequests();

    await selectTab('All channels');
    await findCard(/^Aurora 1, .*min left/);

    const endpoints = receiver.requests.map(({ endpoint }) => endpoint);
    expect(endpoints.filter((endpoint) => endpoint !== 'file').sort()).toEqual([
      'epgnownext',
      'getservices',
      'servicelistplayable',
    ]);
  });
});
