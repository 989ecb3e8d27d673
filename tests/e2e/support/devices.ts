export interface Device {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; right: number; bottom: number; left: number };
}

export const DEVICES = {
  phone: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  smallPhone: {
    viewport: { width: 360, height: 640 },
    safeAreaInsets: { top: 24, right: 0, bottom: 16, left: 0 },
  },
  landscapePhone: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  portraitTablet: {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
