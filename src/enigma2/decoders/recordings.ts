import { z } from 'zod';

import {
  appendTrailingSlash,
  getBaseName,
  removeExtension,
  restoreColons,
} from '../recording-paths';
import type { Recording, RecordingDirectory, RecordingListing } from '../types';
import { getJsonArray, getXml, readRows, type ReceiverDocument } from './document';
import { numberField, textField, toPositiveOrNull, toTextOrNull, unixTimeField } from './fields';
import { cleanLine, cleanText } from './text';
import { readTexts } from './xml';

const LENGTH_PATTERN = /^(?:(\d+):)?(\d+):(\d\d)$/;
// OpenWebif's rendering of the length -1, which means unknown.
const UNKNOWN_LENGTH = '0:59';
const HIDDEN_DIRECTORY_PATTERN = /^(?:\.|movie_trash$)/;

const MOVIE_LIST = {
  jsonKey: 'movies',
  rootTag: 'e2movielist',
  rowTag: 'e2movie',
  fieldNames: {
    e2filename: 'filename',
    e2title: 'eventname',
    e2servicename: 'servicename',
    e2description: 'description',
    e2descriptionextended: 'descriptionExtended',
    e2time: 'recordingtime',
    e2length: 'length',
    e2filesize: 'filesize',
  },
  rowSchema: z.compile(
    z.object({
      filename: z.string().startsWith('/'),
      eventname: textField,
      servicename: textField,
      description: textField,
      descriptionExtended: textField,
      recordingtime: unixTimeField,
      length: textField,
      filesize: numberField,
      lastseen: numberField,
    }),
  ),
};

/** `directory` is the listed directory, with a trailing slash. */
export function decodeRecordings(document: ReceiverDocument, directory: string): RecordingListing {
  const recordings = readRows(document, MOVIE_LIST)
    .filter((row) => !row.filename.endsWith('/'))
    .map((row): Recording => ({
      filePath: row.filename,
      directory,
      title: cleanLine(row.eventname) || removeExtension(getBaseName(restoreColons(row.filename))),
      channelName: toTextOrNull(cleanLine(row.servicename)),
      shortDescription: cleanText(row.description),
      longDescription: cleanText(row.descriptionExtended),
      startedAtMs: toPositiveOrNull(row.recordingtime * 1000),
      durationSec: parseLengthSec(row.length),
      sizeBytes: toPositiveOrNull(row.filesize),
      watchedPercent: toPositiveOrNull(Math.min(row.lastseen, 100)),
    }));
  return { recordings, directories: readSubdirectories(document, directory) };
}

export function decodeLocations(document: ReceiverDocument): RecordingDirectory[] {
  return toDirectories(
    document.format === 'json'
      ? getJsonArray(document, 'locations')
      : readTexts(getXml(document, 'e2locations'), 'e2location'),
    '/',
  );
}

function readSubdirectories(document: ReceiverDocument, directory: string): RecordingDirectory[] {
  const entries =
    document.format === 'json' ? document.json.bookmarks : readTexts(document.xml, 'e2location');
  return toDirectories(Array.isArray(entries) ? entries : [], directory).filter(
    ({ path }) => !directory.startsWith(path),
  );
}

// OpenWebif lists subdirectories by name, the Dreambox interface by absolute path.
function toDirectories(entries: unknown[], parentDirectory: string): RecordingDirectory[] {
  const paths = entries
    .filter((entry): entry is string => typeof entry === 'string' && entry !== '')
    .map((entry) => appendTrailingSlash(entry.startsWith('/') ? entry : parentDirectory + entry));
  return [...new Set(paths)]
    .map((path) => ({ name: getBaseName(path), path }))
    .filter(({ name }) => !HIDDEN_DIRECTORY_PATTERN.test(name));
}

/** Receivers send minutes:seconds, such as `135:07`. */
function parseLengthSec(length: string): number | null {
  const match = length === UNKNOWN_LENGTH ? null : LENGTH_PATTERN.exec(length.trim());
  if (!match) return null;
  return toPositiveOrNull(Number(match[1] ?? 0) * 3600 + Number(match[2]) * 60 + Number(match[3]));
}
