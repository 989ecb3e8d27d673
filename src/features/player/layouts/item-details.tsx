import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { breakpoints, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';
import { SourceLine } from '../content/source-line';
import { Timeline } from '../controls/timeline';
import { ToolRow } from '../controls/tool-buttons';

const WIDE_TOOLS_WIDTH = 320;

/** Channel, title, description, timeline and tools. A large `width` puts the tools beside the title. */
export function ItemDetails({ width }: { width: number }): ReactNode {
  const { title, description, live } = usePlayerContent();
  const isLargeText = useIsLargeText();
  const isWide = width >= breakpoints.twoColumns && !isLargeText;
  // Live text leaves room for the channel list; Programme details has all of it.
  const heading = (
    <AppText variant="headingLarge" role="heading" numberOfLines={live ? 2 : undefined}>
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
      {live && !isLargeText && description !== '' && (
        <AppText color="textSecondary" numberOfLines={isWide ? 1 : 2}>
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
