import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { SheetOption } from '@/components/option-row';
import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

interface SwipeActionsProps {
  options: SheetOption[];
  /** Hides the revealed options when it turns false. */
  canStayOpen: boolean;
  children: ReactNode;
}

/** Reveals `options` behind a card. Screen readers reach the same options in the card's menu. */
export function SwipeActions({ options, canStayOpen, children }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!canStayOpen) swipeableRef.current?.close();
  }, [canStayOpen]);

  const renderActions = (): ReactNode => (
    <View aria-hidden style={styles.actions}>
      {options.map(({ key, label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'actionText' : 'textPrimary';
        return (
          <Touchable
            key={key}
            aria-label={label}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, isDestructive && styles.destructiveAction]}
          >
            {icon && <Icon name={icon} color={color} />}
            <AppText variant="captionText" weight="600" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <Swipeable ref={swipeableRef} overshootRight={false} renderRightActions={renderActions}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.neutralFill,
  },
  destructiveAction: { backgroundColor: colors.errorText },
}));
