import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** For tabs, pickers and switches. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** For zap, save and download. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
