import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import type { Option } from '@/lib/components/option';
import { RangePills } from '@/lib/components/RangePills';
import { RANGE_PRESETS, type BoundedDateRange } from '@/lib/domain/performance/dateRange';
import { formatDate } from '@/lib/i18n/formatDate';
import { sizes, spacing } from '@/lib/theme/metrics';

import { CustomRangeSheet } from './CustomRangeSheet';
import type { RangeSelection } from './usePerformance';

type RangeOption = RangeSelection['option'];

interface RangeSelectorProps {
  option: RangeOption;
  range: BoundedDateRange;
  tone: 'gain' | 'loss';
  onChange: (selection: RangeSelection) => void;
}

export function RangeSelector({ option, range, tone, onChange }: RangeSelectorProps): ReactElement {
  const { t } = useTranslation('performance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options: Option<RangeOption>[] = [
    ...RANGE_PRESETS.map((preset) => ({ value: preset, label: t(`range.options.${preset}`) })),
    { value: 'custom', label: t('range.options.custom'), icon: 'calendar' },
  ];

  function selectOption(nextOption: RangeOption): void {
    if (nextOption === 'custom') setIsSheetOpen(true);
    else onChange({ option: nextOption });
  }

  function applyRange(customRange: BoundedDateRange): void {
    setIsSheetOpen(false);
    onChange({ option: 'custom', range: customRange });
  }

  return (
    <View style={styles.selector}>
      <RangePills
        label={t('range.label')}
        options={options}
        value={option}
        onChange={selectOption}
        tone={tone}
      />
      {option === 'custom' && (
        <View style={styles.dates}>
          <Chip
            isFilled
            trailingIcon="chevron-down"
            label={t('range.dates', {
              startDate: formatDate(range.startDate),
              endDate: formatDate(range.endDate),
            })}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      <CustomRangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        initialRange={range}
        onApply={applyRange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen the touch targets extend into the gutters.
  selector: {
    alignSelf: 'center',
    width: '100%',
    minWidth: (RANGE_PRESETS.length + 1) * sizes.touchTarget,
    marginTop: spacing.md,
  },
  dates: { flexDirection: 'row', justifyContent: 'center' },
});
