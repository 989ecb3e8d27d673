import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme/colors';

const CORNER_RADIUS_RATIO = 0.225;

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <Image source={require('../../assets/icon.png')} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: fixedColors.translucentFill,
    backgroundColor: fixedColors.black,
  },
});
