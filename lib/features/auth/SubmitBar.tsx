import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ApiErrorCode } from '@/lib/api/apiError';
import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { spacing } from '@/lib/theme/metrics';

import { RequestErrorBanner } from './RequestErrorBanner';

interface SubmitBarProps {
  label: string;
  isLoading: boolean;
  errorCode?: ApiErrorCode;
}

export function SubmitBar({ label, isLoading, errorCode }: SubmitBarProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <View style={styles.bar}>
      <DockedBar hasDivider={false}>
        <RequestErrorBanner code={errorCode} />
        <Button label={label} isLoading={isLoading} onPress={() => void submitForm()} />
      </DockedBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the button with the fields above it.
  bar: { paddingHorizontal: spacing.gutter - spacing.cardGutter },
});
