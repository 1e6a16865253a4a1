import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import type { Ledger } from '@/lib/domain/ledger/types';
import { LedgerWarningBanner } from '@/lib/features/position/LedgerWarningBanner';
import { STARTING_POINT_PATH, TAX_PATH } from '@/lib/features/shell/routes';
import type { ChangedPosition } from '@/lib/import/importSummary';
import type { ImportPreview } from '@/lib/import/preview/types';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { countUnresolvedProposals } from '../review/proposalStatus';

const MAX_LISTED_NAME_COUNT = 4;
/** Each position's own screen lists all of its warnings. */
const MAX_WARNING_COUNT = 3;

function joinNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return names.length > MAX_LISTED_NAME_COUNT ? `${listedNames}…` : listedNames;
}

function selectWarnings(ledger: Ledger, positions: readonly ChangedPosition[]) {
  const changedTickers = new Set(positions.map(({ ticker }) => ticker));
  const warnings = ledger.warnings.filter(({ ticker }) => changedTickers.has(ticker));
  const shortSales = warnings.filter(({ code }) => code === 'shortPosition');
  return {
    shortSoldTickers: [...new Set(shortSales.map(({ ticker }) => ticker))],
    otherWarnings: warnings
      .filter(({ code }) => code !== 'shortPosition')
      .slice(0, MAX_WARNING_COUNT),
  };
}

interface FollowUpBannersProps {
  preview: ImportPreview;
  changedPositions: readonly ChangedPosition[];
  onRestart: () => void;
}

/** One banner for each condition that leaves the imported figures incomplete. */
export function FollowUpBanners({
  preview,
  changedPositions,
  onRestart,
}: FollowUpBannersProps): ReactElement {
  const { t } = useTranslation('import');
  const { ledger, taxSummary } = useCalculation();
  const incompleteFileNames = preview.files
    .filter((file) => file.failures.length > 0 || file.unansweredQuestions.length > 0)
    .map(({ name }) => name);
  const unresolvedProposalCount = countUnresolvedProposals(preview);
  const { shortSoldTickers, otherWarnings } = selectWarnings(ledger, changedPositions);
  const overdueMonthCount = taxSummary.owedMonths.filter(({ isOverdue }) => isOverdue).length;

  return (
    <>
      {incompleteFileNames.length > 0 && (
        <Banner
          tone="loss"
          title={t('done.incompleteFiles.title', { count: incompleteFileNames.length })}
          message={joinNames(incompleteFileNames)}
          action={{ label: t('review.pickAgain'), onPress: onRestart }}
          style={styles.banner}
        />
      )}
      {unresolvedProposalCount > 0 && (
        <Banner
          tone="due"
          icon="alert-triangle"
          title={t('done.unresolvedProposals.title', { count: unresolvedProposalCount })}
          message={t('done.unresolvedProposals.message')}
          style={styles.banner}
        />
      )}
      {shortSoldTickers.length > 0 && (
        <Banner
          tone="due"
          icon="alert-triangle"
          title={t('done.shortSales.title', { tickers: joinNames(shortSoldTickers) })}
          message={t('done.shortSales.message')}
          action={{
            label: t('done.shortSales.action'),
            onPress: () => router.navigate(STARTING_POINT_PATH),
          }}
          style={styles.banner}
        />
      )}
      {otherWarnings.map((warning) => (
        <View key={`${warning.code}/${warning.recordId}`} style={styles.banner}>
          <LedgerWarningBanner warning={warning} />
        </View>
      ))}
      {overdueMonthCount > 0 && (
        <Banner
          tone="due"
          title={t('done.overdueMonths.title', { count: overdueMonthCount })}
          message={t('done.overdueMonths.message')}
          action={{
            label: t('done.overdueMonths.action'),
            onPress: () => router.dismissTo(TAX_PATH),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
