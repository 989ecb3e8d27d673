import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/themed-styles';

// The tab bar, or a list's own padding, covers the bottom inset.
const DEFAULT_EDGES: readonly Edge[] = ['top', 'left', 'right'];
export const ALL_EDGES: readonly Edge[] = [...DEFAULT_EDGES, 'bottom'];

interface ScreenProps extends PropsWithChildren {
  edges?: readonly Edge[];
  style?: StyleProp<ViewStyle>;
}

export function Screen({ edges = DEFAULT_EDGES, style, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  const padding = {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };

  return <View style={[styles.screen, padding, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
}));
