import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { EventDetails, type EventDetailsProps } from '@/features/timers/event-details';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

/** Including its margins. */
export const EVENT_PANE_WIDTH = 372;

export function EventPane(details: EventDetailsProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.pane}>
      <ScrollView contentContainerStyle={styles.content}>
        <EventDetails {...details} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    width: EVENT_PANE_WIDTH - 2 * spacing.md,
    margin: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceLow,
  },
  content: { paddingVertical: spacing.lg },
}));
