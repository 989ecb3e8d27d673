import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LevelMeter } from './level-meter';
import { useLevelGesture } from './use-level-gesture';
import { useZapGesture } from './use-zap-gesture';

interface SwipeAreaProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Horizontal swipes zap; vertical swipes change volume and brightness. */
export function SwipeArea({ style, children }: SwipeAreaProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const zapGesture = useZapGesture();
  const { gesture: levelGesture, level, reading } = useLevelGesture(measuredWidth ?? windowWidth);

  return (
    <GestureDetector gesture={Gesture.Race(zapGesture, levelGesture)}>
      <View
        style={style}
        collapsable={false}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      >
        {children}
        {reading && <LevelMeter reading={reading} level={level} />}
      </View>
    </GestureDetector>
  );
}
