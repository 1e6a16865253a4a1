import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { PAGE_MARGIN_IN_POINTS } from '@/lib/theme/printStyles';

import type { FileSharing } from '../types';
import { SHARED_DIRECTORY_NAME } from './temporaryFiles';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

const PRINT_OPTIONS: FilePrintOptions = {
  ...A4_SIZE_IN_POINTS,
  // iOS takes the margins from this option, and Android from the style sheet's `@page` rule.
  margins: {
    top: PAGE_MARGIN_IN_POINTS,
    right: PAGE_MARGIN_IN_POINTS,
    bottom: PAGE_MARGIN_IN_POINTS,
    left: PAGE_MARGIN_IN_POINTS,
  },
  // Without it, Android's WebView applies the system font scale to the document.
  textZoom: 100,
};

/**
 * Returns a path in an emptied cache directory. A shared file cannot be deleted when the share sheet
 * closes, because the receiving app may still be reading it.
 */
function prepareOutputFile(fileName: string): File {
  const outputDirectory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  return new File(outputDirectory, fileName);
}

async function renameTemporaryFile(uri: string, fileName: string): Promise<File> {
  const outputFile = prepareOutputFile(fileName);
  await new File(uri).move(outputFile);
  return outputFile;
}

export const systemFileSharing: FileSharing = {
  async shareJson(fileName, json) {
    const file = prepareOutputFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    const file = await renameTemporaryFile(uri, fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareImage(fileName, view) {
    const file = prepareOutputFile(fileName);
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
