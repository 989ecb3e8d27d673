/** The React node of an element. It holds the props that react-native-web drops from the DOM. */
export interface Fiber {
  return: Fiber | null;
  /** A tag name for a DOM element, otherwise the component. */
  type: unknown;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    hitSlop?: number | { top?: number; right?: number; bottom?: number; left?: number };
  } | null;
}
