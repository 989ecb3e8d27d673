import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { playSelectionHaptic } from '@/components/haptics';
import type { SheetOption } from '@/components/option-row';
import { OptionSheet } from '@/components/option-sheet';
import { useToast } from '@/components/toast';
import { translate } from '@/locales/translate';

import { openReceiverEditor } from '../open-receiver-editor';
import type { Receiver } from '../receiver';
import { useReceiverManager } from '../use-receivers';
import { ReceiverCard } from './receiver-card';
import { SwipeActions } from './swipe-actions';

interface ReceiverRowProps {
  receiver: Receiver;
  /** Only the row that was touched last keeps its swipe actions revealed. */
  isLastTouched: boolean;
}

export function ReceiverRow({ receiver, isLastTouched }: ReceiverRowProps): ReactNode {
  const { activateReceiver, deleteReceiver, log } = useReceiverManager();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  function reportFailure(error: unknown): void {
    log.write('receiver', 'Changing the receiver list failed', error);
    showToast(translate('common.saveFailed'), 'alert-circle');
  }

  const options: SheetOption[] = [
    {
      key: 'edit',
      icon: 'create-outline',
      label: translate('common.edit'),
      onPress: () => openReceiverEditor(receiver.id),
    },
    {
      key: 'delete',
      icon: 'trash-outline',
      label: translate('common.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <SwipeActions options={options} canStayOpen={isLastTouched}>
        <ReceiverCard
          receiver={receiver}
          onPress={() => {
            playSelectionHaptic();
            activateReceiver(receiver.id).catch(reportFailure);
          }}
          onOpenMenu={() => setOpenSheet('menu')}
        />
      </SwipeActions>
      <OptionSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={receiver.name}
        options={options}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title={translate('receivers.deleteTitle', { name: receiver.name })}
        message={translate('receivers.deleteMessage')}
        confirmLabel={translate('common.delete')}
        onConfirm={() => deleteReceiver(receiver.id).catch(reportFailure)}
        isDestructive
      />
    </>
  );
}
