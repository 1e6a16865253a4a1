import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { Text } from '@/lib/components/Text';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { getSaleOrigin } from '@/lib/domain/position/saleOrigin';
import { usePositionDetail } from '@/lib/features/position/usePositionDetail';
import { usePositionParams, type PositionParams } from '@/lib/features/position/usePositionParams';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { getNewTradeHref } from '@/lib/features/shell/routes';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

import { SaleBreakdown } from './SaleBreakdown';
import { SaleExemption } from './SaleExemption';
import { SaleFields } from './SaleFields';
import { SaleHero } from './SaleHero';
import { SaleNotices } from './SaleNotices';
import { createSaleSchema, type SaleFormValues } from './saleSchema';
import { useSaleSimulation } from './useSaleSimulation';

function SaleForm({ detail }: { detail: PositionDetail }): ReactElement {
  const { t } = useTranslation('simulator');
  const records = useRecords();
  const { formatPrice } = useTradeTerms();
  const { position, pricedWatch, differingTaxPosition } = detail;

  async function openTradeForm({ quantity, unitPrice, fees }: SaleFormValues): Promise<void> {
    const { brokerId, ...origin } = getSaleOrigin(records, detail);
    router.replace(
      getNewTradeHref({
        ...origin,
        side: 'sell',
        brokerId: brokerId ?? undefined,
        quantity: quantity ?? undefined,
        unitPrice: unitPrice ?? undefined,
        fees: fees ?? undefined,
      }),
    );
  }

  const formik = useFormik<SaleFormValues>({
    initialValues: {
      quantity: position.quantity,
      unitPrice: pricedWatch?.lastPrice ?? null,
      fees: null,
    },
    // The quantity starts valid, so an error in it explains at once why the figures are hidden.
    initialTouched: { quantity: true },
    validationSchema: createSaleSchema(position),
    onSubmit: openTradeForm,
  });
  const simulation = useSaleSimulation(detail, formik.values);

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<Header title={t('title')} onBack={navigateBack} />}
        footer={
          <DockedBar>
            <Button label={t('record')} onPress={() => void formik.submitForm()} />
          </DockedBar>
        }
      >
        <LargeTitle
          title={position.ticker}
          subtitle={t('holding', {
            quantity: formatQuantity(position.quantity),
            average: formatPrice(position.ticker, position.averagePrice),
          })}
        />
        <SaleHero simulation={simulation} />
        <SaleFields detail={detail} />
        {simulation && (
          <>
            <SaleNotices simulation={simulation} differingTaxPosition={differingTaxPosition} />
            <SaleBreakdown simulation={simulation} />
            <SaleExemption
              simulation={simulation}
              onSelectQuantity={(quantity) => void formik.setFieldValue('quantity', quantity)}
            />
          </>
        )}
        <Text variant="caption" color="textSubtle" style={styles.note}>
          {t('note')}
        </Text>
      </Screen>
    </FormikProvider>
  );
}

function SimulatorContent({ ticker, portfolioId }: PositionParams): ReactElement {
  const { t } = useTranslation(['simulator', 'common']);
  const detail = usePositionDetail(ticker, portfolioId);
  if (detail.position.quantity > 0) {
    return (
      <AmountVisibilityProvider isHidden={false}>
        <SaleForm detail={detail} />
      </AmountVisibilityProvider>
    );
  }
  return (
    <Screen header={<Header title={t('title')} onBack={navigateBack} />}>
      <EmptyState icon="sliders" title={t('emptyTitle', { ticker })} message={t('emptyMessage')}>
        <Button variant="secondary" label={t('common:actions.back')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

export function SimulatorScreen(): ReactElement {
  const params = usePositionParams();
  return (
    <RecordsGate title={params?.ticker}>
      {params ? <SimulatorContent {...params} /> : <RecordGoneScreen />}
    </RecordsGate>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xxl },
});
