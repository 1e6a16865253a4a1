import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/lib/components/CheckMark';
import { DividedList } from '@/lib/components/Divider';
import { IconButton } from '@/lib/components/IconButton';
import { ListRow } from '@/lib/components/ListRow';
import { summarizePortfolios } from '@/lib/domain/portfolios/portfolioSummaries';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useCalculation } from '@/lib/records/useCalculation';
import { useSelectedPortfolio } from '@/lib/records/useSelectedPortfolio';
import { useUpdateFilters } from '@/lib/store/useFilters';
import { spacing } from '@/lib/theme/metrics';

import type { PortfolioEdit } from './PortfolioEditSheet';

interface PortfolioListProps {
  onEdit: (edit: PortfolioEdit) => void;
  onSelected?: () => void;
}

export function PortfolioList({ onEdit, onSelected }: PortfolioListProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const calculation = useCalculation();
  const summaries = useMemo(() => summarizePortfolios(calculation), [calculation]);
  const selectedId = useSelectedPortfolio().id;
  const getPortfolioName = usePortfolioName();
  const updateFilters = useUpdateFilters();

  function selectPortfolio(selectedPortfolioId: string): void {
    updateFilters({ selectedPortfolioId });
    onSelected?.();
  }

  return (
    <DividedList>
      {summaries.map(({ portfolio, tradeCount }) => {
        const name = getPortfolioName(portfolio);
        const isSelected = portfolio.id === selectedId;
        const trades = t('common:tradeCount', { count: tradeCount });
        return (
          <View key={portfolio.id} style={styles.row}>
            <View style={styles.choice}>
              <ListRow
                isFlush
                role="radio"
                isChecked={isSelected}
                leading={<CheckMark isRound isChecked={isSelected} />}
                title={name}
                subtitle={portfolio.isDefault ? t('selector.defaultSubtitle', { trades }) : trades}
                trailing={null}
                onPress={() => selectPortfolio(portfolio.id)}
              />
            </View>
            {!portfolio.isDefault && (
              <IconButton
                icon="trash-2"
                color="textSubtle"
                label={t('deletion.open', { name })}
                onPress={() => onEdit({ editType: 'delete', portfolio })}
              />
            )}
            <IconButton
              icon="edit-2"
              color="textSubtle"
              label={t('name.open', { name })}
              onPress={() => onEdit({ editType: 'rename', portfolio })}
            />
          </View>
        );
      })}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  choice: { flex: 1 },
});
