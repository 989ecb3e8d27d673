import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { identifyReceiver } from '@/enigma2/identify-receiver';
import type { DiscoveredService } from '@/services/discovery';
import { useServices } from '@/services/services-context';

import { DEFAULT_PORTS, type ReceiverAddress } from '../receiver';

export interface DiscoveredReceiver {
  /** The model, or the announced name while a login hides the model. */
  name: string;
  address: ReceiverAddress;
}

interface Announcements {
  services: DiscoveredService[];
  isPermissionDenied: boolean;
}

const NO_ANNOUNCEMENTS: Announcements = { services: [], isPermissionDenied: false };

/** Browses while the screen is focused. */
function useAnnouncements(): Announcements {
  const { discovery } = useServices();
  const isFocused = useIsFocused();
  const [announcements, setAnnouncements] = useState(NO_ANNOUNCEMENTS);

  useEffect(() => {
    if (!isFocused) return;
    const unsubscribe = discovery.subscribe((event) =>
      setAnnouncements(({ services }) => ({
        services: event.type === 'found' ? [...services, event.service] : services,
        isPermissionDenied: event.type === 'failed' && event.reason === 'permissionDenied',
      })),
    );
    return () => {
      unsubscribe();
      setAnnouncements(NO_ANNOUNCEMENTS);
    };
  }, [discovery, isFocused]);

  return announcements;
}

/** One candidate per announced web port; a port that is not announced has its default. */
function listCandidates(services: DiscoveredService[]): DiscoveredReceiver[] {
  const candidates = new Map<string, DiscoveredReceiver>();
  for (const { type, name, host, port } of services) {
    const findPort = (serviceType: DiscoveredService['type']): number | undefined =>
      services.find((service) => service.host === host && service.type === serviceType)?.port;
    const webPort = type === 'web' ? port : (findPort('web') ?? DEFAULT_PORTS.http);
    const streamPort = findPort('stream') ?? DEFAULT_PORTS.stream;
    const address = { host, webPort, streamPort, useHttps: false, streamUsesHttps: false };
    candidates.set(`${host}:${webPort}`, { name, address });
  }
  return [...candidates.values()];
}

/** The announced devices that answer `about`, asked without credentials, as a receiver does. */
export function useDiscoveredReceivers(): {
  receivers: DiscoveredReceiver[];
  isPermissionDenied: boolean;
} {
  const { services, isPermissionDenied } = useAnnouncements();
  const candidates = listCandidates(services);
  const identities = useQueries({
    queries: candidates.map(({ address }) => ({
      queryKey: ['discovery', address.host, address.webPort],
      queryFn: ({ signal }: { signal: AbortSignal }) => identifyReceiver(address, { signal }),
    })),
  });

  const receivers = candidates.flatMap(({ name, address }, index) => {
    const identity = identities[index]?.data;
    return identity?.kind === 'receiver' ? [{ name: identity.info?.model ?? name, address }] : [];
  });
  return { receivers, isPermissionDenied };
}
