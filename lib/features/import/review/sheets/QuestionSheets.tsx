import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/lib/components/Button';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { ASSET_CLASSES } from '@/lib/domain/records';
import { TickerField } from '@/lib/features/tradeForm/TickerField';
import { createTickerSchema } from '@/lib/features/tradeForm/tickerSchema';
import type { Question, TickerQuestion } from '@/lib/import/preview/types';

import type { AnswerActions } from '../useReview';

const TICKER_FORM_SCHEMA = object({ ticker: createTickerSchema() });

interface TickerFormProps {
  question: TickerQuestion;
  onSubmit: (ticker: string) => void;
}

function TickerForm({ question, onSubmit }: TickerFormProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  return (
    <Formik
      initialValues={{ ticker: question.answer ?? '' }}
      validationSchema={TICKER_FORM_SCHEMA}
      onSubmit={({ ticker }) => onSubmit(ticker)}
    >
      {({ submitForm }) => (
        <>
          <Text color="textSupporting">
            {t('question.tickerMessage', { subject: question.securityText })}
          </Text>
          <TickerField
            autoFocus
            name="ticker"
            preferredTickers={question.candidates}
            onSubmitEditing={() => void submitForm()}
          />
          <Button label={t('common:actions.confirm')} onPress={() => void submitForm()} />
        </>
      )}
    </Formik>
  );
}

interface QuestionSheetsProps {
  /** Both sheets are closed while this is `null`. */
  question: Question | null;
  actions: AnswerActions;
  onClose: () => void;
}

export function QuestionSheets({ question, actions, onClose }: QuestionSheetsProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const classQuestion = question?.type === 'assetClass' ? question : null;
  const tickerQuestion = question?.type === 'assetClass' ? null : question;
  return (
    <>
      <Sheet isOpen={tickerQuestion !== null} title={t('question.tickerTitle')} onClose={onClose}>
        {tickerQuestion && (
          <TickerForm
            key={tickerQuestion.id}
            question={tickerQuestion}
            onSubmit={(ticker) => {
              actions.setTicker(tickerQuestion.id, ticker);
              onClose();
            }}
          />
        )}
      </Sheet>
      <OptionSheet
        isOpen={classQuestion !== null}
        title={t('question.assetClass.title', { subject: classQuestion?.ticker })}
        options={ASSET_CLASSES.map((value) => ({
          value,
          label: t(`common:assetClasses.${value}`),
        }))}
        value={classQuestion?.answer ?? null}
        onSelect={(value) => classQuestion && actions.setAssetClass(classQuestion.ticker, value)}
        onClose={onClose}
      />
    </>
  );
}
