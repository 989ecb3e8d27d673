import type { ClipName } from '../media/clips';
import { createChannel, SERVICE_TYPE, toSlug, type LineupEntry } from './entries';
import { getProgrammes, type Genre } from './programmes';

type ChannelRow = [
  name: string,
  transponderIndex: number,
  clip: ClipName,
  genre: Genre | null,
  firstProgrammeIndex: number,
];

const FIRST_SID = 0x1001;
const FIRST_TSID = 0x3e9;

const CHANNEL_ROWS: ChannelRow[] = [
  ['Aurora One HD', 0, '720p', 'general', 0],
  ['Terra Wild HD', 0, '1080i', 'nature', 0],
  ['Farline News', 1, '576i', 'news', 0],
  ['Velvet Reel 4K', 2, '720p', 'films', 0],
  ['Valley Local', 1, '576i', 'regional', 0],
  ['Volt Sport 2', 3, '720p', 'sport', 0],
  ['Pitchside HD', 3, '1080i', 'sport', 2],
  ['Atlas Explore', 0, '720p', 'documentary', 0],
  ['Saffron Food HD', 4, '1080i', 'lifestyle', 0],
  ['Tempo Live', 4, '720p', 'concerts', 0],
  ['Pippo Kids', 1, '576i', 'kids', 0],
  ['Volt Sport 1', 3, '720p', 'sport', 1],
  ['Apex Racing HD', 3, '1080i', 'sport', 6],
  ['Baseline Tennis', 5, '720p', 'sport', 5],
  ['Summit Outdoor', 5, '576i', 'sport', 4],
  ['Arena Extra 1', 5, '576i', 'sport', 3],
  ['Arena Extra 2', 5, '576i', null, 0],
  ['Lumen Cinema HD', 2, '1080i', 'films', 1],
  ['Noir Classics', 2, '576i', 'films', 5],
  ['Orbit Sci-Fi HD', 2, '720p', 'films', 3],
  ['Amour Films', 6, '576i', 'films', 4],
  ['Frontier Movies', 6, '576i', 'films', 2],
  ['Kite Junior', 1, '576i', 'kids', 1],
  ['Toonbox HD', 6, '720p', 'kids', 3],
  ['Little Owl', 6, '576i', 'kids', 2],
  ['Globe 24 HD', 7, '1080i', 'news', 2],
  ['Ledger Business', 7, '576i', 'news', 1],
  ['Nordlicht Süd', 7, '720p', 'general', 6],
  ['Skywatch Weather', 7, '576i', 'news', 3],
  ['Parliament Live', 7, '576i', null, 0],
  ['Epoch History HD', 8, '1080i', 'documentary', 2],
  ['Quanta Science', 8, '720p', 'documentary', 3],
  ['Tide Ocean HD', 8, '1080i', 'nature', 2],
  ['Compass Travel', 8, '576i', 'documentary', 4],
  ['Aurora Two HD', 0, '720p', 'general', 3],
  ['Aurora Two', 1, '576i', 'general', 3],
  ['Grin Comedy', 9, '576i', 'general', 2],
  ['Hearth & Home', 4, '576i', 'lifestyle', 3],
  ['Marquee Drama HD', 9, '1080i', 'general', 4],
  ['Encore Arts', 9, '720p', 'concerts', 2],
  ['Service Test', 9, '576i', null, 0],
  ['Pulse FM', 10, 'radio', 'musicRadio', 2],
  ['Radio Meridian', 10, 'radio', 'musicRadio', 3],
  ['Cadenza Classic', 10, 'radio', 'musicRadio', 4],
  ['Blue Hour Lounge', 10, 'radio', 'musicRadio', 0],
  ['Amber Country', 10, 'radio', 'musicRadio', 5],
  ['Nightwave', 11, 'radio', 'musicRadio', 6],
  ['Farline Radio', 11, 'radio', 'talkRadio', 0],
  ['Chapter One', 11, 'radio', 'talkRadio', 1],
  ['Touchline Talk', 11, 'radio', 'talkRadio', 2],
  ['Valley Community Radio', 11, 'radio', null, 0],
];

const NAMES_WITHOUT_LOGO = [
  'Valley Local',
  'Arena Extra 1',
  'Arena Extra 2',
  'Parliament Live',
  'Aurora Two',
  'Service Test',
  'Valley Community Radio',
];

function getServiceType(name: string, clip: ClipName): number {
  if (clip === 'radio') return SERVICE_TYPE.radio;
  if (clip === '576i') return SERVICE_TYPE.sd;
  return name.endsWith('4K') ? SERVICE_TYPE.uhd : SERVICE_TYPE.hd;
}

const CHANNELS = CHANNEL_ROWS.map(([name, transponderIndex, clip, genre, firstIndex], index) =>
  createChannel({
    name,
    clip,
    sid: FIRST_SID + index,
    tsid: FIRST_TSID + transponderIndex,
    serviceType: getServiceType(name, clip),
    logo: NAMES_WITHOUT_LOGO.includes(name) ? undefined : toSlug(name),
    programmes: genre ? getProgrammes(genre, firstIndex) : undefined,
  }),
);

export function getDefaultChannel(name: string): LineupEntry {
  const channel = CHANNELS.find((candidate) => candidate.name === name);
  if (!channel) throw new Error(`No default channel has the name "${name}"`);
  return channel;
}
