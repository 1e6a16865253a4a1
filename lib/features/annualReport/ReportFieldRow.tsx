import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAmountsHidden } from '@/lib/components/AmountVisibility';
import { Icon } from '@/lib/components/Icon';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { formatPasteAmount } from '@/lib/domain/annualReport/programText';
import { useCopyText } from '@/lib/features/sharing/useCopyText';
import { HIDDEN_DIGITS } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

import type { ReportField } from './types';

export function ReportFieldRow({ field }: { field: ReportField }): ReactElement {
  const { t } = useTranslation('annualReport');
  const { formatMoney } = useFormat();
  const areAmountsHidden = useAmountsHidden();
  const copyText = useCopyText();
  const { label } = field;
  const copyValue = (pasteText: string): void => void copyText(pasteText, t('copied', { label }));

  if (field.kind === 'missing') {
    return <LabelValueRow label={label} value={t('questions.missing')} valueColor="due" />;
  }
  if (field.kind === 'description' || field.kind === 'name') {
    const isHidden = areAmountsHidden && field.kind === 'description';
    return (
      <Pressable onPress={() => copyValue(field.text)} style={styles.stacked}>
        <View style={styles.texts}>
          <Text variant="label" color="textSubtle">
            {label}
          </Text>
          <Text variant="caption">{isHidden ? HIDDEN_DIGITS : field.text}</Text>
        </View>
        <Icon name="copy" size="sm" color="textSubtle" />
      </Pressable>
    );
  }

  const isAmount = field.kind === 'amount';
  return (
    <LabelValueRow
      isCompact
      label={label}
      value={isAmount ? formatMoney(field.amount) : field.text}
      valueColor={isAmount && field.amount < 0 ? 'loss' : undefined}
      actionIcon="copy"
      onPress={() => copyValue(isAmount ? formatPasteAmount(field.amount) : field.pasteText)}
    />
  );
}

const styles = StyleSheet.create({
  stacked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
