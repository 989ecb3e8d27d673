import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/content-column';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { useMiniPlayerInset } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { ActiveReceiverCard } from './active-receiver-card';
import { AboutGroup } from './groups/about-group';
import { DisplayGroup } from './groups/display-group';
import { DownloadsGroup } from './groups/downloads-group';
import { PlaybackGroup } from './groups/playback-group';
import { PremiumGroup } from './groups/premium-group';
import { PrivacyGroup } from './groups/privacy-group';
import { QualityGroup } from './groups/quality-group';

export function SettingsScreen(): ReactElement {
  const miniPlayerInset = useMiniPlayerInset();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ContentColumn>
        <TabHeader title={translate('components.tabs.settings')} />
      </ContentColumn>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ paddingBottom: spacing.xxl + miniPlayerInset }}
      >
        <ContentColumn style={styles.groups}>
          <ActiveReceiverCard />
          <PlaybackGroup />
          <QualityGroup />
          <PremiumGroup />
          <DownloadsGroup />
          <DisplayGroup />
          <PrivacyGroup />
          <AboutGroup />
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.xl, paddingHorizontal: spacing.md },
});
