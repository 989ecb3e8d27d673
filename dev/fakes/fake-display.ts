import type { Display, OrientationLock } from '@/services/display';

export interface FakeDisplay extends Display {
  orientationLock: OrientationLock;
  areSystemBarsHidden: boolean;
  isKeptAwake(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
  const keepAwakeTokens = new Set<symbol>();
  const display: FakeDisplay = {
    orientationLock: 'default',
    areSystemBarsHidden: false,
    isKeptAwake: () => keepAwakeTokens.size > 0,
    async setOrientationLock(lock) {
      display.orientationLock = lock;
    },
    setSystemBarsHidden(isHidden) {
      display.areSystemBarsHidden = isHidden;
    },
    keepAwake() {
      const token = Symbol();
      keepAwakeTokens.add(token);
      return () => void keepAwakeTokens.delete(token);
    },
  };
  return display;
}
