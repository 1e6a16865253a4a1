import type { TFunction } from 'i18next';
import { number, object, string, type AnyObjectSchema, type Schema } from 'yup';

import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import { createCostPercentSchema } from '@/lib/features/events/eventSchemas';
import { createTickerSchema } from '@/lib/features/tradeForm/tickerSchema';
import { formatDecimal } from '@/lib/i18n/formatNumber';
import { parseDecimal } from '@/lib/i18n/parseInput';
import { isValidField } from '@/lib/import/proposals/proposalFields';
import type { Proposal, ProposalEdit, ProposalField } from '@/lib/import/proposals/types';

export interface ProposalFormValues {
  ticker: string;
  date: IsoDate;
  ratioFrom: number | null;
  ratioTo: number | null;
  unitAmount: string;
  costPercent: string;
  amount: Centavos | null;
}

/** An assumed value starts empty, so that only typing it counts as confirming it. */
export function getInitialValues({ draft, assumedFields }: Proposal): ProposalFormValues {
  const action = draft.recordType === 'corporateAction' ? draft : null;
  const unitAmount = assumedFields.includes('unitAmount') ? null : action?.unitAmount;
  return {
    ticker: draft.ticker,
    date: draft.date,
    ratioFrom: action?.ratioFrom ?? null,
    ratioTo: action?.ratioTo ?? null,
    unitAmount: formatDecimal(unitAmount ?? ''),
    costPercent: formatDecimal(action?.costPercent ?? ''),
    amount: draft.amount,
  };
}

export function createProposalSchema(proposal: Proposal, t: TFunction<'import'>): AnyObjectSchema {
  const isCostOptional = proposal.assumedFields.includes('unitAmount');

  function createRatioSchema(name: ProposalField, otherName: ProposalField): Schema {
    return number()
      .nullable()
      .test(name, t('proposal.errors.ratio'), (value, { parent }) => {
        const isRatioEmpty = value === null && parent[otherName] === null;
        return isRatioEmpty || isValidField(name, value);
      });
  }

  const fieldSchemas: Record<ProposalField, Schema> = {
    ticker: createTickerSchema(),
    date: string(),
    ratioFrom: createRatioSchema('ratioFrom', 'ratioTo'),
    ratioTo: createRatioSchema('ratioTo', 'ratioFrom'),
    unitAmount: string().test('unitAmount', t('proposal.errors.unitAmount'), (text) =>
      text ? isValidField('unitAmount', parseDecimal(text)) : isCostOptional,
    ),
    costPercent: createCostPercentSchema(),
    amount: number()
      .nullable()
      .test('amount', t('proposal.errors.amount'), (value) => isValidField('amount', value)),
  };
  return object(
    Object.fromEntries(proposal.editableFields.map((name) => [name, fieldSchemas[name]])),
  );
}

/** An unchanged or emptied ratio is not fixed, so it still follows the holding on the event's date. */
export function createProposalEdit(
  values: ProposalFormValues,
  initialValues: ProposalFormValues,
): ProposalEdit {
  const { ticker, date, ratioFrom, ratioTo, amount } = values;
  const isRatioChanged = ratioFrom !== initialValues.ratioFrom || ratioTo !== initialValues.ratioTo;
  return {
    isAccepted: true,
    ticker,
    date,
    unitAmount: parseDecimal(values.unitAmount) ?? undefined,
    costPercent: parseDecimal(values.costPercent) ?? undefined,
    amount: amount ?? undefined,
    ...(isRatioChanged && { ratioFrom: ratioFrom ?? undefined, ratioTo: ratioTo ?? undefined }),
  };
}
