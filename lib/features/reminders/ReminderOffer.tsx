import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/lib/components/Card';
import { IconTile } from '@/lib/components/IconTile';
import { useToast } from '@/lib/components/OverlayProvider';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import { useCalculation } from '@/lib/records/useCalculation';
import { useSettings, useUpdateSettings } from '@/lib/store/useSettings';
import { spacing } from '@/lib/theme/metrics';

import { useNotificationPermission } from './NotificationPermission';

/** Explains reminders before the system prompt. It shows while tax is owed, until it is answered. */
export function ReminderOffer({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { showToast } = useToast();
  const { remindersEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const { amountToPay } = useCalculation().taxSummary;
  if (!remindersEnabled || permission !== 'undetermined' || amountToPay === 0) return null;

  function declineOffer(): void {
    updateSettings({ remindersEnabled: false });
    showToast(t('offer.declined'), 'neutral');
  }

  async function acceptOffer(): Promise<void> {
    if (await requestPermission()) showToast(t('offer.accepted'));
    else declineOffer();
  }

  return (
    <Card style={[styles.card, style]}>
      <IconTile icon="bell" color="gain" background="gainTint" />
      <View style={styles.body}>
        <Text variant="labelStrong">{t('offer.title')}</Text>
        <Text variant="caption" color="textSupporting">
          {t('offer.message')}
        </Text>
        <View style={styles.actions}>
          <TextLink label={t('offer.accept')} onPress={() => void acceptOffer()} />
          <TextLink label={t('offer.decline')} color="textSubtle" onPress={declineOffer} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingBottom: 0 },
  body: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
