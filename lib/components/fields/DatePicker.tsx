import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { addDays, type IsoDate } from '@/lib/domain/dates';
import { formatDate } from '@/lib/i18n/formatDate';
import { maskDateInput } from '@/lib/i18n/inputMasks';
import { parseDate } from '@/lib/i18n/parseInput';
import { spacing } from '@/lib/theme/metrics';

import { isWithinLimits, type DateLimits } from './dateLimits';
import { MonthCalendar } from './MonthCalendar';
import { TextField } from './TextField';

export interface DatePickerProps extends DateLimits {
  value: IsoDate | null;
  onSelect: (date: IsoDate) => void;
}

const DATE_TEXT_LENGTH = 'DD/MM/YYYY'.length;

export function DatePicker({ value, onSelect, ...limits }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { today, minDate, maxDate } = limits;
  const shortcuts = [
    { label: t('calendar.today'), date: today },
    { label: t('calendar.yesterday'), date: addDays(today, -1) },
  ].filter(({ date }) => isWithinLimits(date, limits));

  function submitText(dateText: string): void {
    const date = parseDate(dateText);
    if (!date) setError(t('calendar.invalidDate'));
    else if (minDate && date < minDate)
      setError(t('calendar.beforeMinimum', { date: formatDate(minDate) }));
    else if (maxDate && date > maxDate)
      setError(t('calendar.afterMaximum', { date: formatDate(maxDate) }));
    else onSelect(date);
  }

  function changeText(typedText: string): void {
    const maskedText = maskDateInput(typedText);
    setText(maskedText);
    setError(undefined);
    if (maskedText.length === DATE_TEXT_LENGTH) submitText(maskedText);
  }

  return (
    <View style={styles.picker}>
      <TextField
        label={t('calendar.typeDate')}
        placeholder={t('calendar.placeholder')}
        inputMode="numeric"
        value={text}
        error={error}
        onChange={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <View style={styles.shortcuts}>
        {shortcuts.map(({ label, date }) => (
          <Chip key={date} label={label} onPress={() => onSelect(date)} />
        ))}
      </View>
      <MonthCalendar value={value} onSelect={onSelect} {...limits} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
