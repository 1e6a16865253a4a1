import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { CheckMark } from '@/lib/components/CheckMark';
import { DividedList } from '@/lib/components/Divider';
import { ListRow } from '@/lib/components/ListRow';
import type { Option } from '@/lib/components/option';
import { useToast } from '@/lib/components/OverlayProvider';
import { Text } from '@/lib/components/Text';
import { buildPortfolioDeletionDrafts } from '@/lib/domain/portfolios/portfolioDrafts';
import { summarizePortfolios } from '@/lib/domain/portfolios/portfolioSummaries';
import { DEFAULT_PORTFOLIO_ID, type Portfolio } from '@/lib/domain/records';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useCalculation } from '@/lib/records/useCalculation';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

interface PortfolioDeletionFormProps {
  portfolio: Portfolio;
  onClose: () => void;
}

export function PortfolioDeletionForm({
  portfolio,
  onClose,
}: PortfolioDeletionFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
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
    if (!(await saveDrafts(drafts))) return;
    onClose();
    showToast(t('deletion.done'));
  }

  return (
    <>
      <Text color="textSupporting">{hasContent ? contentMessage : t('deletion.emptyMessage')}</Text>
      {hasContent && (
        <DividedList>
          {options.map(({ value, label, hint, isDestructive }) => (
            <ListRow
              key={String(value)}
              isFlush
              role="radio"
              isChecked={value === targetId}
              isDestructive={isDestructive}
              title={label}
              subtitle={hint}
              trailing={<CheckMark isRound isChecked={value === targetId} />}
              onPress={() => setTargetId(value)}
            />
          ))}
        </DividedList>
      )}
      {status === 'failed' && <SaveErrorBanner />}
      <Button
        variant="destructive"
        label={t('deletion.confirm')}
        isLoading={status === 'saving'}
        onPress={() => void deletePortfolio()}
      />
      <Button variant="ghost" label={t('common:actions.cancel')} onPress={onClose} />
    </>
  );
}
