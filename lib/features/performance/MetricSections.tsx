import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/lib/components/SectionHeading';
import { StatCell, StatGrid } from '@/lib/components/StatGrid';
import type { ClosedTrade } from '@/lib/domain/ledger/types';
import { getPerformanceFigures } from '@/lib/domain/performance/figures';
import type { Performance } from '@/lib/domain/performance/performance';

import { getMetricCaptions } from './getMetricCaptions';
import { METRIC_GROUPS, type MetricId } from './metricDefinitions';
import { MetricSheet } from './MetricSheet';
import { useFigureFormatter } from './useFigureFormatter';
import { WinRateSection } from './WinRateSection';

interface MetricSectionsProps {
  performance: Performance<ClosedTrade>;
}

export function MetricSections({ performance }: MetricSectionsProps): ReactElement {
  const { t } = useTranslation('performance');
  const [explainedId, setExplainedId] = useState<MetricId>('winRate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const figures = getPerformanceFigures(performance);
  const formatFigure = useFigureFormatter(figures);
  const captions = getMetricCaptions(performance, t);

  function explainMetric(metricId: MetricId): void {
    setExplainedId(metricId);
    setIsSheetOpen(true);
  }

  return (
    <>
      <WinRateSection figures={figures} onExplain={() => explainMetric('winRate')} />
      {METRIC_GROUPS.map(({ id, metricIds }) => (
        <Fragment key={id}>
          <SectionHeading title={t(`groups.${id}`)} />
          <StatGrid>
            {metricIds.map((metricId) => (
              <StatCell
                key={metricId}
                {...formatFigure(metricId)}
                caption={captions[metricId]}
                onPress={() => explainMetric(metricId)}
              />
            ))}
          </StatGrid>
        </Fragment>
      ))}
      <MetricSheet
        metricId={explainedId}
        figures={figures}
        caption={captions[explainedId]}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
