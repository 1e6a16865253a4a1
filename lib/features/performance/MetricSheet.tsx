import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedList } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { ExplanationSheet } from '@/lib/components/sheet/ExplanationSheet';
import type { PerformanceFigures } from '@/lib/domain/performance/figures';
import { spacing } from '@/lib/theme/metrics';

import { METRIC_FORMULAS, type MetricFormula, type MetricId } from './metricDefinitions';
import { useFigureFormatter } from './useFigureFormatter';

interface MetricSheetProps {
  metricId: MetricId;
  figures: PerformanceFigures;
  caption?: string;
  isOpen: boolean;
  onClose: () => void;
}

export function MetricSheet({
  metricId,
  figures,
  caption,
  isOpen,
  onClose,
}: MetricSheetProps): ReactElement {
  const { t } = useTranslation('performance');
  const formatFigure = useFigureFormatter(figures);
  const { operands, operator }: MetricFormula = METRIC_FORMULAS[metricId];
  return (
    <ExplanationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`figures.${metricId}`)}
      message={t(`metrics.${metricId}.message`)}
      formula={t(`metrics.${metricId}.formula`)}
    >
      <View>
        <SectionHeading variant="overline" title={t('yourNumbers')} style={styles.heading} />
        <DividedList>
          {operands.map((figureId, index) => (
            <LabelValueRow
              key={index}
              {...formatFigure(figureId)}
              operator={index > 0 ? operator : undefined}
            />
          ))}
          <LabelValueRow
            {...formatFigure(metricId)}
            operator={operator && '='}
            hint={caption}
            isEmphasized
          />
        </DividedList>
      </View>
    </ExplanationSheet>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md, marginBottom: 0 } });
