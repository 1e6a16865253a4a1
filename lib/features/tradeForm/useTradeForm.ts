import { useFormik, validateYupSchema, yupToFormErrors, type FormikContextType } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import { useDebouncedValue } from '@/lib/components/useDebouncedValue';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { buildAssetClassDraft } from '@/lib/domain/position/positionDrafts';
import { createRandomId } from '@/lib/domain/recordIds';
import type { RecordDraft, RecordSet, Trade } from '@/lib/domain/records';
import { buildCoveredRowDrafts } from '@/lib/domain/trades/coveredRows';
import { buildTradeDraft } from '@/lib/domain/trades/tradeDrafts';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus, type SaveStatus } from '@/lib/records/useSaveStatus';
import { useToday } from '@/lib/records/useToday';
import { useIsOnline } from '@/lib/sync/useSyncStatus';

import { getPricing, toTradeInput, type TradeFormValues } from './formValues';
import { createTradeSchema, isAssetClassUnknown, type TradeSchemaContext } from './tradeSchema';

/** A preview can run the full calculation, which is too slow for every keystroke. */
const PREVIEW_DEBOUNCE_MS = 250;

export interface TradeDrafts {
  trade: RecordDraft<'trade'>;
  /** The class that the user chose for an unknown ticker. */
  instrument?: RecordDraft<'instrument'>;
}

interface TradeFormState {
  formik: FormikContextType<TradeFormValues>;
  status: SaveStatus;
  /** The drafts that a save would write; null while a field is invalid. Debounced. */
  drafts: TradeDrafts | null;
}

function buildDrafts(
  values: TradeFormValues,
  records: RecordSet,
  tradeId: string,
  { storedTrade, getAssetClass }: TradeSchemaContext,
): TradeDrafts | null {
  const pricing = getPricing(values, storedTrade);
  if (pricing === null) return null;
  const { ticker } = values;
  const trade = buildTradeDraft(records.trade, tradeId, toTradeInput(values, pricing));
  const assetClass = values.assetClasses[ticker];
  if (!assetClass || !isAssetClassUnknown(ticker, getAssetClass)) return { trade };
  return { trade, instrument: buildAssetClassDraft(records.instrument, ticker, assetClass) };
}

export function useTradeForm(
  initialValues: TradeFormValues,
  storedTrade: Trade | null,
): TradeFormState {
  const { t } = useTranslation(['tradeForm', 'common']);
  const records = useRecords();
  const today = useToday();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
  const [tradeId] = useState(() => storedTrade?.id ?? createRandomId());
  // A second tap can arrive before `status` has disabled the button.
  const isSaveStartedRef = useRef(false);
  const context = useMemo(
    () => ({ t, today, storedTrade, getAssetClass: createAssetClassResolver(records.instrument) }),
    [t, today, storedTrade, records.instrument],
  );

  async function saveTrade(values: TradeFormValues): Promise<void> {
    const drafts = buildDrafts(values, records, tradeId, context);
    if (drafts === null || isSaveStartedRef.current) return;
    isSaveStartedRef.current = true;
    const { trade, instrument } = drafts;
    const isSaved = await saveDrafts([
      trade,
      ...(instrument ? [instrument] : []),
      ...buildCoveredRowDrafts(records, trade),
    ]);
    isSaveStartedRef.current = isSaved;
    if (isSaved) showToast(isOnline ? t('saved') : t('common:states.savedOffline'));
  }

  const formik = useFormik({
    initialValues,
    validate: (values) =>
      validateYupSchema(values, createTradeSchema(values, context)).then(
        () => ({}),
        yupToFormErrors,
      ),
    onSubmit: saveTrade,
  });

  // The discard guard is off only after the render that follows the save.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  const debouncedValues = useDebouncedValue(formik.values, PREVIEW_DEBOUNCE_MS);
  const drafts = useMemo(() => {
    const isValid = createTradeSchema(debouncedValues, context).isValidSync(debouncedValues);
    return isValid ? buildDrafts(debouncedValues, records, tradeId, context) : null;
  }, [debouncedValues, records, tradeId, context]);

  return { formik, status, drafts };
}
