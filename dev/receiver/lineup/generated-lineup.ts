import { createBouquet, createChannel, type Lineup } from './entries';
import { getProgrammes } from './programmes';

const CHANNELS_PER_TRANSPONDER = 8;
const BRANDS = ['Aurora', 'Terra', 'Farline', 'Volt', 'Atlas', 'Lumen', 'Süd', 'Café', 'Orbit'];
const GENRES = ['general', 'nature', 'news', 'films', 'sport', 'documentary', 'kids'] as const;

/** One TV bouquet, "All channels", of `channelCount` channels named "Aurora 1", "Terra 2", … */
export function generateLineup(channelCount: number): Lineup {
  const channels = Array.from({ length: channelCount }, (_, index) =>
    createChannel({
      name: `${BRANDS[index % BRANDS.length]} ${index + 1}`,
      sid: index + 1,
      tsid: 1 + Math.floor(index / CHANNELS_PER_TRANSPONDER),
      logo: 'aurora-one-hd',
      programmes: getProgrammes(GENRES[index % GENRES.length] ?? 'general', index),
    }),
  );
  return { tv: [createBouquet('All channels', channels)], radio: [] };
}
