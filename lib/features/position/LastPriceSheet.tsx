import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceField } from '@/lib/components/fields/PriceField';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import type { Centavos } from '@/lib/domain/money';
import { buildLastPriceDraft } from '@/lib/domain/position/positionDrafts';
import { MAX_AMOUNT } from '@/lib/domain/recordLimits';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useServices } from '@/lib/services/ServicesContext';

import { LastPricePreview } from './LastPricePreview';
import { usePositionDetail } from './usePositionDetail';

interface LastPriceSheetProps {
  ticker: string;
  /** Null sets the price in every portfolio that has `ticker`. */
  portfolioId: string | null;
  isOpen: boolean;
  onClose: () => void;
}

function LastPriceForm({
  ticker,
  portfolioId,
  onClose,
}: Omit<LastPriceSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation('position');
  const { clock } = useServices();
  const { status, saveDrafts } = useSaveAction();
  const detail = usePositionDetail(ticker, portfolioId);
  const storedPrice = detail.pricedWatch?.lastPrice ?? null;
  const [price, setPrice] = useState(storedPrice);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validPrice = price !== null && price > 0 && price <= MAX_AMOUNT ? price : null;

  async function saveLastPrice(lastPrice: Centavos | null): Promise<void> {
    const now = clock.now().toISOString();
    const drafts = detail.portfolioIds.map((id) => buildLastPriceDraft(id, ticker, lastPrice, now));
    const successMessage = t(lastPrice === null ? 'lastPrice.cleared' : 'lastPrice.saved');
    if (await saveDrafts(drafts, successMessage)) onClose();
  }

  function submitPrice(): void {
    setIsSubmitted(true);
    if (validPrice !== null) void saveLastPrice(validPrice);
  }

  return (
    <>
      <PriceField
        ticker={ticker}
        autoFocus
        selectTextOnFocus={storedPrice !== null}
        variant="title"
        label={t('lastPrice.label')}
        value={price}
        error={isSubmitted && validPrice === null ? t('lastPrice.invalid') : undefined}
        onChange={setPrice}
        onSubmitEditing={submitPrice}
      />
      {detail.status === 'open' && (
        <LastPricePreview holding={detail.position} lastPrice={validPrice} />
      )}
      <Text variant="caption" color="textSubtle">
        {t('lastPrice.note')}
      </Text>
      <SaveButton
        status={status}

        onPress={submitPrice}
      />
      {storedPrice !== null && (
        <TextLink
          isCentered
          color="textSubtle"
          label={t('lastPrice.clear')}
          onPress={() => void saveLastPrice(null)}
        />
      )}
    </>
  );
}

export function LastPriceSheet({ isOpen, ...formProps }: LastPriceSheetProps): ReactElement {
  const { t } = useTranslation('position');
  const { ticker, onClose } = formProps;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('lastPrice.title', { ticker })}>
      <LastPriceForm {...formProps} />
    </Sheet>
  );
}
