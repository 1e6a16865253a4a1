import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';
import type { Trade } from '@/lib/domain/records';
import { DiscardGuard } from '@/lib/features/shell/DiscardGuard';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { spacing } from '@/lib/theme/metrics';

import { AccountFields } from './AccountFields';
import { AssetFields } from './AssetFields';
import { DateFields } from './DateFields';
import type { TradeFormValues } from './formValues';
import { PriceFields } from './PriceFields';
import { SideSegments } from './SideSegments';
import { TradeEffects } from './TradeEffects';
import { TradeSource } from './TradeSource';
import { TradeTotal } from './TradeTotal';
import { TradeTypeButton } from './TradeTypeButton';
import { useTradeForm } from './useTradeForm';

interface TradeFormProps {
  initialValues: TradeFormValues;
  /** Absent for a new trade, like `isDeleted` and `onDelete`. */
  storedTrade?: Trade | null;
  isDeleted?: boolean;
  onDelete?: () => void;
}

export function TradeForm({
  initialValues,
  storedTrade = null,
  isDeleted = false,
  onDelete,
}: TradeFormProps): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { formik, status, drafts } = useTradeForm(initialValues, storedTrade);
  const title = t(`${storedTrade ? 'editTitles' : 'titles'}.${formik.values.tradeType}`);
  const isFinished = status === 'saved' || isDeleted;

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<Header title={title} onClose={navigateBack} trailing={<TradeTypeButton />} />}
        contentStyle={styles.content}
        footer={
          <DockedBar>
            {status === 'failed' && <SaveErrorBanner />}
            <Button
              label={t('common:actions.save')}
              isLoading={status === 'saving' || isFinished}
              onPress={() => void formik.submitForm()}
            />
          </DockedBar>
        }
      >
        <SideSegments />
        <TradeTotal storedTrade={storedTrade} />
        {storedTrade && <TradeSource trade={storedTrade} />}
        <AssetFields />
        <PriceFields />
        <DateFields />
        <AccountFields />
        {drafts && <TradeEffects drafts={drafts} />}
        {onDelete && (
          <Button
            label={t('delete')}
            variant="destructive"
            icon="trash-2"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </Screen>
      <DiscardGuard hasUnsavedChanges={formik.dirty && !isFinished} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  deleteButton: { marginTop: spacing.md },
});
