import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import type { Option } from '@/lib/components/option';
import { OptionList } from '@/lib/components/OptionList';
import { Text } from '@/lib/components/Text';
import { buildPortfolioDeletionDrafts } from '@/lib/domain/portfolios/portfolioDrafts';
import { summarizePortfolios } from '@/lib/domain/portfolios/portfolioSummaries';
import { DEFAULT_PORTFOLIO_ID, type Portfolio } from '@/lib/domain/records';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useCalculation } from '@/lib/records/useCalculation';

interface PortfolioDeletionFormProps {
  portfolio: Portfolio;
  onClose: () => void;
}

export function PortfolioDeletionForm({
  portfolio,
  onClose,
}: PortfolioDeletionFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { status, saveDrafts } = useSaveAction();
  const getPortfolioName = usePortfolioName();
  const calculation = useCalculation();
  const summaries = useMemo(() => summarizePortfolios(calculation), [calculation]);
  const [targetId, setTargetId] = useState<string | null>(DEFAULT_PORTFOLIO_ID);

  const { tradeCount = 0, watchCount = 0 } =
    summaries.find((summary) => summary.portfolio.id === portfolio.id) ?? {};
  const hasContent = tradeCount + watchCount > 0;
  const contentMessage =
    tradeCount > 0
      ? t('deletion.tradesMessage', { count: tradeCount })
      : t('deletion.watchesMessage', { count: watchCount });
  const options: Option<string | null>[] = [
    ...summaries
      .filter((summary) => summary.portfolio.id !== portfolio.id)
      .map(({ portfolio: target }) => ({
        value: target.id,
        label: t('deletion.moveTo', { name: getPortfolioName(target) }),
        hint: tradeCount > 0 ? t('deletion.moveHint') : undefined,
      })),
    {
      value: null,
      label: t('deletion.deleteAll'),
      hint: tradeCount > 0 ? t('deletion.deleteHint', { count: tradeCount }) : undefined,
      isDestructive: true,
    },
  ];

  async function deletePortfolio(): Promise<void> {
    const drafts = buildPortfolioDeletionDrafts(calculation.records, portfolio, targetId);
    if (await saveDrafts(drafts, t('deletion.done'))) onClose();
  }

  return (
    <>
      <Text color="textSupporting">{hasContent ? contentMessage : t('deletion.emptyMessage')}</Text>
      {hasContent && <OptionList options={options} value={targetId} onSelect={setTargetId} />}
      <SaveButton
        status={status}
        variant="destructive"
        label={t('deletion.confirm')}

        onPress={() => void deletePortfolio()}
      />
      <Button variant="ghost" label={t('common:actions.cancel')} onPress={onClose} />
    </>
  );
}
