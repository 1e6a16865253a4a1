import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { useFormat } from '@/lib/components/useFormat';
import { getRatioValue } from '@/lib/domain/money';
import { DAY_TRADE_WITHHOLDING_RATE, SALES_WITHHOLDING_RATE } from '@/lib/domain/tax/rules';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { WITHHELD_TAX_KINDS, type WithheldTaxKind } from '@/lib/domain/tax/withheldTaxConfirmation';
import { formatPercent } from '@/lib/i18n/formatNumber';

import { WithheldTaxForm } from './WithheldTaxForm';

const RATES = {
  withheldTax: SALES_WITHHOLDING_RATE,
  dayTradeWithheldTax: DAY_TRADE_WITHHOLDING_RATE,
};
const RATE_FORMAT = { maxDecimals: 3 };

function WithheldTaxRow({ month, kind }: { month: TaxMonth; kind: WithheldTaxKind }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { amount, source, balanceIn } = month[kind];
  const rate = formatPercent(getRatioValue(RATES[kind]), RATE_FORMAT);
  const hints: string[] = [t(`withheld.sources.${source}`)];
  if (balanceIn > 0) hints.push(t('withheld.plusBalance', { amount: formatMoney(balanceIn) }));

  return (
    <>
      <LabelValueRow
        label={t(`withheld.kinds.${kind}`, { rate })}
        hint={hints.join('\n')}
        value={formatMoney(amount)}
        actionIcon="edit-2"
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t(`withheld.sheetTitles.${kind}`)}
      >
        <WithheldTaxForm month={month} kind={kind} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}

export function WithheldTaxSection({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  return (
    <>
      <SectionHeading title={t('withheld.title')} />
      <DividedList>
        {WITHHELD_TAX_KINDS.map((kind) => (
          <WithheldTaxRow key={kind} month={month} kind={kind} />
        ))}
      </DividedList>
    </>
  );
}
