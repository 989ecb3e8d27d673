import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { LinkButton } from '@/components/link-button';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { translate } from '@/locales/translate';
import type { PlaybackFailure } from '@/playback/playback-state';
import { MAX_OVERLAY_WIDTH, spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { describeFailure } from './describe-failure';
import { TunableChannelsLink, TunerHolders } from './tuner-conflict';

export function FailurePanel({ failure }: { failure: PlaybackFailure }): ReactNode {
  const { store, session } = useNowPlayingRuntime();
  const { item, live } = usePlayerContent();
  const { title, detail } = describeFailure(failure, item);
  const conflictItem = failure.kind === 'tunerBusy' ? live?.item : undefined;
  const receiverText = failure.kind === 'unresolved' ? null : failure.receiverText;
  const zap = live?.zap;

  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.explanation}
      >
        <View role="alert" aria-live="polite" style={styles.message}>
          <AppText variant="headingSmall" align="center">
            {title}
          </AppText>
          {(detail ?? conflictItem) && (
            <AppText variant="detailText" color="textSecondary" align="center">
              {conflictItem ? <TunerHolders receiverId={conflictItem.receiverId} /> : detail}
            </AppText>
          )}
          {receiverText ? (
            <AppText variant="captionText" color="textSecondary" align="center">
              {receiverText}
            </AppText>
          ) : null}
        </View>
        {conflictItem && <TunableChannelsLink item={conflictItem} />}
        {failure.kind === 'encoderBusy' && (
          <LinkButton
            label={translate('player.failure.playOriginal')}
            onPress={() => store.selectQuality('original')}
          />
        )}
      </ScrollView>
      <View style={styles.actions}>
        <ActionButton
          isCompact
          icon="refresh"
          label={translate('common.retry')}
          onPress={session.play}
        />
        {zap && (
          <ActionButton
            isCompact
            variant="outlined"
            label={translate('player.failure.next')}
            onPress={() => zap('next')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  // With large text only the explanation scrolls, so that Retry and Next stay in view.
  scroller: { flexGrow: 0 },
  explanation: { alignItems: 'center', paddingBottom: spacing.xs },
  message: { gap: spacing.xs, maxWidth: MAX_OVERLAY_WIDTH },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
