import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/lib/components/fields/FieldFrame';
import {
  FormDateField,
  FormDecimalField,
  FormMoneyField,
} from '@/lib/components/fields/FormFields';
import { Text } from '@/lib/components/Text';
import { MAX_DATE, MIN_DATE } from '@/lib/domain/recordLimits';
import type { ActionType } from '@/lib/domain/records';
import { TickerField } from '@/lib/features/tradeForm/TickerField';
import { CURRENCY_SYMBOL } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';
import { spacing } from '@/lib/theme/metrics';

import { ACTION_FIELDS } from './actionFormValues';

type RatioActionType = Exclude<ActionType, 'capitalReturn' | 'fractionSale'>;

const NO_TICKERS: readonly string[] = [];

function hasRatio(actionType: ActionType): actionType is RatioActionType {
  return ACTION_FIELDS[actionType].includes('ratioFrom');
}

function RatioFields({ actionType }: { actionType: RatioActionType }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <View>
      <FieldRow>
        <FormDecimalField selectTextOnFocus name="ratioFrom" label={t('action.ratioFrom')} />
        <FormDecimalField name="ratioTo" label={t(`action.ratioTo.${actionType}`)} />
      </FieldRow>
      <Text variant="caption" color="textSubtle" style={styles.hint}>
        {t(`action.ratioHint.${actionType}`)}
      </Text>
    </View>
  );
}

export function ActionFields({ actionType }: { actionType: ActionType }): ReactElement {
  const { t } = useTranslation('events');
  const today = useToday();
  const fieldNames = ACTION_FIELDS[actionType];
  const isAuction = actionType === 'fractionSale';
  const isBonus = actionType === 'bonus';
  return (
    <>
      <FormDateField
        name="date"
        label={t(isAuction ? 'action.auctionDate' : 'action.exDate')}
        hint={isAuction ? undefined : t('action.exDateHint')}
        today={today}
        minDate={MIN_DATE}
        maxDate={MAX_DATE}
      />
      {fieldNames.includes('targetTicker') && (
        <TickerField
          name="targetTicker"
          label={t('action.targetTicker')}
          preferredTickers={NO_TICKERS}
        />
      )}
      {hasRatio(actionType) && <RatioFields actionType={actionType} />}
      {fieldNames.includes('unitAmount') && (
        <FormDecimalField
          name="unitAmount"
          prefix={CURRENCY_SYMBOL}
          label={t(isBonus ? 'action.bonusCost' : 'action.returnedAmount')}
          hint={isBonus ? t('action.bonusCostHint') : undefined}
        />
      )}
      {fieldNames.includes('costPercent') && (
        <FormDecimalField
          name="costPercent"
          suffix="%"
          label={t('action.costPercent')}
          hint={t('action.costPercentHint')}
        />
      )}
      {fieldNames.includes('amount') && (
        <FormMoneyField name="amount" label={t('action.auctionAmount')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
