import type { FilePicker, PickedFile } from '@/lib/services/types';

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.onchange = () => resolve(Array.from(input.files ?? [], createPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};
