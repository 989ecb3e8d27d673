import { z } from 'zod';

const streamQualitySchema = z.enum(['original', 'high', 'medium', 'low']);

/** Each `catch` value is the default, used when nothing valid is stored. */
export const preferencesSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']).catch('dark'),
  backgroundAudio: z.boolean().catch(true),
  seekStepSec: z.literal([10, 30, 60]).catch(30),
  defaultAspect: z.enum(['fit', 'fill', '16:9', '4:3']).catch('fit'),
  /** ISO 639-1 code; null turns subtitles off. */
  subtitleLanguage: z.string().nullable().catch(null),
  /** ISO 639-1 code; null keeps the stream's first track. */
  audioLanguage: z.string().nullable().catch(null),
  homeQuality: streamQualitySchema.catch('original'),
  awayQuality: streamQualitySchema.catch('medium'),
  instantZapping: z.boolean().catch(false),
  recordingSortOrder: z.enum(['date', 'title', 'size']).catch('date'),
  downloadsOnWifiOnly: z.boolean().catch(true),
  downloadNotification: z.boolean().catch(true),
  diagnosticsEnabled: z.boolean().catch(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceName = keyof Preferences;
