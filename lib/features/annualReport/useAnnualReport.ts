import { useEffect, useState } from 'react';

import { loadAnnualReport } from '@/lib/domain/annualReport/annualReport';
import type { AnnualReport } from '@/lib/domain/annualReport/types';
import { useCalculation } from '@/lib/records/useCalculation';
import { useServices } from '@/lib/services/ServicesContext';

interface AnnualReportState {
  /** Null while loading. The year's previous figures stay while it is recalculated. */
  report: AnnualReport | null;
  hasFailed: boolean;
  retry(): void;
}

export function useAnnualReport(year: number): AnnualReportState {
  const { errorReporter } = useServices();
  const calculation = useCalculation();
  const [report, setReport] = useState<AnnualReport | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    loadAnnualReport(calculation, year).then(
      (loadedReport) => isCurrent && setReport(loadedReport),
      () => {
        errorReporter.reportError({ area: 'render', code: 'annualReportFailed' });
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [calculation, year, hasFailed, errorReporter]);

  return {
    report: report?.year === year && !hasFailed ? report : null,
    hasFailed,
    retry: () => setHasFailed(false),
  };
}
