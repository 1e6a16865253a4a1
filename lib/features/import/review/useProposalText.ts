import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import type { RecordDraft } from '@/lib/domain/records';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatDecimal, formatQuantity } from '@/lib/i18n/formatNumber';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { Proposal } from '@/lib/import/proposals/types';

import { useTradeDescription } from './rows/useTradeDescription';

interface ProposalText {
  /** The kind of event: `Bonificação`. */
  kind: string;
  /** `PETR4`, or `BRML3 → ALOS3` when the event credits another ticker. */
  tickers: string;
  /** The date and figures. */
  terms: string;
  /** Names the missing or invalid value; null when there is none. */
  problem: string | null;
}

function formatTickers({ draft }: Proposal): string {
  const targetTicker = draft.recordType === 'corporateAction' ? draft.targetTicker : null;
  return [draft.ticker, targetTicker].filter(Boolean).join(' → ');
}

export function useProposalText(proposal: Proposal): ProposalText {
  const { t } = useTranslation(['import', 'common']);
  const { formatMoney } = useFormat();
  const describeTrade = useTradeDescription();
  const { draft, missingFields, assumedFields, refusal, heldQuantity } = proposal;

  function describeAction(action: RecordDraft<'corporateAction'>): string {
    const { actionType, ratioFrom, ratioTo, unitAmount, costPercent, amount } = action;
    const ratioKey = actionType === 'bonus' || actionType === 'spinOff' ? 'added' : 'replaced';
    return joinFacts(
      ratioFrom !== null &&
        ratioTo !== null &&
        t(`proposal.ratio.${ratioKey}`, {
          from: formatQuantity(ratioFrom),
          to: formatQuantity(ratioTo),
        }),
      unitAmount !== null &&
        !assumedFields.includes('unitAmount') &&
        t('proposal.unitAmount', { amount: formatDecimal(unitAmount) }),
      costPercent !== null && t('proposal.costPercent', { percent: formatDecimal(costPercent) }),
      amount !== null && formatMoney(amount),
    );
  }

  function getActionName({
    actionType,
    ratioFrom,
    ratioTo,
  }: RecordDraft<'corporateAction'>): string {
    if (actionType !== 'split' || ratioFrom === null || ratioTo === null) {
      return t(`common:actionTypes.${actionType}`);
    }
    return t(ratioTo < ratioFrom ? 'proposal.reverseSplit' : 'proposal.split');
  }

  function describeDraft(): [kind: string, figures: string] {
    switch (draft.recordType) {
      case 'income':
        return [t(`common:incomeTypes.${draft.incomeType}`), formatMoney(draft.amount)];
      case 'trade':
        return [t('proposal.subscription'), describeTrade(draft)];
      case 'corporateAction':
        return [getActionName(draft), describeAction(draft)];
    }
  }

  function describeProblem(): string | null {
    const [missingField] = missingFields;
    const isAction = draft.recordType === 'corporateAction';
    if (isAction && missingField === 'ticker') return t('proposal.missing.heldTicker');
    if (missingField && heldQuantity === 0) return t('proposal.refusals.noPosition');
    if (missingField) return t(`proposal.missing.${missingField}`);
    if (refusal) return t(`proposal.refusals.${refusal}`);
    return assumedFields.length > 0 ? t('proposal.assumedCost') : null;
  }

  const [kind, figures] = describeDraft();
  return {
    kind,
    tickers: formatTickers(proposal),
    terms: joinFacts(formatDate(draft.date), figures),
    problem: describeProblem(),
  };
}
