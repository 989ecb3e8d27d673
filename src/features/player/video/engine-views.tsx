import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Engines } from '@/services/engines';
import { useServices } from '@/services/services-context';

import { useAspectMode } from './aspect-mode';
import { useActiveEngineName } from './use-active-engine';

const ENGINE_NAMES: (keyof Engines)[] = ['libVlc', 'standbyLibVlc', 'system'];

/** All views stay mounted, because unmounting one would close its stream. */
export function EngineViews(): ReactNode {
  const { engines } = useServices();
  const activeName = useActiveEngineName();
  const aspectMode = useAspectMode();

  return ENGINE_NAMES.map((name) => {
    const EngineView = engines[name].View;
    return (
      <View
        key={name}
        collapsable={false}
        style={[styles.layer, name !== activeName && styles.inactive]}
      >
        <EngineView aspectMode={aspectMode} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  inactive: { opacity: 0 },
});
