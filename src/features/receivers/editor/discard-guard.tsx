import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { translate } from '@/locales/translate';

/** Asks before the screen closes, whether by its button, a gesture or Android's Back. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={translate('receiverEditor.discardTitle')}
      message={translate('receiverEditor.discardMessage')}
      confirmLabel={translate('receiverEditor.discard')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      isDestructive
    />
  );
}
