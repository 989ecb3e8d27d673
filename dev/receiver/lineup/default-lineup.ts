import { getDefaultChannel } from './default-channels';
import {
  createAlternatives,
  createBouquet,
  createIptvChannel,
  createMarker,
  createRelayChannel,
  createSpacer,
  hideEntry,
  type Lineup,
  type LineupEntry,
} from './entries';

function getChannels(...names: string[]): LineupEntry[] {
  return names.map(getDefaultChannel);
}

export function createDefaultLineup(iptvUrl: string, relayPort: number): Lineup {
  return {
    tv: [
      createBouquet('Favourites', [
        ...getChannels('Aurora One HD', 'Terra Wild HD', 'Farline News', 'Velvet Reel 4K'),
        createMarker('Regional and sport'),
        ...getChannels('Valley Local', 'Volt Sport 2', 'Pitchside HD', 'Atlas Explore'),
        ...getChannels('Saffron Food HD', 'Tempo Live', 'Pippo Kids'),
      ]),
      createBouquet('Sport', [
        ...getChannels('Volt Sport 1', 'Volt Sport 2', 'Pitchside HD', 'Apex Racing HD'),
        ...getChannels('Baseline Tennis', 'Summit Outdoor'),
        createBouquet('Event channels', getChannels('Arena Extra 1', 'Arena Extra 2')),
      ]),
      createBouquet('Films', [
        ...getChannels('Velvet Reel 4K', 'Lumen Cinema HD', 'Orbit Sci-Fi HD'),
        createSpacer(),
        createSpacer(),
        createMarker('Classics'),
        ...getChannels('Noir Classics', 'Amour Films', 'Frontier Movies'),
      ]),
      createBouquet('Kids', getChannels('Pippo Kids', 'Kite Junior', 'Toonbox HD', 'Little Owl')),
      createBouquet('News', [
        ...getChannels('Farline News', 'Globe 24 HD', 'Ledger Business', 'Nordlicht Süd'),
        { ...getDefaultChannel('Skywatch Weather'), piconFileName: 'Skywatch Weather.png' },
        getDefaultChannel('Parliament Live'),
        createIptvChannel('Harbour Webcam', iptvUrl),
      ]),
      createBouquet('Documentaries', [
        ...getChannels('Terra Wild HD', 'Atlas Explore', 'Epoch History HD', 'Quanta Science'),
        ...getChannels('Tide Ocean HD', 'Compass Travel'),
      ]),
      createBouquet('Entertainment', [
        getDefaultChannel('Aurora One HD'),
        createAlternatives('Aurora Two HD', getChannels('Aurora Two HD', 'Aurora Two')),
        ...getChannels('Grin Comedy', 'Hearth & Home', 'Marquee Drama HD'),
        createRelayChannel(getDefaultChannel('Encore Arts'), relayPort),
        hideEntry(getDefaultChannel('Service Test')),
      ]),
    ],
    radio: [
      createBouquet(
        'Music stations',
        [
          ...getChannels('Pulse FM', 'Radio Meridian', 'Cadenza Classic', 'Blue Hour Lounge'),
          ...getChannels('Amber Country', 'Nightwave'),
        ],
        'radio',
      ),
      createBouquet(
        'Talk radio',
        getChannels('Farline Radio', 'Chapter One', 'Touchline Talk', 'Valley Community Radio'),
        'radio',
      ),
    ],
  };
}
