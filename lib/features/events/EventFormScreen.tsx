import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { DiscardGuard } from '@/lib/features/shell/DiscardGuard';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import type { SaveStatus } from '@/lib/records/useSaveStatus';
import { spacing } from '@/lib/theme/metrics';

interface Deletion {
  label: string;
  title: string;
  message: string;
  onConfirm: () => void;
}

interface EventFormScreenProps {
  title: string;
  ticker: string;
  status: SaveStatus;
  isGone: boolean;
  isDirty: boolean;
  /** Null hides the docked button. */
  submission: { label: string; onPress: () => void } | null;
  /** A banner above the docked button that says why the form cannot be saved. */
  blocker?: ReactNode;
  /** Null for a new record. */
  deletion: Deletion | null;
  children: ReactNode;
}

function DeleteButton({ label, title, message, onConfirm }: Deletion): ReactElement {
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');

  // Deleting leaves the screen, which must wait until the native modal is dismissed.
  function finishClosing(): void {
    if (step !== 'confirmed') return;
    setStep('idle');
    onConfirm();
  }

  return (
    <View style={styles.deletion}>
      <Button
        variant="destructive"
        icon="trash-2"
        label={label}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        isOpen={step === 'confirming'}
        onClose={() => setStep('idle')}
        onClosed={finishClosing}
        title={title}
        message={message}
        confirmLabel={label}
        onConfirm={() => setStep('confirmed')}
      />
    </View>
  );
}

/** The frame of the corporate action and income forms. It leaves once `status` is `saved`. */
export function EventFormScreen(props: EventFormScreenProps): ReactElement {
  const { title, ticker, status, isGone, isDirty, submission, blocker, deletion, children } = props;
  const isSaved = status === 'saved';
  const isBusy = isSaved || status === 'saving';

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  if (isGone && !isBusy) return <RecordGoneScreen />;
  const footer = submission && (
    <DockedBar>
      {blocker}
      {status === 'failed' && <SaveErrorBanner />}
      <Button {...submission} isLoading={isBusy} />
    </DockedBar>
  );
  return (
    <AmountVisibilityProvider isHidden={false}>
      <Screen header={<Header title={title} onClose={navigateBack} />} footer={footer}>
        <LargeTitle title={ticker} />
        <View style={styles.fields}>{children}</View>
        {deletion && <DeleteButton {...deletion} />}
      </Screen>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </AmountVisibilityProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  deletion: { marginTop: spacing.xxl },
});
