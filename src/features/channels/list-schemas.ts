import { z } from 'zod';

import type { Bouquet, Channel, EpgEvent, NowNextListing } from '@/enigma2/types';

export const bouquetKindSchema = z.enum(['tv', 'radio']);

export const bouquetSchema: z.ZodType<Bouquet> = z.object({
  kind: bouquetKindSchema,
  name: z.string(),
  reference: z.string(),
  position: z.number(),
  numberOffset: z.number(),
});

export const channelSchema: z.ZodType<Channel> = z.object({
  serviceRef: z.string(),
  serviceKey: z.string(),
  name: z.string(),
  kind: z.enum([
    'service',
    'iptv',
    'streamRelay',
    'alternatives',
    'bouquet',
    'marker',
    'unsupported',
  ]),
  position: z.number(),
  channelNumber: z.number().nullable(),
  isRadio: z.boolean(),
  piconPath: z.string().nullable(),
  needsPiconLookup: z.boolean(),
});

export const epgEventSchema: z.ZodType<EpgEvent> = z.object({
  eventId: z.number(),
  serviceRef: z.string(),
  serviceKey: z.string(),
  title: z.string(),
  shortDescription: z.string(),
  longDescription: z.string(),
  startMs: z.number(),
  endMs: z.number(),
});

export const bouquetListSchema = z.array(bouquetSchema);
export const channelListSchema = z.compile(z.array(channelSchema));

export const nowNextListingSchema: z.ZodType<NowNextListing> = z.compile(
  z.object({
    entries: z.array(
      z.object({
        serviceKey: z.string(),
        now: epgEventSchema.nullable(),
        next: epgEventSchema.nullable(),
      }),
    ),
    clockOffsetMs: z.number().nullable(),
  }),
);
