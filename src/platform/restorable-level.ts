import type { LevelControl } from '@/services/level-control';

interface NativeLevel {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
  restoreLevel(originalLevel: number): Promise<void>;
}

/** Reads the original level before the first change. Calls reach `nativeLevel` in their order. */
export function createRestorableLevel(nativeLevel: NativeLevel): LevelControl {
  let originalLevel: Promise<number> | null = null;
  return {
    getLevel: nativeLevel.getLevel,
    async setLevel(level) {
      originalLevel ??= nativeLevel.getLevel();
      await originalLevel;
      await nativeLevel.setLevel(level);
    },
    async restoreLevel() {
      const levelToRestore = originalLevel;
      originalLevel = null;
      if (levelToRestore) await nativeLevel.restoreLevel(await levelToRestore);
    },
  };
}
