import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/lib/api/types';
import { Card } from '@/lib/components/Card';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { getTimestampDate } from '@/lib/domain/dates';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export function IdentityCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { formatMonthYear } = useFormat();
  const creationDate = getTimestampDate(user.createdAt);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentFill }]}>
        <Text variant="heading" color="textOnFill">
          {user.email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View accessible style={styles.texts}>
        <Text variant="value" numberOfLines={2}>
          {user.email}
        </Text>
        <Text variant="caption" color="textSubtle">
          {t('createdIn', { month: formatMonthYear(creationDate) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  avatar: {
    width: sizes.actionCircle,
    height: sizes.actionCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
