import { getChannelKind } from '../channel-kind';
import { encodePath } from '../http/urls';
import { listPiconFileNames } from '../picon-names';
import { parseServiceReference } from '../service-reference';
import type { Channel, InterfaceFamily, RequestOptions } from '../types';
import type { WebInterface } from '../web-interface';
import { buildFileRequestPath, buildPiconResource } from '../web-urls';
import type { ChannelOperations } from './channels';
import { fetchFileHeaders } from './files';

type PiconOwner = Pick<Channel, 'serviceRef' | 'name'>;

export interface PiconOperations {
  /** Searches for the picon of a channel with `needsPiconLookup`; null when there is none. */
  findPiconPath(channel: PiconOwner, options?: RequestOptions): Promise<string | null>;
}

const OPENWEBIF_DIRECTORIES = ['/picon/'];
const DREAMBOX_DIRECTORIES = [
  '/usr/share/enigma2/picon/',
  '/media/hdd/picon/',
  '/media/usb/picon/',
  '/picon/',
];
const MAX_CONCURRENT_LOOKUPS = 2;

// A search of all directories costs up to 36 requests, which a receiver without picons would get
// for every row. So each directory has a limit of misses, after which it is only sampled.
const DEFAULT_DIRECTORY_MISS_LIMIT = 30;
const OTHER_DIRECTORY_MISS_LIMIT = 3;
const SAMPLING_INTERVAL = 20;

/** The directories to search while no picon has been found. */
function selectDirectories(family: InterfaceFamily, missCount: number): string[] {
  const directories = family === 'dreambox' ? DREAMBOX_DIRECTORIES : OPENWEBIF_DIRECTORIES;
  const isSample = missCount % SAMPLING_INTERVAL === 0;
  if (isSample || missCount < OTHER_DIRECTORY_MISS_LIMIT) return directories;
  return missCount < DEFAULT_DIRECTORY_MISS_LIMIT ? directories.slice(0, 1) : [];
}

export function createPiconOperations(
  web: WebInterface,
  channels: ChannelOperations,
): PiconOperations {
  // A receiver reads its picons from one directory, so the first match settles it.
  let piconDirectory: string | null = null;
  let missCount = 0;
  // Lookups run in a few serial queues, which leaves connections free for list requests.
  const queues: Promise<unknown>[] = [];

  // An alternatives group has the picon of its first member.
  async function getPiconReference(serviceRef: string, options?: RequestOptions): Promise<string> {
    const reference = parseServiceReference(serviceRef);
    if (!reference || getChannelKind(reference) !== 'alternatives') return serviceRef;
    const [firstMember] = await channels.getChannels(serviceRef, options);
    return firstMember?.serviceRef ?? serviceRef;
  }

  async function searchPicon(
    channel: PiconOwner,
    options?: RequestOptions,
  ): Promise<string | null> {
    const family = await web.getFamily(options);
    const directories = selectDirectories(family, missCount);
    const serviceRef = await getPiconReference(channel.serviceRef, options);
    for (const fileName of listPiconFileNames(serviceRef, channel.name)) {
      for (const directory of piconDirectory ? [piconDirectory] : directories) {
        const path = directory + fileName;
        const piconPath =
          family === 'dreambox' ? buildFileRequestPath(family, path) : encodePath(path);
        if (await fetchFileHeaders(web, buildPiconResource(web.connection, piconPath), options)) {
          piconDirectory = directory;
          return piconPath;
        }
      }
    }
    missCount += 1;
    return null;
  }

  return {
    findPiconPath(channel, options) {
      const previousLookup = queues.length < MAX_CONCURRENT_LOOKUPS ? undefined : queues.shift();
      const lookup = Promise.allSettled([previousLookup]).then(() => searchPicon(channel, options));
      queues.push(lookup);
      return lookup;
    },
  };
}
