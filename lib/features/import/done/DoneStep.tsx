import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Divider } from '@/lib/components/Divider';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { ListScreen } from '@/lib/components/ListScreen';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { StatCell, StatGrid } from '@/lib/components/StatGrid';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { PORTFOLIO_PATH, TAX_PATH } from '@/lib/features/shell/routes';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { summarizeImport, type ImportSummary } from '@/lib/import/importSummary';
import { useCalculation } from '@/lib/records/useCalculation';
import { useUpdateFilters } from '@/lib/store/useFilters';
import { getResultColor } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { getSavedContent } from '../review/reviewStatus';
import type { ImportResult } from '../types';
import { ChangedPositionRow } from './ChangedPositionRow';
import { FollowUpBanners } from './FollowUpBanners';
import { SuccessMark } from './SuccessMark';

function ResultGrid({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation('import');
  const { formatMoney } = useFormat();
  return (
    <View>
      <Divider />
      <StatGrid>
        <StatCell
          label={t('done.realizedResult')}
          value={formatMoney(summary.realizedResult, { isSigned: true })}
          valueColor={getResultColor(summary.realizedResult)}
          caption={t('done.realizedResultCaption')}
        />
        <StatCell
          label={t('done.openPositions')}
          value={formatQuantity(summary.openPositionCount)}
          caption={
            summary.investedAmount > 0
              ? t('done.invested', { amount: formatMoney(summary.investedAmount) })
              : undefined
          }
        />
      </StatGrid>
      <Divider />
    </View>
  );
}

interface DoneStepProps {
  result: ImportResult;
  onRestart: () => void;
}

export function DoneStep({ result, onRestart }: DoneStepProps): ReactElement {
  const { t } = useTranslation('import');
  const updateFilters = useUpdateFilters();
  const { preview, portfolioId, ledgerBefore } = result;
  const { ledger } = useCalculation();
  const summary = useMemo(() => summarizeImport(ledgerBefore, ledger), [ledgerBefore, ledger]);
  const { changedPositions } = summary;
  const { kind, count } = getSavedContent(preview);
  const title = t(`done.title.${kind}`, { count });

  function openPortfolio(): void {
    updateFilters({ selectedPortfolioId: portfolioId });
    router.dismissTo(PORTFOLIO_PATH);
  }

  const listHeader = (
    <View>
      <View style={styles.hero}>
        <SuccessMark />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <TextLink label={t('done.importMore')} trailingIcon="plus" onPress={onRestart} />
        </View>
      </View>
      <ResultGrid summary={summary} />
      <FollowUpBanners
        preview={preview}
        changedPositions={changedPositions}
        onRestart={onRestart}
      />
      {changedPositions.length > 0 && (
        <SectionHeading title={t('done.changedPositions')} variant="subheading" />
      )}
    </View>
  );

  return (
    <ListScreen
      header={<Header onClose={navigateBack} summary={{ title }} />}
      footer={
        <DockedBar isRow>
          <Button
            label={t('done.viewTax')}
            variant="secondary"
            onPress={() => router.dismissTo(TAX_PATH)}
          />
          <Button label={t('done.viewPortfolio')} onPress={openPortfolio} />
        </DockedBar>
      }
      data={changedPositions}
      keyExtractor={({ ticker }) => ticker}
      ListHeaderComponent={listHeader}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <ChangedPositionRow position={item} />}
    />
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingTop: spacing.sm },
  titles: { marginBottom: spacing.md },
});
