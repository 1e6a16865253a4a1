import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { DividedList } from '@/lib/components/Divider';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import { spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { ReportFieldRow } from './ReportFieldRow';
import type { ReportEntry, ReportQuestion } from './types';

interface ReportEntryCardProps {
  entry: ReportEntry;
  onAnswer: (question: ReportQuestion) => void;
}

export const ReportEntryCard = memo(function ReportEntryCard({
  entry: { title, code, hint, fields, question },
  onAnswer,
}: ReportEntryCardProps): ReactElement {
  const { t } = useTranslation('annualReport');
  const { colors } = useTheme();
  return (
    <Card variant="rows" style={styles.card}>
      <View accessible style={[styles.heading, { backgroundColor: colors.surfaceSecondary }]}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          {code ? (
            <Text variant="mono" color="textSupporting">
              {code}
            </Text>
          ) : null}
        </View>
        {hint ? (
          <Text variant="caption" color="textSubtle">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.fields}>
        <DividedList>
          {/* Index keys let FlashList reuse the rows when it recycles the card. */}
          {fields.map((field, index) => (
            <ReportFieldRow key={index} field={field} />
          ))}
          {question && (
            <TextLink
              label={t(`questions.${question.kind}`, { ticker: question.ticker })}
              trailingIcon="arrow-right"
              onPress={() => onAnswer(question)}
            />
          )}
        </DividedList>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  fields: { paddingHorizontal: spacing.row },
});
