import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { TabHeader } from '@/components/tab-header';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

import { describeReceiverStatus } from './describe-receiver-status';
import type { Receiver, ReceiverLocation } from './receiver';
import { useActiveReceiver, useReceiverLocation } from './use-receivers';

interface ReceiverTabHeaderProps {
  title: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

function buildSubtitle(
  { name, lastStatus }: Receiver,
  location: ReceiverLocation,
): ComponentProps<typeof TabHeader>['subtitle'] {
  const { label, color } = describeReceiverStatus(lastStatus, location);
  const isUnremarkable = lastStatus === 'online' && location === 'home';
  return {
    text: isUnremarkable ? name : joinDetails(name, label),
    dotColor: color,
    label: translate('receivers.headerLabel', { name, status: label }),
    onPress: () => router.navigate('/receivers'),
  };
}

export function ReceiverTabHeader({ title, children }: ReceiverTabHeaderProps): ReactNode {
  const receiver = useActiveReceiver();
  const location = useReceiverLocation(receiver?.id ?? null);

  return (
    <TabHeader title={title} subtitle={receiver ? buildSubtitle(receiver, location) : undefined}>
      {children}
    </TabHeader>
  );
}
