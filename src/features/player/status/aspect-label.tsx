import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const LABEL_DURATION_MS = 1000;

/** Names the aspect for a moment after each change. */
export function AspectLabel(): ReactNode {
  const selectedAspect = useNowPlaying((state) => state.selectedAspect);
  const [announcedAspect, setAnnouncedAspect] = useState(selectedAspect);
  const [isVisible, setIsVisible] = useState(false);
  if (selectedAspect !== announcedAspect) {
    setAnnouncedAspect(selectedAspect);
    setIsVisible(true);
  }

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [selectedAspect]);

  if (!isVisible || !selectedAspect) return null;
  return (
    <View style={styles.label} aria-live="polite">
      <AppText variant="headingSmall">{translate(`player.aspect.${selectedAspect}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: '50%',
    marginTop: -88,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
    pointerEvents: 'none',
  },
});
