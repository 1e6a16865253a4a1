import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  drawing?: ReactNode;
  /** The actions, stacked under the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  drawing,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {drawing}
      {icon && <IconTile icon={icon} color="textSubtle" size="emptyCircle" isRound />}
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="label" color="textSubtle" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      title={t('states.loadErrorTitle')}
      message={t('states.loadErrorMessage')}
    >
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function RecordGoneState({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="slash"
      title={t('states.recordGoneTitle')}
      message={t('states.recordGoneMessage')}
    >
      <Button label={t('actions.back')} variant="secondary" onPress={onBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.section + spacing.lg,
    paddingBottom: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.xs },
});
