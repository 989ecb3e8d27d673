import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '@/services/file-picker';

export const deviceFilePicker: FilePicker = {
  pickMediaFile: Platform.OS === 'ios' ? pickIosFile : pickAndroidFile,
};

async function pickAndroidFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['video/*', 'audio/*'],
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, size = null, mimeType = null } = asset;
  return { uri, name, sizeBytes: size, mimeType };
}

// expo-document-picker always copies the file on iOS.
async function pickIosFile(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ mode: 'open', type: [types.video, types.audio] });
    if (file.error) throw new Error(`Cannot open the picked file: ${file.error}`);
    const name = file.name ?? decodeURIComponent(file.uri.slice(file.uri.lastIndexOf('/') + 1));
    return { uri: file.uri, name, sizeBytes: file.size, mimeType: file.type };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
