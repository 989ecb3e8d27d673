import { z } from 'zod';

import { getChannelKind, isPlayableKind, isRadioService } from '../channel-kind';
import { encodePath } from '../http/urls';
import { FLAG, parseServiceReference } from '../service-reference';
import type { Bouquet, BouquetKind, Channel } from '../types';
import { readRows, type ReceiverDocument } from './document';
import { booleanField, numberField, textField } from './fields';
import { cleanLine } from './text';

const NO_PICON_PATH = '/images/default_picon.png';

const serviceSchema = z.object({ servicereference: z.string(), servicename: textField });

const SERVICE_LIST = {
  jsonKey: 'services',
  rootTag: 'e2servicelist',
  rowTag: 'e2service',
  fieldNames: { e2servicereference: 'servicereference', e2servicename: 'servicename' },
};

const BOUQUET_LIST = {
  ...SERVICE_LIST,
  rowSchema: serviceSchema.extend({ startpos: numberField }),
};

const CHANNEL_LIST = {
  ...SERVICE_LIST,
  rowSchema: z.compile(
    serviceSchema.extend({
      pos: numberField,
      picon: textField,
      streamrelay: z.boolean().default(false).catch(false),
    }),
  ),
};

const PLAYABLE_LIST = {
  jsonKey: 'services',
  rootTag: 'e2servicelistplayable',
  rowTag: 'e2serviceplayable',
  fieldNames: { e2servicereference: 'servicereference', e2isplayable: 'isplayable' },
  rowSchema: z.object({ servicereference: z.string(), isplayable: booleanField }),
};

export function decodeBouquets(document: ReceiverDocument, kind: BouquetKind): Bouquet[] {
  const bouquets: Bouquet[] = [];
  for (const row of readRows(document, BOUQUET_LIST)) {
    const reference = parseServiceReference(row.servicereference);
    if (!reference || reference.flags & FLAG.invisible) continue;
    if (getChannelKind(reference) !== 'bouquet') continue;
    bouquets.push({
      kind,
      name: cleanLine(row.servicename || reference.name),
      reference: row.servicereference,
      position: bouquets.length,
      numberOffset: row.startpos,
    });
  }
  return bouquets;
}

export function decodeChannels(document: ReceiverDocument): Channel[] {
  const channels: Channel[] = [];
  let channelNumber = 0;
  for (const row of readRows(document, CHANNEL_LIST)) {
    const reference = parseServiceReference(row.servicereference);
    if (!reference) continue;
    if (takesChannelNumber(reference.flags)) channelNumber = row.pos || channelNumber + 1;
    const kind = getChannelKind(reference);
    const name = cleanLine(row.servicename || reference.name);
    if (reference.flags & FLAG.invisible || (kind === 'marker' && !name)) continue;
    const isService = kind !== 'marker' && kind !== 'bouquet';
    const hasPicon = isService && row.picon !== '' && row.picon !== NO_PICON_PATH;
    channels.push({
      serviceRef: row.servicereference,
      serviceKey: reference.key,
      name: name || String(channelNumber),
      kind: kind === 'service' && row.streamrelay ? 'streamRelay' : kind,
      position: channels.length,
      channelNumber: isService ? channelNumber : null,
      isRadio: isService && isRadioService(reference),
      piconPath: hasPicon ? encodePath(row.picon) : null,
      needsPiconLookup: isService && row.picon === '',
    });
  }
  return channels;
}

export function decodeUntunableServiceKeys(document: ReceiverDocument): string[] {
  return readRows(document, PLAYABLE_LIST).flatMap((row) => {
    const reference = row.isplayable ? null : parseServiceReference(row.servicereference);
    if (!reference) return [];
    const kind = getChannelKind(reference);
    return isPlayableKind(kind) && kind !== 'iptv' ? [reference.key] : [];
  });
}

function takesChannelNumber(flags: number): boolean {
  return (flags & FLAG.numbered) !== 0 || (flags & (FLAG.marker | FLAG.invisible)) === 0;
}
