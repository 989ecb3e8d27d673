import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppIcon } from '@/components/app-icon';
import { AppText } from '@/components/app-text';
import { FadingScrollView } from '@/components/fading-scroll-view';
import { Icon } from '@/components/icon';
import { LinkButton } from '@/components/link-button';
import { useIsLargeText } from '@/components/use-is-large-text';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { DiscoveryList } from '@/features/receivers/discovery/discovery-list';
import type { DiscoveredReceiver } from '@/features/receivers/discovery/use-discovered-receivers';
import { EDITOR_PATH, openReceiverEditor } from '@/features/receivers/open-receiver-editor';
import { translate } from '@/locales/translate';
import { MAX_OVERLAY_WIDTH, spacing } from '@/theme/metrics';

import { TileWall } from './tile-wall';

const APP_ICON_SIZE = 84;

function addDiscoveredReceiver({ name, address }: DiscoveredReceiver): void {
  const { host, webPort, streamPort } = address;
  router.navigate({ pathname: EDITOR_PATH, params: { name, host, webPort, streamPort } });
}

export function FirstRunContent(): ReactNode {
  const { pickLocalFile } = usePlayerActions();
  // The tagline would push the discovered receivers out of view.
  const showsTagline = !useIsLargeText();

  return (
    <>
      <FadingScrollView>
        <View style={styles.artwork}>
          <TileWall />
        </View>
        <View style={[styles.column, styles.introduction]}>
          <View style={styles.appIcon}>
            <AppIcon size={APP_ICON_SIZE} />
          </View>
          <AppText variant="overline" color="textSecondary" align="center">
            {translate('common.appName')}
          </AppText>
          <AppText role="heading" variant="displayHeading" align="center">
            {translate('receivers.addYourReceiver')}
          </AppText>
          {showsTagline && (
            <AppText color="textSecondary" align="center" style={styles.tagline}>
              {translate('receivers.tagline')}
            </AppText>
          )}
          <DiscoveryList onSelect={addDiscoveredReceiver} />
        </View>
      </FadingScrollView>
      <View style={[styles.column, styles.footer]}>
        <View style={styles.hint}>
          <Icon name="information-circle-outline" size={17} color="textSecondary" />
          <AppText variant="detailText" color="textSecondary" style={styles.hintText}>
            {translate('receivers.webInterfaceHint')}
          </AppText>
        </View>
        <ActionButton
          icon="add"
          label={translate('receivers.add')}
          onPress={() => openReceiverEditor()}
        />
        <LinkButton label={translate('receivers.playLocalFile')} onPress={pickLocalFile} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: APP_ICON_SIZE },
  column: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  introduction: { gap: spacing.md, marginTop: -APP_ICON_SIZE * 0.75 },
  appIcon: { alignSelf: 'center' },
  tagline: { maxWidth: 270, alignSelf: 'center', marginBottom: spacing.sm },
  footer: { gap: spacing.xs, paddingBottom: spacing.sm },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: spacing.md,
  },
  hintText: { flexShrink: 1 },
});
