import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/lib/components/fields/FieldRow';
import { FormDateField, FormDecimalField } from '@/lib/components/fields/FormFields';
import { Text } from '@/lib/components/Text';
import { MAX_DATE, MIN_DATE } from '@/lib/domain/recordLimits';
import { CURRENCY_SYMBOL } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';
import { spacing } from '@/lib/theme/metrics';

interface TermFieldProps {
  label: string;
  hint?: string;
}

/** A corporate action can be scheduled, so future dates are allowed. */
export function EventDateField(props: TermFieldProps): ReactElement {
  const today = useToday();
  return (
    <FormDateField {...props} name="date" today={today} minDate={MIN_DATE} maxDate={MAX_DATE} />
  );
}

export function UnitAmountField(props: TermFieldProps): ReactElement {
  return <FormDecimalField {...props} name="unitAmount" prefix={CURRENCY_SYMBOL} />;
}

export function CostPercentField(): ReactElement {
  const { t } = useTranslation('events');
  return (
    <FormDecimalField
      name="costPercent"
      suffix="%"
      label={t('action.costPercent')}
      hint={t('action.costPercentHint')}
    />
  );
}

/** Lays out the two terms of a ratio, with one `hint` under both. */
export function RatioRow({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <FieldRow>{children}</FieldRow>
      <Text variant="caption" color="textSubtle" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
