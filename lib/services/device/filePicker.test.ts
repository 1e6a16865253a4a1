import { getDocumentAsync } from 'expo-document-picker';

import { fileContents } from '@/test/fakeFileSystem';

import { documentFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakeFileSystem'));

it('deletes the cached copy of a picked file once it is read', async () => {
  const uri = 'file:///cache/DocumentPicker/1.pdf';
  fileContents.set(uri, '%PDF-');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'nota.pdf', size: 5 }] });
  const [pickedFile] = await documentFilePicker.pickFiles('note');

  const bytes = await pickedFile.readBytes();

  expect(new TextDecoder().decode(bytes)).toBe('%PDF-');
  expect(fileContents.size).toBe(0);
});

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentFilePicker.pickFiles('note')).toEqual([]);
});
