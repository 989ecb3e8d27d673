import { z } from 'zod';

import type { ReceiverInfo } from '../types';
import { createDocumentError, getXml, type ReceiverDocument } from './document';
import { booleanField, textField, toTextOrNull } from './fields';
import { readTexts } from './xml';

export interface ReceiverHardware {
  hasEncoder: boolean;
  hasHls: boolean;
  /** Per tuner, the channel that each use holds, or ''. Empty when the use is not reported. */
  tuners: { live: string; rec: string; stream: string }[];
}

const infoSchema = z.object({
  brand: textField,
  model: z.string().min(1),
  imagever: textField,
  imagedistro: textField,
  friendlyimagedistro: textField,
  ifaces: z.array(z.object({ mac: textField })).catch([]),
});

const hardwareSchema = z.object({
  transcoding: booleanField,
  live555Hls: booleanField,
  tuners: z.array(z.object({ live: z.string(), rec: z.string(), stream: textField })).catch([]),
});

export function decodeAbout(document: ReceiverDocument): ReceiverInfo {
  if (document.format === 'xml') return decodeXmlAbout(document);
  const info = infoSchema.safeParse(document.json.info ?? document.json).data;
  if (!info) throw createDocumentError(document, 'model');
  return {
    model: info.model.startsWith(info.brand) ? info.model : `${info.brand} ${info.model}`,
    imageVersion: info.imagever,
    imageName: toTextOrNull(info.friendlyimagedistro || info.imagedistro),
    // Only OpenWebif has JSON.
    family: 'openwebif',
    macAddress: info.ifaces.map(({ mac }) => mac).find(Boolean) ?? null,
  };
}

/** The XML form of `about` has none of these facts. */
export function decodeHardware(document: ReceiverDocument): ReceiverHardware {
  decodeAbout(document);
  const info = document.format === 'json' ? (document.json.info ?? document.json) : {};
  const { transcoding, live555Hls, tuners } = hardwareSchema.parse(info);
  return { hasEncoder: transcoding, hasHls: live555Hls, tuners };
}

function decodeXmlAbout(document: ReceiverDocument): ReceiverInfo {
  const xml = getXml(document, 'e2abouts');
  // The receiver's own e2model precedes those of its disks.
  const readFirst = (tagName: string): string => readTexts(xml, tagName)[0] ?? '';
  return {
    model: readFirst('e2model'),
    imageVersion: readFirst('e2imageversion'),
    imageName: toTextOrNull(readFirst('e2distroversion')),
    family: readFirst('e2webifversion').startsWith('OWIF') ? 'openwebif' : 'dreambox',
    macAddress: toTextOrNull(readFirst('e2lanmac')),
  };
}
