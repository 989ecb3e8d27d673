import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps extends PropsWithChildren {
  /** Android's Back and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/**
 * Draws `children` above every other view. On iOS a Modal is a view controller, and UIKit drops a
 * presentation that starts while one is being dismissed; a window overlay has no such conflict.
 */
export function WindowOverlay({ onRequestClose, children }: WindowOverlayProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View
        onAccessibilityEscape={onRequestClose}
        // Responder events bubble along the React tree, to a Pressable behind the overlay.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
