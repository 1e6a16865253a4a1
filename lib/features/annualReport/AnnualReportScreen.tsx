import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { EmptyState, LoadErrorState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';
import { Skeleton } from '@/lib/components/Skeleton';
import { useFormat } from '@/lib/components/useFormat';
import { getYear } from '@/lib/domain/dates';
import { MIN_DATE } from '@/lib/domain/recordLimits';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate, RecordsSkeleton } from '@/lib/features/shell/RecordsGate';
import { IMPORT_PATH } from '@/lib/features/shell/routes';
import { useRecords } from '@/lib/records/useRecords';
import { useToday } from '@/lib/records/useToday';

import { ReportList } from './ReportList';
import { listReportSections } from './reportSections';
import { useAnnualReport } from './useAnnualReport';
import { YearTitle } from './YearTitle';

function YearReport({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('annualReport');
  const format = useFormat();
  const { instrument: instruments } = useRecords();
  const { report, hasFailed, retry } = useAnnualReport(year);
  const sections = useMemo(
    () => (report ? listReportSections(report, instruments, { t, format }) : []),
    [report, instruments, t, format],
  );

  if (report && sections.some(({ entries }) => entries.length > 0)) {
    return <ReportList report={report} sections={sections} />;
  }
  return (
    <Screen header={<Header onBack={navigateBack} />}>
      <YearTitle year={year} />
      {hasFailed && <LoadErrorState onRetry={retry} />}
      {!hasFailed && !report && (
        <Skeleton>
          <RecordsSkeleton />
        </Skeleton>
      )}
      {report && (
        <EmptyState
          icon="file-text"
          title={t('empty.title', { year })}
          message={t('empty.message')}
        >
          <Button label={t('empty.import')} onPress={() => router.push(IMPORT_PATH)} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function AnnualReportScreen(): ReactElement {
  const { t } = useTranslation('annualReport');
  const year = Number(useLocalSearchParams<{ year: string }>().year);
  const currentYear = getYear(useToday());
  const isValidYear = Number.isInteger(year) && year >= getYear(MIN_DATE) && year <= currentYear;

  if (!isValidYear) return <RecordGoneScreen />;
  return (
    <RecordsGate title={t('title')}>
      <YearReport year={year} />
    </RecordsGate>
  );
}
