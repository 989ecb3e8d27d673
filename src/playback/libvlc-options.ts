import { parseLanguage } from './languages';
import type { MediaLocation, PlaybackMode } from './playback-source';

// Caching delays the first moving picture one to one. docs/playback.md has the reason for each value.
const LIVE_CACHING_MS = { home: 280, away: 1500 };
const LIVE_CACHING_AFTER_STALL_MS = { home: 1500, away: 3000 };
const MOVIE_CACHING_MS = { home: 1000, away: 3000 };
const FILE_CACHING_MS = 300;

interface OptionContext {
  hasStalled?: boolean;
  audioLanguage?: string | null;
}

function buildInputOptions(
  mode: PlaybackMode,
  { serviceId, isRemote }: MediaLocation,
  hasStalled: boolean,
): string[] {
  const network = isRemote ? 'away' : 'home';
  switch (mode) {
    case 'live': {
      const cachingMs = (hasStalled ? LIVE_CACHING_AFTER_STALL_MS : LIVE_CACHING_MS)[network];
      // The PAT lists every programme of the transponder, but only one of them has data.
      const programOptions = serviceId ? ['--demux=ts', `--program=${serviceId}`] : [];
      // The engine reads from the statistics whether anything was decoded.
      return [`--network-caching=${cachingMs}`, '--stats', ...programOptions];
    }
    case 'movie':
      // Over HTTP, the default TS demuxer reports length 0 and ignores seeks by time.
      return [`--network-caching=${MOVIE_CACHING_MS[network]}`, '--demux=avformat'];
    case 'local':
      return [`--file-caching=${FILE_CACHING_MS}`];
  }
}

/** An unknown option makes libVLC's initialization fail, so all option names are fixed here. */
export function buildLibVlcOptions(
  mode: PlaybackMode,
  location: MediaLocation,
  { hasStalled = false, audioLanguage }: OptionContext = {},
): string[] {
  const language = parseLanguage(audioLanguage ?? '');
  // `any` keeps libVLC from playing no audio when the preferred language is absent.
  const languageOptions = language ? [`--audio-language=${language},any`] : [];
  return [...buildInputOptions(mode, location, hasStalled), ...languageOptions];
}
