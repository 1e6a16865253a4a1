import { useFormikContext } from 'formik';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFuturePointValue } from '@/lib/domain/instruments/derivatives';
import {
  getExerciseDirection,
  listExercisableTickers,
  listUnderlyingTickers,
} from '@/lib/domain/trades/tradeHints';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { useCalculation } from '@/lib/records/useCalculation';

import { AssetClassQuestion } from './AssetClassQuestion';
import type { TradeFormValues } from './formValues';
import { TickerField } from './TickerField';

function ExerciseTickerFields(): ReactElement {
  const { t } = useTranslation('tradeForm');
  const { values } = useFormikContext<TradeFormValues>();
  const { ledger } = useCalculation();
  const exercisableTickers = useMemo(() => listExercisableTickers(ledger), [ledger]);
  const direction = getExerciseDirection(values.exercisedTicker, values.side);
  return (
    <>
      <TickerField
        name="exercisedTicker"
        label={t('exercise.label')}
        placeholder={t('exercise.placeholder')}
        hint={direction ? t(`exercise.directions.${direction}`) : undefined}
        preferredTickers={exercisableTickers}
      />
      <TickerField
        name="ticker"
        label={t('exercise.underlying')}
        preferredTickers={listUnderlyingTickers(values.exercisedTicker)}
      />
    </>
  );
}

export function AssetFields(): ReactElement {
  const { t } = useTranslation('tradeForm');
  const { values } = useFormikContext<TradeFormValues>();
  const pointValue = getFuturePointValue(values.ticker);
  const futureHint =
    pointValue === null
      ? undefined
      : t('ticker.futureHint', { pointValue: formatMoney(pointValue) });
  return (
    <>
      {values.tradeType === 'exercise' ? (
        <ExerciseTickerFields />
      ) : (
        <TickerField name="ticker" hint={futureHint} />
      )}
      <AssetClassQuestion />
    </>
  );
}
