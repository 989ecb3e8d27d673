import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { getItemReceiverId, isIptvItem } from '@/features/now-playing/player-item';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { openReceiverEditor } from '@/features/receivers/open-receiver-editor';
import { translate } from '@/locales/translate';
import type { PlaybackFailure } from '@/playback/playback-state';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';

interface FailureActionsProps {
  failure: PlaybackFailure;
  isCompact: boolean;
}

export function FailureActions({ failure, isCompact }: FailureActionsProps): ReactNode {
  const { store, session } = useNowPlayingRuntime();
  const { pickLocalFile } = usePlayerActions();
  const { item, live } = usePlayerContent();
  const needsLogin = failure.kind === 'unauthorized' && !isIptvItem(item);
  const zap = needsLogin ? null : live?.zap;

  function editReceiver(): void {
    // The Player route ends playback when it loses the focus; the pane would float over the editor.
    if (!store.getState().isExpanded) store.stop();
    openReceiverEditor(getItemReceiverId(item));
  }

  return (
    <View style={styles.actions}>
      {item.kind === 'file' ? (
        // A picked file fails only by its format, which a retry cannot change.
        <ActionButton
          isCompact={isCompact}
          icon="folder-open-outline"
          label={translate('player.failure.chooseFile')}
          onPress={pickLocalFile}
        />
      ) : (
        <ActionButton
          isCompact={isCompact}
          icon="refresh"
          label={translate('common.retry')}
          onPress={session.play}
        />
      )}
      {needsLogin && (
        <ActionButton
          isCompact={isCompact}
          variant="outlined"
          label={translate('receivers.editReceiver')}
          onPress={editReceiver}
        />
      )}
      {zap && (
        <ActionButton
          isCompact={isCompact}
          variant="outlined"
          label={translate('player.failure.next')}
          onPress={() => zap('next')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
