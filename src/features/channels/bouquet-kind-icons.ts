import type { IconName } from '@/components/icon';
import type { BouquetKind } from '@/enigma2/types';

export const BOUQUET_KIND_ICONS: Record<BouquetKind, IconName> = {
  tv: 'tv-outline',
  radio: 'radio-outline',
};
