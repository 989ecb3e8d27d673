import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the native event of Android's Back button or gesture. */
export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
