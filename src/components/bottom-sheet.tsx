import { useEffect, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { MAX_OVERLAY_WIDTH, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { AppText } from './app-text';
import { useSheetMotion } from './use-sheet-motion';
import { WindowOverlay } from './window-overlay';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
}

interface BottomSheetProps extends PropsWithChildren<SheetProps> {
  scrollRef?: Ref<ScrollView>;
}

export function BottomSheet({ isVisible, ...sheetProps }: BottomSheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  scrollRef,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backdropStyle, sheetStyle, dragGesture, onSheetLayout, dismiss } =
    useSheetMotion(onClose);

  // The keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <WindowOverlay onRequestClose={dismiss}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <View
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingRight: insets.right, paddingLeft: insets.left },
        ]}
      >
        <Pressable
          role="button"
          aria-label={translate('components.closeSheet')}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View onLayout={onSheetLayout} style={[styles.sheet, sheetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title ? (
                <AppText role="heading" variant="headingSmall" align="center" numberOfLines={3}>
                  {title}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, spacing.md) }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: fixedColors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '91%',
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceMedium,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
}));
