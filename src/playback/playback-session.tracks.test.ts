import {
  createScriptedSession,
  createSource,
  settleEffects,
  startScriptedSession,
} from '../../tests/support/playback/scripted-session';

beforeEach(() => jest.useFakeTimers());

const NEWS = createSource('live', 'news');
const TRACKS_EVENT = {
  type: 'tracks',
  audioTracks: [
    { id: '1', name: 'Track 1 - [English]' },
    { id: '2', name: 'Track 2 - [German]' },
  ],
  subtitleTracks: [
    { id: '3', name: 'Teletext subtitles - [German]' },
    { id: '4', name: 'DVB subtitles - [German]' },
  ],
};

it.each([
  [{ audio: null, subtitle: null }, ['audio 1', 'subtitle null']],
  [{ audio: 'de', subtitle: 'de' }, ['audio 2', 'subtitle 4']],
  [{ audio: 'fr', subtitle: 'fr' }, ['audio 1', 'subtitle null']],
])('applies the preferred languages %j', async (languages, expectedCommands) => {
  const { session, engine } = await startScriptedSession(NEWS);
  session.setPreferredLanguages(languages);

  engine.emitEvent(TRACKS_EVENT);

  expect(engine.commands).toEqual(expectedCommands);
});

it('selects no track before the first time event', async () => {
  const { session, engine } = createScriptedSession();
  session.load(NEWS);
  await settleEffects();

  engine.emitEvent(TRACKS_EVENT);

  expect(engine.commands).toEqual([]);
});

it('keeps subtitles off against the preferred language when more tracks appear', async () => {
  const { session, engine } = await startScriptedSession(NEWS);
  session.setPreferredLanguages({ audio: null, subtitle: 'de' });
  engine.emitEvent(TRACKS_EVENT);

  session.selectSubtitleTrack(null);
  engine.emitEvent(TRACKS_EVENT);

  expect(session.getState().tracks.subtitleTrackId).toBeNull();
});

it('selects the chosen tracks again after rejoining', async () => {
  const { session, engine } = await startScriptedSession(NEWS);
  engine.emitEvent(TRACKS_EVENT);
  session.selectAudioTrack('2');
  session.selectSubtitleTrack('3');
  session.pause();
  engine.commands.length = 0;

  session.play();
  await settleEffects();
  engine.emitEvent(TRACKS_EVENT);
  engine.emitTime(100);

  expect(engine.commands).toEqual(['audio 2', 'subtitle 3']);
});

it('forgets the chosen track on a zap', async () => {
  const { session, engine } = await startScriptedSession(NEWS);
  engine.emitEvent(TRACKS_EVENT);
  session.selectAudioTrack('2');

  session.load(createSource('live', 'sport'));
  await settleEffects();
  engine.emitEvent(TRACKS_EVENT);

  expect(session.getState().tracks.audioTrackId).toBe('1');
});
