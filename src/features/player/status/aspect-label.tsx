import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { translate } from '@/locales/translate';
import type { AspectMode } from '@/services/engines';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const LABEL_DURATION_MS = 1000;

/** Names the aspect for a moment after each change. */
export function AspectLabel(): ReactNode {
  const { store } = useNowPlayingRuntime();
  const [aspectMode, setAspectMode] = useState<AspectMode | null>(null);

  useEffect(() => {
    let lastAspect = store.getState().selectedAspect;
    return store.subscribe(() => {
      const { selectedAspect } = store.getState();
      if (selectedAspect !== lastAspect) setAspectMode(selectedAspect);
      lastAspect = selectedAspect;
    });
  }, [store]);

  useEffect(() => {
    if (!aspectMode) return;
    const timer = setTimeout(() => setAspectMode(null), LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [aspectMode]);

  if (!aspectMode) return null;
  return (
    <View style={styles.label} aria-live="polite">
      <AppText variant="headingSmall">{translate(`player.aspect.${aspectMode}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    // Above the play button at any text size.
    bottom: '50%',
    marginBottom: 42,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
    pointerEvents: 'none',
  },
});
