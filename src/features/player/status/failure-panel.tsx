import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LinkButton } from '@/components/link-button';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { translate } from '@/locales/translate';
import type { PlaybackFailure } from '@/playback/playback-state';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { describeFailure } from './describe-failure';
import { FailureActions } from './failure-actions';
import { TunableChannelsLink, TunerHolders } from './tuner-conflict';

const MAX_MESSAGE_WIDTH = 460;

interface FailurePanelProps {
  failure: PlaybackFailure;
  /** Uses the smaller type and buttons that fit a phone's width. */
  isCompact: boolean;
  /** The space left and right of the text. The buttons use the whole width. */
  textInset: number;
}

export function FailurePanel({ failure, isCompact, textInset }: FailurePanelProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { item, live } = usePlayerContent();
  const { title, detail } = describeFailure(failure, item);
  const conflictItem = failure.kind === 'tunerBusy' ? live?.item : undefined;
  const receiverText = failure.kind === 'unresolved' ? null : failure.receiverText;

  return (
    <View style={[styles.panel, { gap: isCompact ? spacing.sm : spacing.lg }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={[styles.explanation, { paddingHorizontal: textInset }]}
      >
        <View role="alert" aria-live="polite" style={styles.message}>
          <AppText variant={isCompact ? 'headingSmall' : 'headingMedium'} align="center">
            {title}
          </AppText>
          {(detail ?? conflictItem) && (
            <AppText
              variant={isCompact ? 'detailText' : 'bodyText'}
              color="textSecondary"
              align="center"
            >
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
      <FailureActions failure={failure} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', padding: spacing.sm },
  // With large text only the explanation scrolls, so that Retry and Next stay in view.
  scroller: { flexGrow: 0 },
  explanation: { alignItems: 'center', paddingBottom: spacing.xs },
  message: { gap: spacing.xs, maxWidth: MAX_MESSAGE_WIDTH },
});
