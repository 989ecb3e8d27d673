import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { ModalScreen } from '@/components/modal-screen';
import { StackHeader } from '@/components/stack-header';
import { translate } from '@/locales/translate';

import type { Receiver } from '../receiver';
import { useReceiver, useReceiverManager } from '../use-receivers';
import { EditorForm } from './editor-form';
import { buildFormValues, EMPTY_FORM_VALUES } from './receiver-form';

/** Either a stored receiver's `id`, or the values of a discovered one. */
const parametersSchema = z.object({
  id: z.string().nullable().catch(null),
  name: z.string().catch(EMPTY_FORM_VALUES.name),
  host: z.string().catch(EMPTY_FORM_VALUES.home.host),
  webPort: z.string().catch(EMPTY_FORM_VALUES.home.webPort),
  streamPort: z.string().catch(EMPTY_FORM_VALUES.home.streamPort),
});

function StoredReceiverForm({ receiver }: { receiver: Receiver }): ReactNode {
  const { getPassword } = useReceiverManager();
  // An unreadable password leaves its field empty.
  const { data: password = null, isPending } = useQuery({
    queryKey: ['receiver-editor', receiver.id],
    queryFn: () => getPassword(receiver.id),
    gcTime: 0,
  });

  if (isPending) return null;
  const initialValues = buildFormValues({ settings: receiver, password });
  return <EditorForm receiver={receiver} initialValues={initialValues} />;
}

export function ReceiverEditorScreen(): ReactNode {
  const { id, name, ...address } = parametersSchema.parse(useLocalSearchParams());
  const receiver = useReceiver(id);
  const home = { ...EMPTY_FORM_VALUES.home, ...address };

  return (
    <ModalScreen>
      <StackHeader
        isModal
        title={translate(receiver ? 'receivers.editReceiver' : 'receivers.addReceiver')}
      />
      {receiver ? (
        <StoredReceiverForm receiver={receiver} />
      ) : (
        <EditorForm receiver={null} initialValues={{ ...EMPTY_FORM_VALUES, name, home }} />
      )}
    </ModalScreen>
  );
}
