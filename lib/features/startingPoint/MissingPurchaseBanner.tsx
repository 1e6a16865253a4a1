import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { findMissingPurchase } from '@/lib/domain/position/startingPoint';
import { getRemedyHref } from '@/lib/features/position/getRemedyHref';
import { useCalculation } from '@/lib/records/useCalculation';

interface MissingPurchaseBannerProps {
  ticker: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless `ticker` is a spot asset that is short over all portfolios. */
export function MissingPurchaseBanner({
  ticker,
  style,
}: MissingPurchaseBannerProps): ReactElement | null {
  const { t } = useTranslation('position');
  const calculation = useCalculation();
  const warning = findMissingPurchase(calculation.ledger, ticker);
  const remedyHref = warning && getRemedyHref(calculation, warning);
  if (!remedyHref) return null;
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('warnings.shortPosition.title', { ticker })}
      message={t('warnings.shortPosition.action')}
      onPress={() => router.push(remedyHref)}
      style={style}
    />
  );
}
