import type { ReadOptions, ReadProgress } from '@/lib/import/reading/types';

import type { ImportStep, PasswordPrompt } from '../types';

/** Rendering every page's progress would compete with pdf.js for the JavaScript thread. */
const PAGE_PROGRESS_INTERVAL_MS = 100;

/** Turns the reader's progress and password requests into `read` steps, until `signal` aborts. */
export function createReadCallbacks(
  fileNames: string[],
  signal: AbortSignal,
  setStep: (step: ImportStep) => void,
): Pick<ReadOptions, 'onProgress' | 'requestPassword'> {
  let progress: ReadProgress = { fileIndex: 0, pages: null };
  let publishedAt = 0;

  function publishStep(passwordPrompt: PasswordPrompt | null): void {
    publishedAt = performance.now();
    if (!signal.aborted) setStep({ name: 'read', fileNames, progress, passwordPrompt });
  }

  return {
    onProgress(nextProgress) {
      const isLaterPage = progress.pages !== null && nextProgress.pages !== null;
      if (isLaterPage && performance.now() - publishedAt < PAGE_PROGRESS_INTERVAL_MS) return;
      progress = nextProgress;
      publishStep(null);
    },
    requestPassword: (request) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(null);
        signal.addEventListener('abort', () => resolve(null));

        // The prompt stays open until the next progress event, so a wrong password keeps the sheet.
        function submitPassword(password: string | null): void {
          publishStep(password === null ? null : { ...request, isVerifying: true, submitPassword });
          resolve(password);
        }
        publishStep({ ...request, isVerifying: false, submitPassword });
      }),
  };
}
