import type { LevelControl } from '@/services/level-control';

export interface FakeLevelControl extends LevelControl {
  level: number;
}

/** With `stepCount`, levels are rounded to whole steps, as Android does with the volume. */
export function createFakeLevelControl(initialLevel: number, stepCount?: number): FakeLevelControl {
  let originalLevel: number | null = null;
  const control: FakeLevelControl = {
    level: initialLevel,
    getLevel: async () => control.level,
    async setLevel(level) {
      originalLevel ??= control.level;
      control.level = stepCount ? Math.round(level * stepCount) / stepCount : level;
    },
    async restoreLevel() {
      control.level = originalLevel ?? control.level;
      originalLevel = null;
    },
  };
  return control;
}
