import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createBouquet, createChannel } from '../../../dev/receiver/lineup/entries';
import { generateLineup } from '../../../dev/receiver/lineup/generated-lineup';
import { TEST_LOGIN } from '../../../dev/test-logins';
import {
  findCard,
  listChannelCards,
  pullToRefresh,
  RECEIVER_MODES,
  selectTab,
} from '../../../tests/support/channel-list';
import { createAppWithReceiver, launchWithReceiver } from '../../../tests/support/receivers';

const HIDDEN = { includeHiddenElements: true };
const PICON_TEST_ID = 'channel-picon-image';

const newsChannel = createChannel({
  name: 'News HD',
  sid: 1,
  logo: 'farline-news',
  piconFileName: 'News HD.png',
});
const lineup = {
  tv: [
    createBouquet('Favourites', [newsChannel]),
    createBouquet('Regional', [createChannel({ name: 'Valley Local', sid: 2 })]),
  ],
  radio: [],
};

async function findPicon(labelPattern: RegExp) {
  return within(await findCard(labelPattern)).findByTestId(PICON_TEST_ID, HIDDEN);
}

/** Sends the request that the native image view would. */
async function requestPicon(labelPattern: RegExp) {
  const [{ uri, headers }] = (await findPicon(labelPattern)).props.source;
  return fetch(uri, { headers });
}

async function failPicon(labelPattern: RegExp) {
  const picon = await findPicon(labelPattern);
  await act(async () => picon.props.onError({ nativeEvent: { error: 'HTTP 404' } }));
  await screen.findByText('NE', HIDDEN);
}

describe.each(RECEIVER_MODES)('picons of a receiver in %s mode', (mode) => {
  it('carry the credentials', async () => {
    await launchWithReceiver({ receiver: { mode, webLogin: TEST_LOGIN } });

    expect((await requestPicon(/^Aurora One HD/)).status).toBe(200);
  });

  it('are found by the channel name', async () => {
    await launchWithReceiver({ receiver: { mode, lineup } });

    const response = await requestPicon(/^News HD/);

    expect(response.headers.get('Content-Type')).toBe('image/png');
  });

  it('fall back to initials when there is none', async () => {
    await launchWithReceiver({ receiver: { mode } });

    expect(within(await findCard(/^Valley Local/)).getByText('VL', HIDDEN)).toBeTruthy();
  });

  it('are not requested again after a failure when their row mounts again', async () => {
    await launchWithReceiver({ receiver: { mode, lineup } });
    await failPicon(/^News HD/);
    await selectTab('Regional');
    await findCard(/^Valley Local/);

    await selectTab('Favourites');

    expect(within(await findCard(/^News HD/)).getByText('NE', HIDDEN)).toBeTruthy();
  });

  it('are requested again after a failure and a refresh', async () => {
    await launchWithReceiver({ receiver: { mode, lineup } });
    await failPicon(/^News HD/);

    await pullToRefresh();

    expect((await requestPicon(/^News HD/)).status).toBe(200);
  });

  it('keep their image cache key at an offline cold start', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode, lineup } });
    const [{ cacheKey }] = (await findPicon(/^News HD/)).props.source;
    await app.terminate();
    await receiver.stop();

    await app.launch();

    expect((await findPicon(/^News HD/)).props.source).toMatchObject([{ cacheKey }]);
  });

  it('load only for rows near the viewport', async () => {
    await launchWithReceiver({ receiver: { mode, lineup: generateLineup(1000) } });
    await findPicon(/^Aurora 1,/);

    await waitFor(() =>
      expect(screen.getAllByTestId(PICON_TEST_ID, HIDDEN).length).toBe(listChannelCards().length),
    );
    expect(listChannelCards().length).toBeLessThan(20);
  });

  it('do not delay the next list while they are pending', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: { mode } });
    receiver.injectFault('file', { kind: 'hold' });
    receiver.injectFault('picon', { kind: 'hold' });
    await app.launch();
    await findCard(/^Aurora One HD, .*min left/);

    await selectTab('Kids');

    expect(await findCard(/^Kite Junior, .*min left/)).toBeOnTheScreen();
    expect(receiver.getRequests('file').length).toBeLessThanOrEqual(4);
  });
});

describe('the picon lookup on Dreambox', () => {
  it('probes only the rows near the viewport', async () => {
    const { receiver } = await launchWithReceiver({
      receiver: { mode: 'dreambox', lineup: generateLineup(1000) },
    });

    await findPicon(/^Orbit 9,/);

    expect(receiver.getRequests('file').length).toBeLessThan(20);
  });

  it('is not repeated after a restart', async () => {
    const { app, receiver } = await launchWithReceiver({ receiver: { mode: 'dreambox', lineup } });
    await findPicon(/^News HD/);
    await app.terminate();
    receiver.clearRequests();

    await app.launch();
    await findPicon(/^News HD/);

    expect(receiver.getRequests('file')).toEqual([]);
  });
});
