import type { DiscoveredService, Discovery, DiscoveryEvent } from '@/services/discovery';
import { createEmitter } from '@/services/subscription';

export interface FakeDiscovery extends Discovery {
  subscriberCount: number;
  /** Reaches current subscribers and every later one. */
  announceService(service: DiscoveredService): void;
  denyPermission(): void;
}

export function createFakeDiscovery(): FakeDiscovery {
  const events = createEmitter<DiscoveryEvent>();
  const pastEvents: DiscoveryEvent[] = [];

  function publishEvent(event: DiscoveryEvent): void {
    pastEvents.push(event);
    events.emit(event);
  }

  const discovery: FakeDiscovery = {
    subscriberCount: 0,
    announceService: (service) => publishEvent({ type: 'found', service }),
    denyPermission: () => publishEvent({ type: 'failed', reason: 'permissionDenied' }),
    subscribe(listener) {
      discovery.subscriberCount += 1;
      pastEvents.forEach((event) => listener(event));
      const unsubscribe = events.subscribe(listener);
      return () => {
        discovery.subscriberCount -= 1;
        unsubscribe();
      };
    },
  };
  return discovery;
}
