import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { findMissingPurchase } from '@/lib/domain/position/startingPoint';
import { getResolutionHref } from '@/lib/features/position/getResolutionHref';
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
  const resolutionHref = warning && getResolutionHref(calculation, warning);
  if (!resolutionHref) return null;
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('warnings.shortPosition.title', { ticker })}
      message={t('warnings.shortPosition.action')}
      onPress={() => router.push(resolutionHref)}
      style={style}
    />
  );
}
