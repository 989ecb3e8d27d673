import type { Locator } from 'playwright-core';

import type { PreviewApp, PreviewOptions, ReceiverOptions } from '../e2e/support/preview-app';

export interface Variant extends Required<Pick<PreviewOptions, 'device' | 'language'>> {
  appearance: 'dark' | 'light';
  fontScale?: number;
}

export const VARIANTS = {
  dark: { device: 'phone', language: 'en', appearance: 'dark' },
  light: { device: 'phone', language: 'en', appearance: 'light' },
  'small-german': { device: 'smallPhone', language: 'de', appearance: 'dark' },
  landscape: { device: 'landscapePhone', language: 'en', appearance: 'dark' },
  tablet: { device: 'tablet', language: 'en', appearance: 'dark' },
  'large-text': { device: 'phone', language: 'en', appearance: 'dark', fontScale: 2 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** On phones only the Player rotates, so `landscape` is not among them. */
export const DEFAULT_VARIANT_NAMES: VariantName[] = [
  'dark',
  'light',
  'small-german',
  'tablet',
  'large-text',
];

/** `subject` is scrolled into view after the text has been enlarged. */
type Capture = (stateName: string, subject?: Locator) => Promise<void>;

/** A walk through the app that saves a picture with `capture` at each state. */
export interface Scene {
  name: string;
  variantNames?: VariantName[];
  receiver?: ReceiverOptions;
  /** Starts on the first-run screen of a fresh installation. */
  run(app: PreviewApp, capture: Capture): Promise<void>;
}
