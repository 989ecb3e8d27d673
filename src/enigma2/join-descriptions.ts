import type { EpgEvent } from './types';

type Described = Pick<EpgEvent, 'title' | 'shortDescription' | 'longDescription'>;

/** Broadcasters often repeat the title in the short description, or that in the long one. */
export function joinDescriptions({ title, shortDescription, longDescription }: Described): string {
  const isRepeated = shortDescription === title || longDescription.startsWith(shortDescription);
  return isRepeated ? longDescription : `${shortDescription}\n\n${longDescription}`.trim();
}
