import { statSync } from 'node:fs';

import { PROGRAMMES } from '../lineup/programmes';
import { CLIPS, getClipPath, readClip } from '../media/clips';
import { createLoopedContent, type FileContent } from './file-content';
import { createRecording, type FakeRecording } from './recording';

const HDD = '/media/hdd/movie/';
const USB = '/media/usb/movie/';
const DAY_SEC = 86_400;
const EVENING_SEC = 19.25 * 3600;

type RecordingRow = [
  directory: string,
  title: string,
  channelName: string,
  ageDays: number,
  durationMinutes: number,
];

const RECORDING_ROWS: RecordingRow[] = [
  [HDD, 'The Harbour Inspector', 'Aurora One HD', 1, 90],
  [HDD, 'Night of the Lynx', 'Terra Wild HD', 2, 52],
  [HDD, 'Alpine Cup: Downhill', 'Volt Sport 2', 3, 125],
  [HDD, 'Street Pantry', 'Saffron Food HD', 5, 28],
  [HDD, 'The Salt Road', 'Velvet Reel 4K', 6, 108],
  [HDD, 'Deep Time', 'Atlas Explore', 8, 48],
  [HDD, 'Rooftop Concerts', 'Tempo Live', 9, 100],
  [HDD, 'Coral Cities', 'Tide Ocean HD', 11, 50],
  [HDD, 'Northport v Eastvale', 'Pitchside HD', 13, 112],
  [HDD, 'Pippo and the Moon Boat', 'Pippo Kids', 15, 24],
  [HDD, 'Grüße aus Lindenau', 'Nordlicht Süd', 18, 49],
  [`${HDD}Series/`, 'The Night Desk', 'Aurora One HD', 4, 44],
  [`${HDD}Series/`, 'Marlow & Daughters', 'Marquee Drama HD', 7, 55],
  [`${HDD}Series/Comedy/`, 'Second Helpings', 'Grin Comedy', 10, 29],
  [`${HDD}Films/`, 'A Winter in Lisbon', 'Velvet Reel 4K', 21, 115],
  [`${HDD}Films/`, 'The Glass Orchard', 'Lumen Cinema HD', 34, 104],
  [`${HDD}Films/Komödien/`, 'Café Mistral', 'Amour Films', 40, 98],
  [`${HDD}Concerts/`, 'Unplugged at the Boathouse', 'Tempo Live', 27, 61],
  [`${HDD}.Trash/`, 'Fact Check', 'Farline News', 30, 30],
  [USB, 'Slow Rails', 'Compass Travel', 60, 45],
  [USB, 'The Quiet Planets', 'Quanta Science', 75, 55],
];

function findDescription(title: string): string {
  const programmes = Object.values(PROGRAMMES).flat();
  return programmes.find(([name]) => name === title)?.[2] ?? 'Live coverage, recorded in full.';
}

/** Enigma2 names a file "YYYYMMDD HHMM - channel - title.ts", with `_` for reserved characters. */
function formatFileName(startSec: number, channelName: string, title: string): string {
  const stamp = new Date(startSec * 1000).toISOString().slice(0, 16).replace(/[-:]/g, '');
  return `${stamp.replace('T', ' ')} - ${channelName} - ${title.replace(/:/g, '_')}.ts`;
}

function createTimecodeContent(): FileContent {
  let data: ReturnType<typeof readClip> | undefined;
  return {
    getSizeBytes: () => statSync(getClipPath('timecode')).size,
    read: (offset, length) => (data ??= readClip('timecode')).subarray(offset, offset + length),
  };
}

export function createDefaultRecordings(nowSec: number, isForBrowser: boolean): FakeRecording[] {
  function getStartSec(ageDays: number): number {
    return (Math.floor(nowSec / DAY_SEC) - ageDays) * DAY_SEC + EVENING_SEC;
  }
  const timecodeSec = CLIPS.timecode.durationMs / 1000;
  return [
    ...RECORDING_ROWS.map(([directory, title, channelName, ageDays, durationMinutes]) =>
      createRecording({
        path: directory + formatFileName(getStartSec(ageDays), channelName, title),
        title,
        channelName,
        description: findDescription(title),
        longDescription: `${findDescription(title)}\u008aFirst shown on ${channelName}.`,
        startSec: getStartSec(ageDays),
        durationSec: durationMinutes * 60,
      }),
    ),
    createRecording({
      path: `${HDD}50% Grün + Co #2.ts`,
      channelName: 'Hearth & Home',
      startSec: getStartSec(20),
      durationSec: null,
      listedSizeBytes: 0,
    }),
    createRecording({
      path: `${HDD}Q&A: Ask the Gardener.ts`,
      channelName: '',
      startSec: getStartSec(22),
      durationSec: 1500,
    }),
    createRecording({
      path: `${HDD}Empires of Clay.ts`,
      channelName: 'Epoch History HD',
      description: findDescription('Empires of Clay'),
      startSec: getStartSec(24),
      durationSec: 61,
      content: createLoopedContent('dunes', 30),
      laterParts: [createLoopedContent('lake', 30)],
    }),
    createRecording({
      path: `${HDD}Test Card.ts`,
      description: 'A running clock with two audio tracks and subtitles.',
      startSec: getStartSec(26),
      durationSec: timecodeSec,
      content: isForBrowser ? createLoopedContent('lake', timecodeSec) : createTimecodeContent(),
    }),
  ];
}
