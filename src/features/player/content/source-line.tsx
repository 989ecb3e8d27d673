import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { translate } from '@/locales/translate';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from './player-content';

interface SourceLineProps {
  color?: ColorToken;
  /** Keeps the LIVE badge next to the name and not at the far edge. */
  isPacked?: boolean;
}

/** "2 Terra Wild HD" with the LIVE badge, or a recording's channel and date. */
export function SourceLine({
  color = 'textSecondary',
  isPacked = false,
}: SourceLineProps): ReactNode {
  const { subtitle, live } = usePlayerContent();

  return (
    <View style={styles.line}>
      {live?.channelNumber != null && <AppText weight="700">{live.channelNumber}</AppText>}
      <AppText
        color={color}
        weight="500"
        numberOfLines={1}
        style={isPacked ? styles.packedName : styles.name}
      >
        {subtitle}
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
