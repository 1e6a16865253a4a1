import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/lib/components/IconButton';
import { getTaxMonth } from '@/lib/domain/calculation';
import { addMonths, type MonthId } from '@/lib/domain/dates';
import { useCalculation } from '@/lib/records/useCalculation';

const ARROWS = [
  { monthCount: -1, icon: 'chevron-left', labelKey: 'calendar.previousMonth' },
  { monthCount: 1, icon: 'chevron-right', labelKey: 'calendar.nextMonth' },
] as const;

/** Changes the month without adding to the history, so that Back leaves the screen. */
export function MonthArrows({ monthId }: { monthId: MonthId }): ReactElement {
  const { t } = useTranslation();
  const calculation = useCalculation();
  return (
    <>
      {ARROWS.map(({ monthCount, icon, labelKey }) => {
        const id = addMonths(monthId, monthCount);
        return (
          <IconButton
            key={icon}
            icon={icon}
            label={t(labelKey)}
            isDisabled={getTaxMonth(calculation, id) === null}
            onPress={() => router.setParams({ id })}
          />
        );
      })}
    </>
  );
}
