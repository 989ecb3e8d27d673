import type { FilePicker, PickedFile } from '@/services/file-picker';

export const previewFilePicker: FilePicker = {
  pickMediaFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'video/*,audio/*,.ts';
      input.onchange = () => resolve(describeFile(input.files?.[0]));
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

function describeFile(file: File | undefined): PickedFile | null {
  if (!file) return null;
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, sizeBytes: file.size, mimeType: file.type || null };
}
