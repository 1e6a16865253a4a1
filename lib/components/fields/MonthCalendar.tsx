import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/components/Icon';
import { IconButton } from '@/lib/components/IconButton';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import {
  addMonths,
  getDayOfMonth,
  getMonthId,
  MONTHS_PER_YEAR,
  type IsoDate,
} from '@/lib/domain/dates';
import { formatDate, WEEKDAY_NAMES } from '@/lib/i18n/formatDate';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { isWithinLimits, type DateLimits } from './dateLimits';
import { listMonthWeeks } from './monthWeeks';

interface MonthCalendarProps extends DateLimits {
  value: IsoDate | null;
  onSelect: (date: IsoDate) => void;
}

function CalendarDay({
  date,
  value,
  onSelect,
  ...limits
}: MonthCalendarProps & { date: IsoDate }): ReactElement {
  const { colors } = useTheme();
  const isSelected = date === value;
  const isEnabled = isWithinLimits(date, limits);
  const unselectedColor = isEnabled ? 'textPrimary' : 'controlOutline';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date)}
      disabled={!isEnabled}
      feedback="pill"
      onPress={() => onSelect(date)}
      style={styles.dayTarget}
    >
      <View
        style={[
          styles.day,
          date === limits.today && {
            borderColor: colors.gain,
            borderWidth: borderWidths.thick,
          },
          isSelected && { backgroundColor: colors.accentFill, borderWidth: 0 },
        ]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'textOnFill' : unselectedColor}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Pressable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatMonthTitle } = useFormat();
  const [month, setMonth] = useState(getMonthId(props.value || props.today));

  function renderArrow(icon: IconName, label: string, monthCount: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        onPress={() => setMonth(addMonths(month, monthCount))}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {renderArrow('chevrons-left', t('calendar.previousYear'), -MONTHS_PER_YEAR)}
        {renderArrow('chevron-left', t('calendar.previousMonth'), -1)}
        <Text
          variant="value"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.fill}
        >
          {formatMonthTitle(month)}
        </Text>
        {renderArrow('chevron-right', t('calendar.nextMonth'), 1)}
        {renderArrow('chevrons-right', t('calendar.nextYear'), MONTHS_PER_YEAR)}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES[language].map((name) => (
          <Text
            key={name}
            variant="overline"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.fill}
          >
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {listMonthWeeks(month).map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map((date) => (
              <View key={date} style={styles.dayCell}>
                {getMonthId(date) === month && <CalendarDay {...props} date={date} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const MAX_WEEK_COUNT = 6;

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.lg, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  // A constant height keeps the arrows under the finger when the number of weeks changes.
  weeks: { minHeight: MAX_WEEK_COUNT * sizes.touchTarget },
  dayCell: { flex: 1, alignItems: 'center' },
  dayTarget: { alignItems: 'center', justifyContent: 'center' },
  day: {
    width: sizes.tileLarge,
    height: sizes.tileLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
