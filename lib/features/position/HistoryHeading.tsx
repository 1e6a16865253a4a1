import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/lib/components/SectionHeading';
import { Segments } from '@/lib/components/Segments';

import type { HistoryTab } from './historyItems';

const TABS: readonly HistoryTab[] = ['trades', 'income'];

interface HistoryHeadingProps {
  tab: HistoryTab;
  /** Absent when the ticker has no income to switch to. */
  onChange?: (tab: HistoryTab) => void;
}

export function HistoryHeading({ tab, onChange }: HistoryHeadingProps): ReactElement {
  const { t } = useTranslation('position');
  const title = t('history.title');
  const options = TABS.map((value) => ({ value, label: t(`history.${value}`) }));
  return (
    <SectionHeading
      title={title}
      trailing={
        onChange && (
          <Segments isCompact label={title} options={options} value={tab} onChange={onChange} />
        )
      }
    />
  );
}
