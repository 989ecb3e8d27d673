import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { CardList } from '@/components/card-list';
import { useNow } from '@/components/use-now';
import type { DiagnosticsEntry } from '@/features/diagnostics/diagnostics-log';
import { formatDayAndTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

export function DiagnosticsEntryList({ entries }: { entries: DiagnosticsEntry[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nowMs = useNow();

  return (
    <CardList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      isFullWidth={() => true}
      bottomPadding={insets.bottom}
      ListHeaderComponent={
        <AppText variant="detailText" color="textSecondary" style={styles.note}>
          {translate('settings.log.note')}
        </AppText>
      }
      renderItem={({ item }) => (
        <View accessible style={styles.entry}>
          <View style={styles.entryHeader}>
            <AppText variant="groupLabel" color="textSecondary">
              {item.category}
            </AppText>
            <AppText variant="captionText" color="textTertiary">
              {formatDayAndTime(item.loggedAtMs, nowMs)}
            </AppText>
          </View>
          <AppText selectable variant="detailText">
            {item.message}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  entry: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  entryHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
