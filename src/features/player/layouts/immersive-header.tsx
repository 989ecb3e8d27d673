import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';
import { breakpoints, radii, spacing } from '@/theme/metrics';

import { ItemLogo } from '../content/item-logo';
import { usePlayerContent } from '../content/player-content';
import { SourceLine } from '../content/source-line';
import { LastChannelButton, LeaveButton, MoreButton } from '../controls/header-buttons';
import { ToolDiscs } from '../controls/tool-buttons';

interface ImmersiveHeaderProps {
  onOpenChannels: (() => void) | null;
  style: StyleProp<ViewStyle>;
}

export function ImmersiveHeader({ onOpenChannels, style }: ImmersiveHeaderProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { title } = usePlayerContent();
  const isFullScreenForced = useNowPlaying((state) => state.isFullScreenForced);
  const isLargeText = useIsLargeText();
  const hasRoomForLogo = useWindowDimensions().width >= breakpoints.twoColumns && !isLargeText;

  return (
    <View style={[styles.header, style]}>
      <LeaveButton variant="plain" icon="chevron-back" />
      {hasRoomForLogo && <ItemLogo hasTile width={66} style={styles.logo} />}
      <View style={styles.text}>
        <AppText variant="headingMedium" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <SourceLine isPacked color="textPrimary" />
      </View>
      <LastChannelButton variant="translucent" />
      {onOpenChannels && (
        <IconButton
          icon="list"
          label={translate('player.controls.channels')}
          variant="translucent"
          onPress={onOpenChannels}
        />
      )}
      <ToolDiscs />
      {isFullScreenForced && (
        <IconButton
          icon="contract-outline"
          label={translate('player.tools.exitFullScreen')}
          variant="translucent"
          onPress={() => store.setFullScreenForced(false)}
        />
      )}
      <MoreButton variant="translucent" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    // A narrow split view stays in portrait in full screen.
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  logo: { height: 44, marginRight: spacing.xs, borderRadius: radii.cell },
  text: { flex: 1, minWidth: 140, pointerEvents: 'none' },
});
