import { useRef, type PropsWithChildren, type ReactElement, type RefObject } from 'react';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

interface TimeScrollViewProps extends PropsWithChildren {
  ref: RefObject<Animated.ScrollView | null>;
  contentWidth: number;
  scrollX: SharedValue<number>;
}

/** Starts at `scrollX` and then keeps it current on the UI thread. */
export function TimeScrollView({
  ref,
  contentWidth,
  scrollX,
  children,
}: TimeScrollViewProps): ReactElement {
  const isRestoredRef = useRef(false);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  function restoreOffset(): void {
    if (isRestoredRef.current) return;
    isRestoredRef.current = true;
    ref.current?.scrollTo({ x: scrollX.get(), animated: false });
  }

  return (
    <Animated.ScrollView
      ref={ref}
      testID="guide-time-scroll"
      horizontal
      // Android draws its stretch effect in a layer of the view's size, here that of all rows.
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      onContentSizeChange={restoreOffset}
      contentContainerStyle={{ width: contentWidth }}
    >
      {children}
    </Animated.ScrollView>
  );
}
