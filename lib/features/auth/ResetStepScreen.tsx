import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Meter } from '@/lib/components/Meter';
import { Screen } from '@/lib/components/Screen';
import { sizes, spacing } from '@/lib/theme/metrics';

const STEP_COUNT = 2;

interface ResetStepScreenProps {
  /** From 1 to `STEP_COUNT`. */
  step: number;
  title: string;
  lead: string;
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function ResetStepScreen({
  step,
  title,
  lead,
  footer,
  onBack,
  children,
}: ResetStepScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const progressLabel = t('reset.progress', { step, stepCount: STEP_COUNT });
  return (
    <Screen
      header={<Header title={progressLabel} onBack={onBack} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Meter fraction={step / STEP_COUNT} label={progressLabel} height={sizes.progressBar} />
      <View style={styles.title}>
        <LargeTitle title={title} subtitle={lead} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  title: { marginTop: spacing.md },
});
