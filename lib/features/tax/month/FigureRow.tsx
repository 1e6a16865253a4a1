import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { ExplanationSheet } from '@/lib/components/sheet/ExplanationSheet';
import { getRatioValue } from '@/lib/domain/money';
import { mapPools } from '@/lib/domain/tax/pools';
import { MINIMUM_DARF_AMOUNT, POOL_RATES } from '@/lib/domain/tax/rules';
import { formatMoney, formatPercent } from '@/lib/i18n/formatNumber';
import type { ptBrResources } from '@/lib/i18n/locales/pt-BR/resources';

const RULE_VALUES = {
  ...mapPools((pool) => formatPercent(getRatioValue(POOL_RATES[pool]))),
  minimum: formatMoney(MINIMUM_DARF_AMOUNT),
};

interface FigureRowProps extends Omit<ComponentProps<typeof LabelValueRow>, 'label' | 'onPress'> {
  figure: keyof typeof ptBrResources.tax.figures;
  /** The figure's arithmetic with the user's amounts. */
  formula?: string;
}

/** A line of the month's sum that opens its explanation. */
export function FigureRow({ figure, formula, ...rowProps }: FigureRowProps): ReactElement {
  const { t } = useTranslation('tax');
  const [isExplained, setIsExplained] = useState(false);
  const label = t(`figures.${figure}.label`);
  return (
    <>
      <LabelValueRow label={label} onPress={() => setIsExplained(true)} {...rowProps} />
      <ExplanationSheet
        isOpen={isExplained}
        onClose={() => setIsExplained(false)}
        title={label}
        message={t(`figures.${figure}.explanation`, RULE_VALUES)}
        formula={formula}
      />
    </>
  );
}
