import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ALL_EDGES, Screen } from './screen';

/** An iOS sheet starts below the status bar, so its insets are measured apart from the window's. */
export function ModalScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <Screen edges={ALL_EDGES}>{children}</Screen>
    </SafeAreaProvider>
  );
}
