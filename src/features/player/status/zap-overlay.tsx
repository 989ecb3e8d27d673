import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { getEventProgress, getRemainingSec } from '@/features/channels/event-timing';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';
import { formatTime } from '@/locales/format-date';
import { formatMinutesLeft } from '@/locales/format-duration';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { MAX_OVERLAY_WIDTH, radii, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent, type LiveContent } from '../content/player-content';
import { SourceLine } from '../content/source-line';

const OVERLAY_DURATION_MS = 3000;

/** True from a zap until 3 s into the new channel's picture. */
export function useIsZapOverlayVisible(): boolean {
  const sourceId = usePlaybackState((state) => (state.mode === 'live' ? state.sourceId : null));
  const status = usePlaybackState((state) => state.status);
  const [overlay, setOverlay] = useState({ sourceId, hasExpired: status !== 'opening' });
  if (overlay.sourceId !== sourceId) setOverlay({ sourceId, hasExpired: false });
  const hasOpened = status !== 'opening';

  useEffect(() => {
    if (!hasOpened) return;
    const timer = setTimeout(() => setOverlay({ sourceId, hasExpired: true }), OVERLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sourceId, hasOpened]);

  return (
    sourceId !== null && !overlay.hasExpired && status !== 'failed' && status !== 'reconnecting'
  );
}

export function ZapOverlay({
  live,
  isCompact,
}: {
  live: LiveContent;
  isCompact: boolean;
}): ReactNode {
  const { title } = usePlayerContent();
  const { name } = live.item.channel;

  return (
    <View
      accessible
      aria-label={translate('player.status.channelOverlay', { name })}
      aria-live="polite"
      style={[styles.card, isCompact ? styles.compactCard : styles.fullCard]}
    >
      <ItemLogo
        hasTile
        width={isCompact ? 56 : 120}
        style={isCompact ? styles.compactLogo : styles.logo}
      />
      {isCompact ? (
        <AppText variant="headingSmall" numberOfLines={1} style={styles.compactName}>
          {name}
        </AppText>
      ) : (
        <View style={styles.text}>
          <SourceLine color="textPrimary" />
          <AppText variant="headingMedium" numberOfLines={1}>
            {title}
          </AppText>
          <EventSummary live={live} />
        </View>
      )}
    </View>
  );
}

function EventSummary({
  live: { event, upcomingEvents, nowMs },
}: {
  live: LiveContent;
}): ReactNode {
  const [nextEvent] = upcomingEvents;
  if (!event) return null;

  return (
    <>
      <ProgressBar isOnTint progress={getEventProgress(event, nowMs)} style={styles.progress} />
      <View style={styles.footer}>
        <AppText
          variant="detailText"
          color="textSecondary"
          numberOfLines={1}
          style={styles.nextEvent}
        >
          {nextEvent && `${formatTime(nextEvent.startMs)}  ${nextEvent.title}`}
        </AppText>
        <AppText variant="detailText" color="textSecondary">
          {formatMinutesLeft(getRemainingSec(event, nowMs))}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: fixedColors.scrimStrong,
    pointerEvents: 'none',
  },
  fullCard: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
  },
  compactCard: {
    maxWidth: '100%',
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
  },
  logo: { height: 80, borderRadius: radii.field },
  compactLogo: { borderRadius: radii.cell },
  compactName: { flexShrink: 1 },
  text: { flex: 1, gap: 2 },
  progress: { marginVertical: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md },
  nextEvent: { flex: 1 },
});
