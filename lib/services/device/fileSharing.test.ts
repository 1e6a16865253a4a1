import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileContents } from '@/test/fakeFileSystem';

import { systemFileSharing } from './fileSharing';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

const PRINTED_FILE_URI = 'file:///cache/Print/1.pdf';

beforeEach(() => {
  fileContents.set(PRINTED_FILE_URI, '%PDF-');
  printToFileAsync.mockResolvedValue({ uri: PRINTED_FILE_URI });
});

it('prints on A4 with margins and without the system font scale', async () => {
  await systemFileSharing.sharePdf('darf.pdf', '<p></p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p></p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

it('shares a PDF under its file name', async () => {
  await systemFileSharing.sharePdf('darf.pdf', '<p></p>');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/darf.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('keeps only the last shared file', async () => {
  await systemFileSharing.sharePdf('darf.pdf', '<p></p>');

  await systemFileSharing.shareJson('export.json', '{}');

  expect([...fileContents]).toEqual([['file:///cache/shared/export.json', '{}']]);
});
