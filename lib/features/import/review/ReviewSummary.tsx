import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { IconTile } from '@/lib/components/IconTile';
import { Text } from '@/lib/components/Text';
import { sumBy } from '@/lib/domain/money';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { ImportPreview } from '@/lib/import/preview/types';
import { spacing } from '@/lib/theme/metrics';

import { CountHeadline } from './CountHeadline';
import { countUnresolvedProposals } from './proposalStatus';
import type { ReviewStatus } from './reviewStatus';

const NO_BREAK_SPACE = '\u00a0';

function Headline({ status }: { status: ReviewStatus }): ReactElement {
  const { t } = useTranslation('import');
  if ('count' in status) {
    const { kind, count } = status;
    return <CountHeadline count={count} label={t(`review.headline.${kind}`, { count })} />;
  }
  const icon = status.kind === 'unreadable' ? 'alert-circle' : 'check-circle';
  return (
    <View style={styles.emptyHeadline}>
      <IconTile icon={icon} color="textSubtle" size="actionCircle" isRound />
      <Text role="heading" variant="sheetTitle">
        {t(`review.${status.kind}`)}
      </Text>
    </View>
  );
}

function countSkippedLines({ files }: ImportPreview): number {
  return sumBy(
    files,
    (file) => file.skippedRows.length + sumBy(file.notes, (note) => note.skippedLines.length),
  );
}

interface ReviewSummaryProps {
  preview: ImportPreview;
  status: ReviewStatus;
  portfolioName: string;
}

export function ReviewSummary({
  preview,
  status,
  portfolioName,
}: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation('import');
  const { counts, files } = preview;
  const proposals = files.flatMap((file) => file.proposals);
  const factCounts = [
    ['proposals', status.kind === 'proposals' ? 0 : counts.acceptedProposalCount],
    ['duplicates', counts.duplicateTradeCount],
    ['duplicateProposals', proposals.filter(({ isDuplicate }) => isDuplicate).length],
    ['unresolvedProposals', countUnresolvedProposals(preview)],
    ['skippedLines', countSkippedLines(preview)],
    ['failedFiles', counts.failedFileCount],
  ] as const;
  const facts = joinFacts(
    ...factCounts.map(
      ([key, count]) => count > 0 && t(`counts.${key}`, { count }).replaceAll(' ', NO_BREAK_SPACE),
    ),
  );
  const hasCoveredRows = files.some((file) =>
    file.sheetTrades.some((trade) => trade.status === 'coveredByNote'),
  );

  return (
    <View style={styles.summary}>
      {status.kind === 'trades' && (
        <Text variant="label" color="textSubtle">
          {t('review.destination', { portfolioName })}
        </Text>
      )}
      <Headline status={status} />
      {facts !== '' && <Text color="textSubtle">{facts}</Text>}
      {counts.supersededRowCount > 0 && (
        <Banner
          title={t('review.supersededRows.title', { count: counts.supersededRowCount })}
          message={t('review.supersededRows.message')}
          style={styles.banner}
        />
      )}
      {hasCoveredRows && (
        <Banner
          title={t('review.coveredRows.title')}
          message={t('review.coveredRows.message')}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  emptyHeadline: { gap: spacing.lg, marginBottom: spacing.xs },
  banner: { marginTop: spacing.md },
});
