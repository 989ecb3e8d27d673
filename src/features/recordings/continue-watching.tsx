import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardStrip } from '@/components/card-strip';
import { getRecordingKey } from '@/enigma2/recording-paths';
import { useSavedPositions } from '@/features/now-playing/saved-positions';
import { translate } from '@/locales/translate';
import { isResumable } from '@/playback/resume-position';
import { spacing } from '@/theme/metrics';

import { ContinueWatchingCard } from './continue-watching-card';
import { useCachedRecordings } from './use-cached-recordings';

const MAX_CARD_COUNT = 10;

/** The started recordings of every directory, most recently watched first. */
export function ContinueWatching({ receiverId }: { receiverId: string }): ReactElement | null {
  const recordings = useCachedRecordings(receiverId);
  // React Compiler would rebuild the map for each saved position.
  const recordingsByKey = useMemo(
    () =>
      new Map(
        recordings?.map((recording) => [
          getRecordingKey(receiverId, recording.filePath),
          recording,
        ]),
      ),
    [recordings, receiverId],
  );
  const entries = [...useSavedPositions().values()]
    .filter(isResumable)
    .flatMap((position) => {
      const recording = recordingsByKey.get(position.sourceId);
      return recording ? [{ recording, position }] : [];
    })
    .slice(0, MAX_CARD_COUNT);
  if (entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="headingMedium" style={styles.heading}>
        {translate('recordings.continueWatching')}
      </AppText>
      <CardStrip>
        {entries.map((entry) => (
          <ContinueWatchingCard key={entry.position.sourceId} receiverId={receiverId} {...entry} />
        ))}
      </CardStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.xs },
});
