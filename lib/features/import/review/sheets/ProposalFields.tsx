import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/lib/components/fields/FieldFrame';
import {
  FormDateField,
  FormDecimalField,
  FormMoneyField,
  FormQuantityField,
} from '@/lib/components/fields/FormFields';
import { Text } from '@/lib/components/Text';
import { MAX_DATE, MIN_DATE } from '@/lib/domain/recordLimits';
import { TickerField } from '@/lib/features/tradeForm/TickerField';
import { CURRENCY_SYMBOL } from '@/lib/i18n/formatNumber';
import type { Proposal } from '@/lib/import/proposals/types';
import { useToday } from '@/lib/records/useToday';

export function ProposalFields({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const today = useToday();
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
      <FormDateField
        name="date"
        label={t(hasExDate ? 'proposal.fields.exDate' : 'common:terms.date')}
        hint={hasExDate ? t('proposal.fields.exDateHint') : undefined}
        today={today}
        minDate={MIN_DATE}
        maxDate={MAX_DATE}
      />
      {editableFields.includes('unitAmount') && (
        <FormDecimalField
          name="unitAmount"
          prefix={CURRENCY_SYMBOL}
          label={t(isBonus ? 'proposal.fields.bonusCost' : 'proposal.fields.unitAmount')}
          hint={isBonus ? t('proposal.fields.noticeHint') : undefined}
        />
      )}
      {editableFields.includes('costPercent') && (
        <FormDecimalField
          name="costPercent"
          suffix="%"
          label={t('proposal.fields.costPercent')}
          hint={t('proposal.fields.noticeHint')}
        />
      )}
      {editableFields.includes('amount') && (
        <FormMoneyField name="amount" label={t('proposal.fields.amount')} />
      )}
      {editableFields.includes('ratioFrom') && (
        <>
          <FieldRow>
            <FormQuantityField name="ratioFrom" label={t('proposal.fields.ratioFrom')} />
            <FormQuantityField name="ratioTo" label={t(`proposal.fields.${ratioToKey}`)} />
          </FieldRow>
          <Text variant="caption" color="textSubtle">
            {t('proposal.fields.ratioHint')}
          </Text>
        </>
      )}
    </>
  );
}
