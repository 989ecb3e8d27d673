import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { useIsLargeText } from '@/components/use-is-large-text';
import { translate } from '@/locales/translate';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from './player-content';

interface SourceLineProps {
  color?: ColorToken;
  /** Keeps the LIVE badge next to the name and not at the far edge. */
  isPacked?: boolean;
}

/**
 * "2 Terra Wild HD" with the LIVE badge, "Channel 2" where the title is the channel's name, or a
 * recording's channel and date.
 */
export function SourceLine({
  color = 'textSecondary',
  isPacked = false,
}: SourceLineProps): ReactNode {
  const { subtitle, live } = usePlayerContent();
  const number = live?.channelNumber ?? null;
  const lineCount = useIsLargeText() && !live ? 2 : 1;

  return (
    <View style={styles.line}>
      {subtitle !== null && number !== null && <AppText weight="700">{number}</AppText>}
      <AppText
        color={color}
        weight="500"
        numberOfLines={isPacked ? 1 : lineCount}
        style={isPacked ? styles.packedName : styles.name}
      >
        {subtitle ?? (number !== null && translate('player.channelNumber', { number }))}
      </AppText>
      {live && <Badge variant="live" label={translate('player.live')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  packedName: { flexShrink: 1 },
});
