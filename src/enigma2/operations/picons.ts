import { getChannelKind } from '../channel-kind';
import { encodePath } from '../http/urls';
import { listPiconFileNames } from '../picon-names';
import { parseServiceReference } from '../service-reference';
import type { Channel, RequestOptions } from '../types';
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

export function createPiconOperations(
  web: WebInterface,
  channels: ChannelOperations,
): PiconOperations {
  // A receiver reads its picons from one directory, so the first match settles it.
  let piconDirectory: string | null = null;
  // Lookups take turns in a few queues, which leaves connections free for list requests.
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
    const directories = family === 'dreambox' ? DREAMBOX_DIRECTORIES : OPENWEBIF_DIRECTORIES;
    const serviceRef = await getPiconReference(channel.serviceRef, options);
    for (const fileName of listPiconFileNames(serviceRef, channel.name)) {
      for (const directory of piconDirectory ? [piconDirectory] : directories) {
        const path = directory + fileName;
        const piconPath =
          family === 'dreambox' ? buildFileRequestPath(family, path) : encodePath(path);
        if (await fetchFileHeaders(buildPiconResource(web.connection, piconPath), options)) {
          piconDirectory = directory;
          return piconPath;
        }
      }
    }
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
