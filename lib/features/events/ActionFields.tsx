import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, FormMoneyField } from '@/lib/components/fields/FormFields';
import type { ActionType } from '@/lib/domain/records';
import { TickerField } from '@/lib/features/tradeForm/TickerField';

import { ACTION_FIELDS } from './actionFormValues';
import { CostPercentField, EventDateField, RatioRow, UnitAmountField } from './TermFields';

type RatioActionType = Exclude<ActionType, 'capitalReturn' | 'fractionSale'>;

const NO_TICKERS: readonly string[] = [];

function hasRatio(actionType: ActionType): actionType is RatioActionType {
  return ACTION_FIELDS[actionType].includes('ratioFrom');
}

function RatioFields({ actionType }: { actionType: RatioActionType }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <RatioRow hint={t(`action.ratioHint.${actionType}`)}>
      <FormDecimalField selectTextOnFocus name="ratioFrom" label={t('action.ratioFrom')} />
      <FormDecimalField name="ratioTo" label={t(`action.ratioTo.${actionType}`)} />
    </RatioRow>
  );
}

export function ActionFields({ actionType }: { actionType: ActionType }): ReactElement {
  const { t } = useTranslation('events');
  const fieldNames = ACTION_FIELDS[actionType];
  const isAuction = actionType === 'fractionSale';
  const isBonus = actionType === 'bonus';
  return (
    <>
      <EventDateField
        label={t(isAuction ? 'action.auctionDate' : 'action.exDate')}
        hint={isAuction ? undefined : t('action.exDateHint')}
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
        <UnitAmountField
          label={t(isBonus ? 'action.bonusCost' : 'action.returnedAmount')}
          hint={isBonus ? t('action.bonusCostHint') : undefined}
        />
      )}
      {fieldNames.includes('costPercent') && <CostPercentField />}
      {fieldNames.includes('amount') && (
        <FormMoneyField name="amount" label={t('action.auctionAmount')} />
      )}
    </>
  );
}
