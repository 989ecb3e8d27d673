import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardStrip } from '@/components/card-strip';
import type { RecordingDirectory, RecordingListing } from '@/enigma2/types';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { Breadcrumb } from './breadcrumb';
import { DirectoryChip } from './directory-chip';
import type { DirectoryNavigation } from './use-directory-navigation';

interface DirectoryHeaderProps {
  navigation: DirectoryNavigation;
  locations: RecordingDirectory[];
  /** Null until the directory has loaded. */
  listing: RecordingListing | null;
}

/** The breadcrumb, then the subdirectories and, at the top of a location, the other locations. */
export function DirectoryHeader({
  navigation,
  locations,
  listing,
}: DirectoryHeaderProps): ReactElement {
  const { current, ancestors } = navigation;
  const subdirectories = [...(listing?.directories ?? [])].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const otherLocations =
    ancestors.length > 0 ? [] : locations.filter(({ path }) => path !== current.path);

  return (
    <View>
      <View style={styles.line}>
        <Breadcrumb
          ancestors={ancestors}
          current={current}
          onAncestorPress={navigation.openAncestor}
        />
        {listing && listing.recordings.length > 0 && (
          <AppText variant="detailText" color="textSecondary" style={styles.count}>
            {translate('recordings.count', { count: listing.recordings.length })}
          </AppText>
        )}
      </View>
      {subdirectories.length + otherLocations.length > 0 && (
        <CardStrip style={styles.chips}>
          {subdirectories.map((directory) => (
            <DirectoryChip
              key={directory.path}
              name={directory.name}
              icon="folder"
              onPress={() => navigation.openSubdirectory(directory)}
            />
          ))}
          {otherLocations.map((location) => (
            <DirectoryChip
              key={location.path}
              name={location.name}
              icon="server"
              onPress={() => navigation.openLocation(location)}
            />
          ))}
        </CardStrip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  count: { marginVertical: spacing.sm },
  chips: { marginBottom: 10 },
});
