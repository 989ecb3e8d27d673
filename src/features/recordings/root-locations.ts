import { normalizeFilePath } from '@/enigma2/recording-paths';
import type { RecordingDirectory } from '@/enigma2/types';

const DEFAULT_DIRECTORY_NAME = /^movies?$/;

function getParentName(path: string): string | undefined {
  return path.split('/').filter(Boolean).at(-2);
}

/**
 * Receivers report every bookmark as a location. This drops those that lie inside another, and
 * names `/media/usb/movie/` for its drive, `usb`.
 */
export function listRootLocations(locations: RecordingDirectory[]): RecordingDirectory[] {
  const paths = locations.map(({ path }) => normalizeFilePath(path));
  return locations
    .filter(({ path }, index) => {
      const ownPath = normalizeFilePath(path);
      const isNested = paths.some((other) => other !== ownPath && ownPath.startsWith(other));
      return !isNested && paths.indexOf(ownPath) === index;
    })
    .map(({ name, path }) => ({
      name: DEFAULT_DIRECTORY_NAME.test(name) ? (getParentName(path) ?? name) : name,
      path,
    }));
}
