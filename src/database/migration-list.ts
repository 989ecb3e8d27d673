import { preferencesMigration } from './migrations/001-preferences';

/** Append only: a released migration is never edited, removed or reordered. */
export const MIGRATIONS: readonly string[] = [preferencesMigration];
