import type { ReceiverClient } from '@/enigma2/receiver-client';
import { isReceiverError } from '@/enigma2/receiver-error';
import type { NowNext } from '@/enigma2/types';
import { buildPiconResource } from '@/enigma2/web-urls';

import type { ProbeCommand } from './arguments';

/** Returns the command's result with the field names of the app's data model. */
export function runCommand(client: ReceiverClient, command: ProbeCommand): Promise<unknown> {
  switch (command[0]) {
    case 'get-about':
      return client.getAbout();
    case 'list-bouquets':
      return client.getBouquets(command[1]);
    case 'list-channels':
      return listChannels(client, command[1]);
    case 'list-recordings':
      return listRecordings(client, command[1]);
  }
}

async function listChannels(client: ReceiverClient, reference: string): Promise<unknown> {
  const channels = await client.getChannels(reference);
  const entries = await getNowNextEntries(client, reference);
  const entriesByKey = new Map(entries.map((entry) => [entry.serviceKey, entry]));
  return channels.map(({ serviceRef, serviceKey, name, position, kind, ...channel }) => ({
    serviceRef,
    name,
    position,
    channelNumber: channel.channelNumber,
    kind,
    isMarker: kind === 'marker',
    isRadio: channel.isRadio,
    piconUrl: channel.piconPath && buildPiconResource(client.connection, channel.piconPath).url,
    nowTitle: entriesByKey.get(serviceKey)?.now?.title ?? null,
    nextTitle: entriesByKey.get(serviceKey)?.next?.title ?? null,
  }));
}

// As in the app, channels are listed even when the EPG fails.
async function getNowNextEntries(client: ReceiverClient, reference: string): Promise<NowNext[]> {
  try {
    return (await client.getNowNext(reference)).entries;
  } catch (error) {
    if (!isReceiverError(error)) throw error;
    console.error(`No EPG data (${error.kind}): ${error.message}`);
    return [];
  }
}

async function listRecordings(client: ReceiverClient, directory: string): Promise<unknown> {
  const { recordings, directories } = await client.getRecordings(directory);
  return {
    recordings: recordings.map(({ startedAtMs, ...recording }) => ({
      ...recording,
      startedAt: startedAtMs === null ? null : new Date(startedAtMs).toJSON(),
    })),
    directories: directories.map(({ path }) => path),
  };
}
