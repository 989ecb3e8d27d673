import { preferencesMigration } from './migrations/001-preferences';
import { receiversMigration } from './migrations/002-receivers';
import { channelsMigration } from './migrations/003-channels';
import { positionsMigration } from './migrations/004-positions';
import { downloadsMigration } from './migrations/005-downloads';
import { guideMigration } from './migrations/006-guide';
import { premiumMigration } from './migrations/007-premium';

/** Append only: a released migration is never edited, removed or reordered. */
export const MIGRATIONS: readonly string[] = [
  preferencesMigration,
  receiversMigration,
  channelsMigration,
  positionsMigration,
  downloadsMigration,
  guideMigration,
  premiumMigration,
];
