import type { EngineKind } from './playback-engine';
import type { MediaLocation, PlaybackMode } from './playback-source';

export type PlatformName = 'ios' | 'android';

const SYSTEM_FILE_PATTERN = /\.(mp4|m4v|mov|m4a|mp3)$/i;
const HLS_URL_PATTERN = /^[^?#]*\.m3u8([?#]|$)/i;

/** Returns the engines that can play `location`: the first choice, then the fallback on error. */
export function chooseEngines(
  mode: PlaybackMode,
  { url, fileName }: MediaLocation,
  platform: PlatformName,
): [EngineKind, EngineKind?] {
  // expo-libvlc-player cannot open Android's content provider URIs.
  if (url.startsWith('content://')) return ['system'];

  // On Android the system player's usual failure on broadcast audio is silence without an error.
  const prefersSystemEngine =
    mode === 'local'
      ? SYSTEM_FILE_PATTERN.test(fileName ?? url)
      : platform === 'ios' && HLS_URL_PATTERN.test(url);
  return prefersSystemEngine ? ['system', 'libVlc'] : ['libVlc'];
}
