import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { fixedColors } from '@/theme/colors';
import { breakpoints, MAX_OVERLAY_WIDTH, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  icon?: IconName;
}

type ShowToast = (message: string, icon?: IconName) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Shows one toast at a time above `children`; a new one replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast: ShowToast = (message, icon) => setToast({ message, icon });

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastOverlay toast={toast} />}
    </ToastContext>
  );
}

function ToastOverlay({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowWindow = useWindowDimensions().width < breakpoints.twoColumns;
  const content = (
    <View style={[styles.host, { top: insets.top + 2 }]}>
      <Animated.View entering={FadeIn} style={[styles.toast, isNarrowWindow && styles.fullWidth]}>
        {toast.icon && <Icon name={toast.icon} size={24} />}
        <AppText weight="600" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );

  if (Platform.OS !== 'ios') return content;
  // On iOS a modal route covers the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 58,
    maxWidth: MAX_OVERLAY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.neutralFill,
    boxShadow: [
      { offsetX: 0, offsetY: 4, blurRadius: 16, spreadDistance: -4, color: fixedColors.backdrop },
    ],
  },
  // Covers a phone's header entirely; a smaller toast would leave half of its title.
  fullWidth: { width: '100%' },
  message: { flexShrink: 1 },
}));
