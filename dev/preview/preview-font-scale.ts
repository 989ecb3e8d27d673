import { Dimensions } from 'react-native';

declare global {
  /** Set by the screenshot harness before the page loads. */
  var previewFontScale: number | undefined;
}

function overrideFontScale(): void {
  Dimensions.get('window').fontScale = globalThis.previewFontScale ?? 1;
}

/** react-native-web reports `fontScale` 1, sets it again on each resize, and has no setter. */
export function reportPreviewFontScale(): void {
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
}
