import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { selectTab } from '../support/channel-list';
import { hashContent } from '../support/download-queue';
import {
  launchMoviesWithPremium,
  requestDownload,
  waitUntilDownloaded,
} from '../support/downloads';
import { pressButton, pressCard, waitForPlayback } from '../support/player';

async function launchWithDownload(title: string) {
  const setup = await launchMoviesWithPremium();
  await requestDownload(title);
  await waitUntilDownloaded(title);
  return setup;
}

async function relaunchInAirplaneMode({ app, receiver }) {
  await app.terminate();
  await receiver.stop();
  app.services.network.setNetworkType('none');
  await app.services.billing.setMode('timeout');
  await app.launch('/downloads');
}

function hashPlayedFiles(engine) {
  return engine.requests.map(({ url }) => hashContent(readFileSync(fileURLToPath(url))));
}

it('plays a finished download to its end in airplane mode', async () => {
  const setup = await launchWithDownload('Night of the Lynx');
  const { engine, receiver } = setup;
  await relaunchInAirplaneMode(setup);

  await pressCard('Night of the Lynx');
  await waitForPlayback();
  act(() => engine.advanceTime(52 * 60_000));
  act(() => engine.endPlayback());

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  const source = receiver.readFile(receiver.getRecording('Night of the Lynx').path);
  expect(hashPlayedFiles(engine)).toEqual([hashContent(source)]);
});

it('plays the parts of a split recording in order', async () => {
  const setup = await launchWithDownload('Empires of Clay');
  const { engine, receiver } = setup;
  await relaunchInAirplaneMode(setup);

  await pressCard('Empires of Clay');
  await waitForPlayback();
  act(() => engine.advanceTime(30_000));
  act(() => engine.endPlayback());

  const { path } = receiver.getRecording('Empires of Clay');
  const sources = [receiver.readFile(path), receiver.readFile(`${path}.001`)];
  await waitFor(() => expect(hashPlayedFiles(engine)).toEqual(sources.map(hashContent)));
});

it('plays from the device in the Movies tab after premium has lapsed', async () => {
  const { app, engine } = await launchWithDownload('Night of the Lynx');
  await app.services.billing.setPurchased(false);
  await app.terminate();
  await app.launch('/movies');
  await waitUntilDownloaded('Night of the Lynx');

  await pressCard('Night of the Lynx');

  await waitForPlayback();
  expect(engine.requests).toMatchObject([{ url: expect.stringMatching(/^file:/) }]);
});

it('offers the position at which the stream was left', async () => {
  const { engine } = await launchMoviesWithPremium();
  await pressCard('Night of the Lynx');
  await waitForPlayback();
  act(() => engine.advanceTime(90_000));
  await pressButton('Back');
  await requestDownload('Night of the Lynx');
  await selectTab('Downloads');
  await waitUntilDownloaded('Night of the Lynx');

  await pressCard('Night of the Lynx');

  expect(await screen.findByRole('button', { name: 'Resume from 1:30' })).toBeOnTheScreen();
});
