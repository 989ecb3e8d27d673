import { router } from 'expo-router';

import type { Bouquet } from '@/enigma2/types';

export function openSubBouquet({ reference, name, kind }: Bouquet): void {
  router.push({ pathname: '/bouquet', params: { reference, name, kind } });
}
