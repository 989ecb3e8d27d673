import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate, type MessageKey } from '@/locales/translate';
import { MAX_OVERLAY_WIDTH, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const TAB_BAR_HEIGHT = 50;
// Five labels share one line of fixed height; iOS shows the large content viewer on a long press.
const MAX_LABEL_SCALE = 1.1;

interface TabDefinition {
  routeName: string;
  labelKey: MessageKey;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: readonly TabDefinition[] = [
  { routeName: 'index', labelKey: 'components.tabs.tv', icon: 'tv-outline', selectedIcon: 'tv' },
  {
    routeName: 'radio',
    labelKey: 'components.tabs.radio',
    icon: 'radio-outline',
    selectedIcon: 'radio',
  },
  {
    routeName: 'movies',
    labelKey: 'components.tabs.movies',
    icon: 'film-outline',
    selectedIcon: 'film',
  },
  {
    routeName: 'downloads',
    labelKey: 'components.tabs.downloads',
    icon: 'arrow-down-circle-outline',
    selectedIcon: 'arrow-down-circle',
  },
  {
    routeName: 'settings',
    labelKey: 'components.tabs.settings',
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
];

/** Includes the bottom inset. */
export function useTabBarHeight(): number {
  return TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const height = useTabBarHeight();
  const selectedRouteName = state.routes[state.index]?.name;

  const selectTab = (routeName: string): void => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    playSelectionHaptic();
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(route.name, route.params);
  };

  return (
    <View style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'textPrimary' : 'textTertiary';
          const label = translate(labelKey);
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <AppText
                color={color}
                weight="500"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.separatorLine,
    backgroundColor: colors.screenBackground,
  },
  tabs: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 2,
  },
  // The tabs are equally wide, unless a label such as "Einstellungen" exceeds `minWidth`.
  label: { minWidth: 58, fontSize: 11, lineHeight: 14 },
}));
