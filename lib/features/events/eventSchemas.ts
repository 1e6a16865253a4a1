import { number, object, string, type NumberSchema, type Schema, type StringSchema } from 'yup';

import { parseActionRatio } from '@/lib/domain/position/actionRatio';
import { DECIMAL_PATTERN, MAX_AMOUNT } from '@/lib/domain/recordLimits';
import { createTickerSchema } from '@/lib/features/tradeForm/tickerSchema';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { i18n } from '@/lib/i18n/i18n';
import { parseDecimal } from '@/lib/i18n/parseInput';

import { ACTION_FIELDS, type ActionFieldName, type ActionFormValues } from './actionFormValues';

const FULL_PERCENT = 100;

/** Returns NaN, which fails every comparison, unless `text` can be stored as a `DecimalString`. */
function readDecimal(text = ''): number {
  const decimal = parseDecimal(text);
  return decimal !== null && DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
}

function createDateSchema(): StringSchema<string> {
  return string().required(i18n.t('events:errors.date'));
}

function createAmountSchema(): NumberSchema<number> {
  return number()
    .required(i18n.t('events:errors.amount'))
    .positive(i18n.t('events:errors.amount'))
    .max(MAX_AMOUNT, i18n.t('events:errors.amountTooLarge', { limit: formatMoney(MAX_AMOUNT) }));
}

function createDecimalSchema(message: string, isValid: (value: number) => boolean): StringSchema {
  return string().test('decimal', message, (text) => isValid(readDecimal(text)));
}

export function createCostPercentSchema(): StringSchema {
  return createDecimalSchema(i18n.t('events:errors.percent'), (value) => value <= FULL_PERCENT);
}

export function createIncomeSchema(): Schema {
  return object({ amount: createAmountSchema(), date: createDateSchema() });
}

/** Validates only the fields that the selected `eventType` displays. */
export function createActionSchema({ eventType, ratioFrom = '' }: ActionFormValues): Schema {
  if (eventType === null || eventType === 'subscription') return object();
  const positiveSchema = createDecimalSchema(
    i18n.t('events:errors.positive'),
    (value) => value > 0,
  );
  const isRatioStorable = (ratioTo = ''): boolean => {
    const hasValidTerms = readDecimal(ratioFrom) > 0 && readDecimal(ratioTo) > 0;
    const ratio = parseActionRatio(parseDecimal(ratioFrom) ?? '', parseDecimal(ratioTo) ?? '');
    return !hasValidTerms || ratio !== null;
  };

  const fieldSchemas: Record<ActionFieldName, Schema> = {
    ratioFrom: positiveSchema,
    ratioTo: positiveSchema.test('storable', i18n.t('events:errors.ratioTooLong'), isRatioStorable),
    targetTicker: createTickerSchema(),
    unitAmount:
      eventType === 'bonus'
        ? createDecimalSchema(i18n.t('events:errors.decimal'), (value) => value >= 0)
        : positiveSchema,
    costPercent: createCostPercentSchema(),
    amount: createAmountSchema(),
  };
  return object(fieldSchemas).pick(ACTION_FIELDS[eventType]).shape({ date: createDateSchema() });
}
