import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { DateField } from '@/lib/components/fields/DateField';
import { FieldRow } from '@/lib/components/fields/FieldRow';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { createCustomRange, type BoundedDateRange } from '@/lib/domain/performance/dateRange';
import { useToday } from '@/lib/records/useToday';

interface RangeFormProps {
  initialRange: BoundedDateRange;
  onApply: (range: BoundedDateRange) => void;
}

function RangeForm({ initialRange, onApply }: RangeFormProps): ReactElement {
  const { t } = useTranslation('performance');
  const today = useToday();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  return (
    <>
      <FieldRow>
        <DateField
          label={t('range.startDate')}
          value={startDate}
          onChange={setStartDate}
          today={today}
        />
        <DateField label={t('range.endDate')} value={endDate} onChange={setEndDate} today={today} />
      </FieldRow>
      <Button
        label={t('range.apply')}
        onPress={() => onApply(createCustomRange(startDate, endDate))}
      />
    </>
  );
}

interface CustomRangeSheetProps extends RangeFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CustomRangeSheet({
  isOpen,
  onClose,
  ...formProps
}: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation('performance');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('range.options.custom')}>
      <RangeForm {...formProps} />
    </Sheet>
  );
}
