import { parseLanguage } from './languages';
import type { EngineTrack } from './playback-engine';
import type { MediaTrack } from './playback-state';

// libVLC names tracks `Track 1 - [German]` or `Teletext subtitles - [English]`.
const LANGUAGE_SUFFIX_PATTERN = /\[([^\]]+)\]\s*$/;

export function parseTrack({ id, name, language }: EngineTrack): MediaTrack {
  const languageText = language ?? LANGUAGE_SUFFIX_PATTERN.exec(name)?.[1] ?? '';
  return { id, name, language: parseLanguage(languageText), isTeletext: /teletext/i.test(name) };
}

function findByLanguage(
  tracks: readonly MediaTrack[],
  languageText: string | null | undefined,
): MediaTrack | undefined {
  const language = parseLanguage(languageText ?? '');
  const matches = tracks.filter((track) => language !== null && track.language === language);
  return matches.find((track) => !track.isTeletext) ?? matches[0];
}

/** Finds the viewer's choice again in a reopened stream, else the preferred language. */
export function findTrack(
  tracks: readonly MediaTrack[],
  chosenTrack: MediaTrack | null,
  preferredLanguage: string | null,
): MediaTrack | undefined {
  return (
    tracks.find(
      ({ id, language }) => id === chosenTrack?.id && language === chosenTrack.language,
    ) ??
    findByLanguage(tracks, chosenTrack?.language) ??
    findByLanguage(tracks, preferredLanguage)
  );
}
