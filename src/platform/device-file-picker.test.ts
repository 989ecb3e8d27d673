import { pick } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';

import { describeOnPlatform } from '../../tests/support/platform';
import { deviceFilePicker } from './device-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { video: 'public.movie', audio: 'public.audio' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

describeOnPlatform('android', () => {
  it('returns the document URI without copying the file', async () => {
    const asset = { uri: 'content://media/7', name: 'Film.mp4', size: 5e9, mimeType: 'video/mp4' };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    await expect(deviceFilePicker.pickMediaFile()).resolves.toEqual({
      uri: 'content://media/7',
      name: 'Film.mp4',
      sizeBytes: 5e9,
      mimeType: 'video/mp4',
    });
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['video/*', 'audio/*'],
      copyToCacheDirectory: false,
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(deviceFilePicker.pickMediaFile()).resolves.toBeNull();
  });
});

describeOnPlatform('ios', () => {
  const file = { uri: 'file:///Gr%C3%BCn.ts', name: 'Grün.ts', size: 5e9, type: null, error: null };

  it('opens the file in place', async () => {
    jest.mocked(pick).mockResolvedValue([file]);

    await expect(deviceFilePicker.pickMediaFile()).resolves.toEqual({
      uri: 'file:///Gr%C3%BCn.ts',
      name: 'Grün.ts',
      sizeBytes: 5e9,
      mimeType: null,
    });
    expect(pick).toHaveBeenCalledWith({ mode: 'open', type: ['public.movie', 'public.audio'] });
  });

  it('takes a missing name from the URI', async () => {
    jest.mocked(pick).mockResolvedValue([{ ...file, name: null }]);

    await expect(deviceFilePicker.pickMediaFile()).resolves.toMatchObject({ name: 'Grün.ts' });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(deviceFilePicker.pickMediaFile()).resolves.toBeNull();
  });

  it('rejects when access to the file is refused', async () => {
    jest.mocked(pick).mockResolvedValue([{ ...file, error: 'sourceAccessError' }]);

    await expect(deviceFilePicker.pickMediaFile()).rejects.toThrow('sourceAccessError');
  });
});
