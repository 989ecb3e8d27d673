import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from './screen';

interface ModalScreenProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** An iOS sheet starts below the status bar, so its insets are measured apart from the window's. */
export function ModalScreen({ style, children }: ModalScreenProps): ReactElement {
  return (
    <SafeAreaProvider>
      <Screen edges={['top', 'right', 'bottom', 'left']} style={style}>
        {children}
      </Screen>
    </SafeAreaProvider>
  );
}
