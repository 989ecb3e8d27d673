import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

/** The app. Each entry point creates the `services` that it runs on. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
