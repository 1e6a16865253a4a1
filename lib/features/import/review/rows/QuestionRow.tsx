import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { IconTile } from '@/lib/components/IconTile';
import { Text } from '@/lib/components/Text';
import type { AssetClass } from '@/lib/domain/records';
import type { AssetClassQuestion, Question, TickerQuestion } from '@/lib/import/preview/types';
import { spacing } from '@/lib/theme/metrics';

import type { AnswerActions } from '../useReview';

/** The other classes are in the sheet. */
const COMMON_ASSET_CLASSES: readonly AssetClass[] = ['fii', 'etf', 'unit', 'fiagro', 'stock'];

interface QuestionRowProps<Subject> {
  question: Subject;
  actions: AnswerActions;
  onOpenSheet: (question: Question) => void;
}

function includeAnswer<Value>(values: readonly Value[], answer: Value | null): Value[] {
  return [...new Set(answer === null ? values : [...values, answer])];
}

function TickerChips({
  question,
  actions,
  onOpenSheet,
}: QuestionRowProps<TickerQuestion>): ReactElement {
  const { t } = useTranslation('import');
  const tickers = includeAnswer(question.candidates, question.answer);
  return (
    <View style={styles.chips}>
      {tickers.map((ticker) => (
        <Chip
          key={ticker}
          label={ticker}
          isSelected={ticker === question.answer}
          onPress={() => actions.setTicker(question.id, ticker)}
        />
      ))}
      <Chip
        isFilled={tickers.length > 0}
        icon="edit-2"
        label={t(tickers.length > 0 ? 'question.otherTicker' : 'question.typeTicker')}
        onPress={() => onOpenSheet(question)}
      />
    </View>
  );
}

function AssetClassChips({
  question,
  actions,
  onOpenSheet,
}: QuestionRowProps<AssetClassQuestion>): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  return (
    <View style={styles.chips}>
      {includeAnswer(COMMON_ASSET_CLASSES, question.answer).map((assetClass) => (
        <Chip
          key={assetClass}
          label={t(`common:assetClasses.${assetClass}`)}
          isSelected={assetClass === question.answer}
          onPress={() => actions.setAssetClass(question.ticker, assetClass)}
        />
      ))}
      <Chip
        isFilled
        trailingIcon="chevron-down"
        label={t('question.otherAssetClass')}
        onPress={() => onOpenSheet(question)}
      />
    </View>
  );
}

export function QuestionRow({ question, ...props }: QuestionRowProps<Question>): ReactElement {
  const { t } = useTranslation('import');
  const subject = question.type === 'assetClass' ? question.ticker : question.securityText;
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        {question.answer === null ? (
          <IconTile icon="help-circle" color="due" background="dueTint" />
        ) : (
          <IconTile icon="check" color="gain" background="gainTint" />
        )}
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">{t(`question.${question.type}.title`, { subject })}</Text>
          <Text variant="caption" color="textSubtle">
            {t(`question.${question.type}.message`)}
          </Text>
        </View>
      </View>
      {question.type === 'assetClass' ? (
        <AssetClassChips question={question} {...props} />
      ) : (
        <TickerChips question={question} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.row, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
