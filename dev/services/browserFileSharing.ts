import { captureRef } from 'react-native-view-shot';

import type { FileSharing } from '@/lib/services/types';

function downloadUrl(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
}

/** Downloads what a phone would share. A page cannot write a PDF, so it gets the printable HTML. */
export const browserFileSharing: FileSharing = {
  shareJson: async (fileName, json) => downloadText(fileName, json, 'application/json'),
  sharePdf: async (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
  shareImage: async (fileName, view) =>
    downloadUrl(fileName, await captureRef(view, { format: 'png', result: 'data-uri' })),
};
