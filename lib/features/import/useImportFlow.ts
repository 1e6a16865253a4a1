import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import { loadTickerResolver } from '@/lib/domain/instruments/tickerResolver';
import { createImportId } from '@/lib/import/importId';
import { readFiles } from '@/lib/import/reading/readFiles';
import { useRecords } from '@/lib/records/useRecords';
import { useServices } from '@/lib/services/ServicesContext';
import type { PickableFileType, PickedFile } from '@/lib/services/types';

import { createReadCallbacks } from './read/readCallbacks';
import type { ImportResult, ImportStep } from './types';

interface ImportFlow {
  step: ImportStep;
  pickFiles(fileType: PickableFileType): void;
  /** Aborts any reading and returns to the first step. */
  restart(): void;
  showResult(result: ImportResult): void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('import');
  const { showToast } = useToast();
  const { clock, errorReporter, filePicker } = useServices();
  const records = useRecords();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const activePickRef = useRef<AbortController | null>(null);

  useEffect(() => () => activePickRef.current?.abort(), []);

  function restart(): void {
    activePickRef.current?.abort();
    activePickRef.current = null;
    setStep({ name: 'choose' });
  }

  async function readPick(
    fileType: PickableFileType,
    pickedFiles: PickedFile[],
    signal: AbortSignal,
  ): Promise<void> {
    const fileNames = pickedFiles.map(({ name }) => name);
    const callbacks = createReadCallbacks(fileNames, signal, setStep);
    const files = await readFiles(pickedFiles, { ...callbacks, errorReporter, signal });
    const tickerResolver = await loadTickerResolver(records.instrument);
    if (signal.aborted) return;
    const importId = createImportId(clock.now());
    setStep({ name: 'review', pick: { fileType, files, importId, tickerResolver } });
  }

  async function pickFiles(fileType: PickableFileType): Promise<void> {
    // The system picker rejects a second call while it is open.
    if (activePickRef.current) return;
    const controller = new AbortController();
    activePickRef.current = controller;
    try {
      const pickedFiles = await filePicker.pickFiles(fileType);
      if (pickedFiles.length > 0) await readPick(fileType, pickedFiles, controller.signal);
    } catch {
      if (controller.signal.aborted) return;
      errorReporter.reportError({ area: 'import', code: 'pickFailed' });
      showToast(t('choose.pickError'), 'loss');
      restart();
    } finally {
      if (activePickRef.current === controller) activePickRef.current = null;
    }
  }

  return {
    step,
    pickFiles: (fileType) => void pickFiles(fileType),
    restart,
    showResult: (result) => setStep({ name: 'done', result }),
  };
}
