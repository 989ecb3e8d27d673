import type { AccessibilityProps } from 'react-native';

import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';

import { useDeviceErrorHandler } from '../device/use-device-error-handler';
import { clampRatio } from './gesture-math';

const LEVEL_ACTIONS = [
  { name: 'increaseVolume', kind: 'volume', step: 0.1 },
  { name: 'decreaseVolume', kind: 'volume', step: -0.1 },
  { name: 'increaseBrightness', kind: 'brightness', step: 0.1 },
  { name: 'decreaseBrightness', kind: 'brightness', step: -0.1 },
] as const;

/** The screen reader's counterpart of the vertical swipes. */
export function useLevelActions(): AccessibilityProps {
  const services = useServices();
  const handleError = useDeviceErrorHandler();

  return {
    accessibilityActions: LEVEL_ACTIONS.map(({ name }) => ({
      name,
      label: translate(`player.levels.${name}`),
    })),
    onAccessibilityAction({ nativeEvent }) {
      const action = LEVEL_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (!action) return;
      const control = services[action.kind];
      control
        .getLevel()
        .then((level) => control.setLevel(clampRatio(level + action.step)))
        .catch(handleError);
    },
  };
}
