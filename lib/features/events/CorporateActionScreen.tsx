import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { SelectField } from '@/lib/components/fields/SelectField';
import { Text } from '@/lib/components/Text';
import { findRightTicker } from '@/lib/domain/position/expiringSeries';
import type { CorporateAction } from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { usePositionDetail } from '@/lib/features/position/usePositionDetail';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { getNewTradeHref } from '@/lib/features/shell/routes';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { formatDate } from '@/lib/i18n/formatDate';
import { useCalculation } from '@/lib/records/useCalculation';
import { useRecords } from '@/lib/records/useRecords';

import { ActionFields } from './ActionFields';
import { ActionPreview } from './ActionPreview';
import { EventFormScreen } from './EventFormScreen';
import { EventTypeList } from './EventTypeList';
import { SubscriptionSteps } from './SubscriptionSteps';
import { useActionForm } from './useActionForm';
import { useEditedRecord, type EditedRecord } from './useEditedRecord';
import { useEventTypeOptions } from './useEventTypeOptions';

function ActionForm({ edited }: { edited: EditedRecord<CorporateAction> }): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { ticker, stored, isGone } = edited;
  const { positions } = useCalculation().ledger;
  const { portfolioId } = usePositionDetail(ticker, null);
  const { status, saveDrafts } = useSaveAction();
  const { formik, evaluation, selectEventType } = useActionForm(edited, saveDrafts);
  const typeOptions = useEventTypeOptions(stored === null);
  const { eventType, date } = formik.values;

  function openSubscriptionForm(): void {
    router.replace(
      getNewTradeHref({
        ticker,
        portfolioId: portfolioId ?? undefined,
        tradeType: 'exercise',
        side: 'buy',
        exercisedTicker: findRightTicker(positions, ticker),
      }),
    );
  }

  const submission =
    eventType === 'subscription'
      ? { label: t('subscription.record'), onPress: openSubscriptionForm }
      : { label: t('common:actions.save'), onPress: () => void formik.submitForm() };
  const refusalBanner = evaluation?.refusal && (
    <Banner
      tone="loss"
      title={t('refusals.title')}
      message={t(`refusals.${evaluation.refusal}`, { ticker })}
    />
  );
  const deletion = stored && {
    label: t('action.delete'),
    title: t('action.deleteTitle', { ticker }),
    message: t('action.deleteMessage', { date: formatDate(stored.date) }),
    onConfirm: () => void saveDrafts([toTombstone(stored)], t('action.deleted')),
  };

  return (
    <FormikProvider value={formik}>
      <EventFormScreen
        title={t(stored ? 'action.editTitle' : 'action.newTitle')}
        ticker={ticker}
        status={status}
        isGone={isGone}
        isDirty={formik.dirty}
        submission={eventType === null ? null : submission}
        blocker={refusalBanner}
        deletion={deletion}
      >
        {eventType === null ? (
          <EventTypeList options={typeOptions} onSelect={selectEventType} />
        ) : (
          <>
            <Text color="textSupporting">{t(`explanations.${eventType}`)}</Text>
            <SelectField
              label={t('action.type')}
              options={typeOptions}
              value={eventType}
              onChange={selectEventType}
            />
          </>
        )}
        {eventType === 'subscription' && <SubscriptionSteps />}
        {eventType !== null && eventType !== 'subscription' && (
          <>
            <ActionFields actionType={eventType} />
            {!evaluation?.refusal && (
              <ActionPreview
                preview={evaluation?.refusal === null ? evaluation : null}
                date={date}
              />
            )}
          </>
        )}
      </EventFormScreen>
    </FormikProvider>
  );
}

function ActionRoute(): ReactElement {
  const edited = useEditedRecord(useRecords().corporateAction);
  return edited ? <ActionForm edited={edited} /> : <RecordGoneScreen />;
}

export function CorporateActionScreen(): ReactElement {
  return (
    <RecordsGate>
      <ActionRoute />
    </RecordsGate>
  );
}
