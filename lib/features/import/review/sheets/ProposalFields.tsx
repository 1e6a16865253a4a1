import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormQuantityField } from '@/lib/components/fields/FormFields';
import {
  CostPercentField,
  EventDateField,
  RatioRow,
  UnitAmountField,
} from '@/lib/features/events/TermFields';
import { TickerField } from '@/lib/features/tradeForm/TickerField';
import type { Proposal } from '@/lib/import/proposals/types';

export function ProposalFields({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { draft, editableFields } = proposal;
  const actionType = draft.recordType === 'corporateAction' ? draft.actionType : null;
  const isBonus = actionType === 'bonus';
  const hasExDate = actionType !== null && actionType !== 'fractionSale';
  const ratioToKey = isBonus || actionType === 'spinOff' ? 'ratioAdded' : 'ratioReplaced';

  return (
    <>
      {editableFields.includes('ticker') && (
        <TickerField
          name="ticker"
          label={t(actionType ? 'proposal.fields.heldTicker' : 'proposal.fields.receivedTicker')}
        />
      )}
      <EventDateField
        label={t(hasExDate ? 'proposal.fields.exDate' : 'common:terms.date')}
        hint={hasExDate ? t('proposal.fields.exDateHint') : undefined}
      />
      {editableFields.includes('unitAmount') && (
        <UnitAmountField
          label={t(isBonus ? 'proposal.fields.bonusCost' : 'proposal.fields.unitAmount')}
          hint={isBonus ? t('proposal.fields.noticeHint') : undefined}
        />
      )}
      {editableFields.includes('costPercent') && <CostPercentField />}
      {editableFields.includes('amount') && (
        <FormMoneyField name="amount" label={t('proposal.fields.amount')} />
      )}
      {editableFields.includes('ratioFrom') && (
        <RatioRow hint={t('proposal.fields.ratioHint')}>
          <FormQuantityField name="ratioFrom" label={t('proposal.fields.ratioFrom')} />
          <FormQuantityField name="ratioTo" label={t(`proposal.fields.${ratioToKey}`)} />
        </RatioRow>
      )}
    </>
  );
}
