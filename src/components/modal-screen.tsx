import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from './screen';

/** An iOS sheet starts below the status bar, so its insets are measured apart from the window's. */
export function ModalScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <Screen edges={['top', 'right', 'bottom', 'left']}>{children}</Screen>
    </SafeAreaProvider>
  );
}
