import { Directory, fileContents } from '@/test/fakeFileSystem';

import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakeFileSystem'));

beforeEach(() => {
  fileContents.set('file:///cache/DocumentPicker/1.pdf', '');
  fileContents.set('file:///cache/shared/darf-2026-12.pdf', '');
  fileContents.set('file:///cache/bugsnag/report.json', '');
});

it('deletes only the picked and the shared files', () => {
  deleteTemporaryFiles({ reportError: jest.fn() });

  expect([...fileContents.keys()]).toEqual(['file:///cache/bugsnag/report.json']);
});

it('reports a failed deletion instead of throwing', () => {
  const reportError = jest.fn();
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Permission denied');
  });

  deleteTemporaryFiles({ reportError });

  expect(reportError).toHaveBeenCalledWith({ area: 'sharing', code: 'cleanupFailed' });
});
