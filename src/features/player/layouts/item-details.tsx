import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';
import { SourceLine } from '../content/source-line';
import { Timeline } from '../controls/timeline';
import { ToolRow } from '../controls/tool-buttons';

const WIDE_TOOLS_WIDTH = 320;

/** Channel, title, description, timeline and tools. `isWide` puts the tools beside the title. */
export function ItemDetails({ isWide }: { isWide: boolean }): ReactNode {
  const { title, description, live } = usePlayerContent();
  const heading = (
    <AppText variant="headingLarge" role="heading" numberOfLines={live ? 1 : 3}>
      {title}
    </AppText>
  );

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <ItemLogo width={isWide ? 76 : 52} />
        <View style={styles.headerText}>
          <SourceLine isPacked={isWide} />
          {isWide && heading}
        </View>
        {isWide && <ToolRow style={styles.wideTools} />}
      </View>
      {!isWide && heading}
      {live && description !== '' && (
        <AppText color="textSecondary" numberOfLines={2}>
          {description}
        </AppText>
      )}
      <Timeline />
      {!isWide && <ToolRow style={styles.tools} />}
      {!live && description !== '' && (
        <AppText color="textSecondary" style={styles.fullDescription}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1, gap: 2 },
  tools: { marginTop: 6 },
  fullDescription: { marginTop: spacing.md },
  wideTools: { width: WIDE_TOOLS_WIDTH },
});
