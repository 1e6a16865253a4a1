import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import { parseActionRatio } from '@/lib/domain/position/actionRatio';
import type { ActionType, CorporateAction, RecordDraft } from '@/lib/domain/records';
import { formatDecimal } from '@/lib/i18n/formatNumber';
import { parseDecimal } from '@/lib/i18n/parseInput';

import type { EditedRecord } from './useEditedRecord';

/** Investors think of a subscription as an event, although it is stored as a trade. */
export type EventType = ActionType | 'subscription';

/** The decimal fields hold the typed text. */
export interface ActionFormValues {
  eventType: EventType | null;
  date: IsoDate | null;
  ratioFrom: string;
  ratioTo: string;
  targetTicker: string;
  unitAmount: string;
  costPercent: string;
  amount: Centavos | null;
}

export type ActionFieldName = Exclude<keyof ActionFormValues, 'eventType' | 'date'>;

export const ACTION_FIELDS: Record<ActionType, ActionFieldName[]> = {
  split: ['ratioFrom', 'ratioTo'],
  bonus: ['ratioFrom', 'ratioTo', 'unitAmount'],
  conversion: ['targetTicker', 'ratioFrom', 'ratioTo'],
  spinOff: ['targetTicker', 'ratioFrom', 'ratioTo', 'costPercent'],
  capitalReturn: ['unitAmount'],
  fractionSale: ['amount'],
};

/** The ratios that companies announce: 1 to N, N for every 100, and 1 to 1 for a ticker change. */
const DEFAULT_RATIOS: Partial<Record<EventType, Pick<ActionFormValues, 'ratioFrom' | 'ratioTo'>>> =
  {
    split: { ratioFrom: '1', ratioTo: '' },
    bonus: { ratioFrom: '100', ratioTo: '' },
    conversion: { ratioFrom: '1', ratioTo: '1' },
    spinOff: { ratioFrom: '1', ratioTo: '' },
  };

export function getActionFormValues(action: CorporateAction | null): ActionFormValues {
  return {
    eventType: action?.actionType ?? null,
    date: action?.date ?? null,
    ratioFrom: String(action?.ratioFrom ?? ''),
    ratioTo: String(action?.ratioTo ?? ''),
    targetTicker: action?.targetTicker ?? '',
    unitAmount: formatDecimal(action?.unitAmount ?? ''),
    costPercent: formatDecimal(action?.costPercent ?? ''),
    amount: action?.amount ?? null,
  };
}

/** Returns the values with which a new action of `eventType` starts. */
export function getDefaultActionValues(eventType: EventType): ActionFormValues {
  return { ...getActionFormValues(null), ...DEFAULT_RATIOS[eventType], eventType };
}

/** `values` must pass `createActionSchema`. Returns null when they describe no stored action. */
export function buildActionDraft(
  values: ActionFormValues,
  { id, ticker, stored }: Omit<EditedRecord<CorporateAction>, 'isGone'>,
): RecordDraft<'corporateAction'> | null {
  const { eventType: actionType, date } = values;
  if (actionType === null || actionType === 'subscription' || date === null) return null;
  const hasField = (name: ActionFieldName): boolean => ACTION_FIELDS[actionType].includes(name);
  const ratio = hasField('ratioFrom')
    ? parseActionRatio(parseDecimal(values.ratioFrom) ?? '', parseDecimal(values.ratioTo) ?? '')
    : null;
  return {
    recordType: 'corporateAction',
    id,
    deleted: false,
    date,
    ticker,
    actionType,
    ratioFrom: ratio?.ratioFrom ?? null,
    ratioTo: ratio?.ratioTo ?? null,
    targetTicker: hasField('targetTicker') ? values.targetTicker : null,
    unitAmount: hasField('unitAmount') ? parseDecimal(values.unitAmount) : null,
    costPercent: hasField('costPercent') ? parseDecimal(values.costPercent) : null,
    amount: hasField('amount') ? values.amount : null,
    importId: stored?.importId ?? null,
  };
}
