import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { useIsLargeText } from './use-is-large-text';

export const MEDIA_CARD_HEIGHT = 84;
export const MEDIA_CARD_TILE_WIDTH = 96;
const LARGE_TEXT_TILE_WIDTH = 68;

interface MediaCardProps
  extends
    PropsWithChildren,
    Pick<
      PressableProps,
      'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
    > {
  label: string;
  /** The logo tile; it is stretched to the card's height. */
  leading: ReactNode;
  /** A sibling of the main target, because screen readers cannot reach a nested button. */
  trailing?: ReactNode;
  /** Drawn along the bottom edge. */
  footer?: ReactNode;
  isHighlighted?: boolean;
}

export function MediaCard({
  label,
  leading,
  trailing,
  footer,
  isHighlighted = false,
  children,
  ...pressableProps
}: MediaCardProps): ReactElement {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const tileWidth = useIsLargeText() ? LARGE_TEXT_TILE_WIDTH : MEDIA_CARD_TILE_WIDTH;

  return (
    <View style={[styles.card, (isHighlighted || isPressed) && styles.highlighted]}>
      <Pressable
        {...pressableProps}
        role="button"
        aria-label={label}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.target}
      >
        <View style={{ width: tileWidth }}>{leading}</View>
        <View style={[styles.content, Boolean(trailing) && styles.contentBeforeButton]}>
          {children}
        </View>
      </Pressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {footer && <View style={[styles.footer, { left: tileWidth }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: MEDIA_CARD_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  highlighted: { backgroundColor: colors.surfaceHigh },
  target: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: 6 },
  contentBeforeButton: { paddingRight: spacing.xs },
  trailing: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
  footer: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
}));
