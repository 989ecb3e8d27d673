import { act, screen } from '@testing-library/react-native';

import { launchAndPlay, pressButton, selectOption } from '../support/player';

const url = '/movies';
const tracks = {
  audioTracks: [
    { id: '1', name: 'Track 1 - [English]' },
    { id: '2', name: 'Track 2 - [German]' },
  ],
  subtitleTracks: [
    { id: '3', name: 'DVB subtitles - [German]' },
    { id: '4', name: 'Teletext subtitles - [English]' },
  ],
};

it('shows the picked subtitle track until Off is picked', async () => {
  const { engine } = await launchAndPlay('The Salt Road', { url });
  act(() => engine.offerTracks(tracks));

  await pressButton('Subtitles');
  await selectOption('German');
  expect(engine.state.subtitleTrackId).toBe('3');

  await pressButton('Subtitles');
  await selectOption('Off');
  expect(engine.state.subtitleTrackId).toBeNull();
});

it('says so when there are no subtitles', async () => {
  await launchAndPlay('The Salt Road', { url });

  await pressButton('Subtitles');

  expect(screen.getByText('No subtitles available')).toBeOnTheScreen();
});

it('plays the picked audio track', async () => {
  const { engine } = await launchAndPlay('The Salt Road', { url });
  act(() => engine.offerTracks(tracks));

  await pressButton('More options');
  await pressButton('Audio track');
  await selectOption('German');

  expect(engine.state.audioTrackId).toBe('2');
});

it('selects the preferred languages', async () => {
  const preferences = { subtitleLanguage: 'en', audioLanguage: 'de' };
  const { engine } = await launchAndPlay('The Salt Road', { url, preferences });

  act(() => engine.offerTracks(tracks));

  expect(engine.state).toMatchObject({ subtitleTrackId: '4', audioTrackId: '2' });
});

it.each([
  ['fit', 'fill', 'Fill'],
  ['fill', '16:9', '16:9'],
  ['16:9', '4:3', '4:3'],
  ['4:3', 'fit', 'Fit'],
])('cycles the aspect from %s to %s and names it', async (defaultAspect, aspectMode, label) => {
  const { app } = await launchAndPlay('The Salt Road', { url, preferences: { defaultAspect } });

  await pressButton('Aspect');

  expect(app.services.engines.libVlc.viewState.props).toEqual({ aspectMode });
  expect(screen.getByText(label)).toBeOnTheScreen();
});
