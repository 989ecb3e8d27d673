import { Buffer } from 'node:buffer';
import path from 'node:path';

import type { ReceiverMode } from '../options';
import type { FakeRecording } from '../recordings/recording';
import type { ReceiverState } from '../state';
import { renderList, renderRecord, renderText, type Document, type WebRequest } from './reply';

const UNKNOWN_LENGTHS: Record<ReceiverMode, string> = {
  openwebif: '?:??',
  'openwebif-old': '-1:59',
  dreambox: 'disabled',
};

function renderLocations(locations: string[]): string {
  return renderList(
    'e2locations',
    locations.map((location) => renderText('e2location', location)),
  );
}

export function getLocations({ options: { locations } }: ReceiverState): Document {
  return {
    toJson: () => ({ result: true, locations, default: locations[0] }),
    toXml: () => renderLocations(locations),
  };
}

/** OpenWebif 1.5 reads the bytes as Latin-1 and expands `%uXXXX`. */
function decodeAsLatin1(dirname: string): string {
  return Buffer.from(dirname)
    .toString('latin1')
    .replace(/%u([0-9a-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function resolveDirectory({ options }: ReceiverState, dirname: string | undefined): string {
  if (options.mode === 'dreambox') return dirname ?? '';
  const name = dirname ?? options.locations[0] ?? '';
  const decoded = options.mode === 'openwebif-old' ? decodeAsLatin1(name) : name;
  return decoded.replace(/^\/hdd\/movie/, '/media/hdd/movie').replace(/\/?$/, '/');
}

function formatLength(durationSec: number | null, mode: ReceiverMode): string {
  if (durationSec === null) return UNKNOWN_LENGTHS[mode];
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

interface Movie {
  filename: string;
  filename_stripped: string;
  serviceref: string;
  eventname: string;
  servicename: string;
  description: string;
  descriptionExtended: string;
  recordingtime: number;
  length: string;
  filesize: number;
  lastseen: number;
  tags: string;
}

function createMovie(state: ReceiverState, recording: FakeRecording): Movie {
  const { mode } = state.options;
  const escapedPath = recording.path.replace(/:/g, '%3a');
  // OpenWebif takes the name from the reference, so it cannot find the size of a name with a colon.
  const filename = mode === 'dreambox' ? recording.path : escapedPath;
  return {
    filename,
    filename_stripped: path.posix.basename(filename),
    serviceref: `${filename.endsWith('.ts') ? 1 : 4097}:0:0:0:0:0:0:0:0:0:${escapedPath}`,
    eventname: recording.title,
    servicename: recording.channelName,
    description: recording.description,
    descriptionExtended: recording.longDescription,
    recordingtime: recording.startSec,
    length: formatLength(recording.durationSec, mode),
    filesize: recording.listedSizeBytes ?? state.disk.get(filename)?.content.getSizeBytes() ?? 0,
    lastseen: recording.lastSeenPercent,
    tags: '',
  };
}

function renderMovie(movie: Movie, mode: ReceiverMode): string {
  return renderRecord('e2movie', {
    e2servicereference: movie.serviceref,
    e2title: movie.eventname,
    e2description: movie.description,
    e2descriptionextended: movie.descriptionExtended,
    e2servicename: movie.servicename,
    e2time: movie.recordingtime,
    e2length: movie.length,
    e2tags: movie.tags,
    e2filename: movie.filename,
    e2filesize: mode === 'dreambox' && movie.filesize === 0 ? null : movie.filesize,
  });
}

export function listMovies(state: ReceiverState, { parameters }: WebRequest): Document {
  const { mode, recordings, locations } = state.options;
  const directory = resolveDirectory(state, parameters.dirname);
  const movies: Movie[] = [];
  const subdirectories = new Set<string>();
  for (const recording of recordings) {
    if (!directory.endsWith('/') || !recording.path.startsWith(directory)) continue;
    const [name = '', ...deeperNames] = recording.path.slice(directory.length).split('/');
    if (deeperNames.length === 0) movies.push(createMovie(state, recording));
    else subdirectories.add(mode === 'dreambox' ? `${directory}${name}/` : name);
  }
  const exists = movies.length + subdirectories.size > 0 || locations.includes(directory);
  const missingDirectory = mode === 'openwebif' ? '' : [];
  return {
    toJson: () => ({
      movies,
      bookmarks: [...subdirectories],
      directory: exists ? directory : missingDirectory,
    }),
    toXml: () =>
      renderList('e2movielist', [
        ...movies.map((movie) => renderMovie(movie, mode)),
        renderLocations([...subdirectories]),
      ]),
  };
}
