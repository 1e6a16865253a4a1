import { Directory, Paths } from 'expo-file-system';

import type { ErrorReporter } from '../types';

export const SHARED_DIRECTORY_NAME = 'shared';
/** Where expo-document-picker copies each picked file. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

/**
 * Deletes the picked and shared files of earlier runs, which hold the user's CPF and trades. Call
 * it at launch, when no import or share is reading one.
 */
export function deleteTemporaryFiles(errorReporter: ErrorReporter): void {
  try {
    for (const name of [PICKED_DIRECTORY_NAME, SHARED_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  } catch {
    errorReporter.reportError({ area: 'sharing', code: 'cleanupFailed' });
  }
}
