import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListScreen } from '@/lib/components/ListScreen';
import { Screen } from '@/lib/components/Screen';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { Calculation } from '@/lib/domain/calculation';
import type { TaxMonth, TaxYear } from '@/lib/domain/tax/types';
import { ReminderOffer } from '@/lib/features/reminders/ReminderOffer';
import { NoTradesState } from '@/lib/features/shell/NoTradesState';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { AmountToPay } from './months/AmountToPay';
import { AnnualReportEntry } from './months/AnnualReportEntry';
import { ExemptionSection } from './months/ExemptionSection';
import { LossesSection } from './months/LossesSection';
import { MonthRow } from './months/MonthRow';
import { EarlierMonthsNotice, WarningsNotice } from './months/TaxNotices';

type ListItem = TaxYear | TaxMonth;

function YearHeading({ year, taxDue }: Pick<TaxYear, 'year' | 'taxDue'>): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const total = (
    <Text variant="labelStrong" color="textSubtle" isTabular>
      {t('year.tax', { amount: formatMoney(taxDue) })}
    </Text>
  );
  return <SectionHeading title={String(year)} trailing={total} />;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return 'year' in item ? (
    <YearHeading year={item.year} taxDue={item.taxDue} />
  ) : (
    <MonthRow month={item} />
  );
}

function Overview({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation();
  const { taxSummary, taxMonths } = calculation;
  return (
    <>
      <LargeTitle title={t('tabs.tax')} />
      <SyncNotice />
      <AmountToPay summary={taxSummary} />
      <WarningsNotice months={taxMonths} />
      <EarlierMonthsNotice months={taxMonths} />
      <ReminderOffer style={styles.reminderOffer} />
      {taxSummary.currentMonth && <ExemptionSection month={taxSummary.currentMonth} />}
      <LossesSection calculation={calculation} />
      <AnnualReportEntry calculation={calculation} />
    </>
  );
}

function TaxMonths(): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const calculation = useCalculation();
  const { years, amountToPay } = calculation.taxSummary;
  const items = useMemo(() => years.flatMap((year): ListItem[] => [year, ...year.months]), [years]);

  if (items.length === 0) {
    return (
      <Screen isTab header={<Header />}>
        <LargeTitle title={t('common:tabs.tax')} />
        <SyncNotice />
        <NoTradesState title={t('empty.title')} message={t('empty.message')} />
        {calculation.records.income.length > 0 && <AnnualReportEntry calculation={calculation} />}
      </Screen>
    );
  }

  const summary =
    amountToPay > 0
      ? { title: formatMoney(amountToPay), subtitle: t('owed.caption') }
      : { title: t('common:tabs.tax'), subtitle: t('owed.clearTitle') };
  return (
    <ListScreen
      isTab
      header={<Header summary={summary} />}
      ListHeaderComponent={<Overview calculation={calculation} />}
      data={items}
      keyExtractor={(item) => ('year' in item ? String(item.year) : item.id)}
      getItemType={(item) => ('year' in item ? 'year' : 'month')}
      renderItem={renderItem}
    />
  );
}

export function TaxMonthsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsGate isTab title={t('tabs.tax')}>
      <TaxMonths />
    </RecordsGate>
  );
}

const styles = StyleSheet.create({ reminderOffer: { marginTop: spacing.lg } });
