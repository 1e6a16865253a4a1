import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { Card } from '@/lib/components/Card';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { IsoDate } from '@/lib/domain/dates';
import type {
  AppliedActionPreview,
  HoldingChange,
} from '@/lib/domain/simulation/previewCorporateAction';
import { PaidMonthBanner } from '@/lib/features/trades/PaidMonthBanner';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';
import { getResultColor } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

function HoldingRows({ before, after }: HoldingChange): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { formatMoney, formatAveragePrice } = useFormat();
  const averages = [before, after]
    .filter(({ quantity }) => quantity !== 0)
    .map(({ averagePrice }) => formatAveragePrice(averagePrice));
  const [firstAverage = UNDEFINED_VALUE, lastAverage = firstAverage] = averages;
  return (
    <View>
      <Text variant="rowTitle">{after.ticker}</Text>
      <LabelValueRow
        isCompact
        label={t('common:terms.quantity')}
        previousValue={formatQuantity(before.quantity)}
        value={formatQuantity(after.quantity)}
      />
      <LabelValueRow
        isCompact
        label={t('common:terms.averagePrice')}
        previousValue={firstAverage}
        value={lastAverage}
      />
      <LabelValueRow
        isCompact
        label={t('preview.invested')}
        previousValue={formatMoney(before.investedAmount)}
        value={formatMoney(after.investedAmount)}
      />
    </View>
  );
}

function EffectRows({ preview }: { preview: AppliedActionPreview }): ReactElement | null {
  const { t } = useTranslation(['events', 'common']);
  const { formatMoney } = useFormat();
  const { exemptIncome, fractionCost, result } = preview;
  if (exemptIncome === 0 && fractionCost === null && result === null) return null;
  return (
    <View>
      {exemptIncome > 0 && (
        <LabelValueRow
          isCompact
          label={t('preview.exemptIncome')}
          value={formatMoney(exemptIncome)}
        />
      )}
      {fractionCost !== null && (
        <LabelValueRow
          isCompact
          label={t('preview.fractionCost')}
          hint={t('preview.fractionHint')}
          value={formatMoney(Math.abs(fractionCost))}
        />
      )}
      {result !== null && (
        <LabelValueRow
          isCompact
          label={t('common:terms.result')}
          value={formatMoney(result, { isSigned: true })}
          valueColor={getResultColor(result)}
        />
      )}
    </View>
  );
}

interface ActionPreviewProps {
  /** Null while a field is empty or invalid. */
  preview: AppliedActionPreview | null;
  date: IsoDate | null;
}

export function ActionPreview({ preview, date }: ActionPreviewProps): ReactElement {
  const { t } = useTranslation('events');
  const today = useToday();
  return (
    <>
      <Card variant="filled" style={styles.card}>
        <Text role="heading" variant="overline" color="textSubtle">
          {t('preview.title')}
        </Text>
        {preview ? (
          <>
            <HoldingRows before={preview.before} after={preview.after} />
            {preview.target && <HoldingRows {...preview.target} />}
            <EffectRows preview={preview} />
          </>
        ) : (
          <Text variant="label" color="textSubtle">
            {t('preview.incomplete')}
          </Text>
        )}
      </Card>
      {preview && date !== null && date > today && (
        <Banner
          icon="calendar"
          title={t('preview.scheduledTitle')}
          message={t('preview.scheduledMessage', { date: formatDate(date) })}
        />
      )}
      {preview && <PaidMonthBanner changes={preview.paidMonthChanges} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
