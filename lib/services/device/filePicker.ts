import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, PickableFileType, PickedFile } from '../types';

// Android providers report files saved from mail or chat apps as generic binary data.
const GENERIC_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES: Record<PickableFileType, string[]> = {
  note: ['application/pdf'],
  spreadsheet: [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.ms-excel',
    'application/vnd.oasis.opendocument.spreadsheet',
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
  ],
  export: ['application/json', 'text/plain'],
};

/** `file` is the picker's copy in the cache directory. It holds the user's CPF and trades. */
async function readAndDeleteFile(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    readBytes: () => readAndDeleteFile(file),
  };
}

export const documentFilePicker: FilePicker = {
  async pickFiles(fileType) {
    const result = await getDocumentAsync({
      type: [...MIME_TYPES[fileType], GENERIC_MIME_TYPE],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return result.canceled ? [] : result.assets.map(createPickedFile);
  },
};
