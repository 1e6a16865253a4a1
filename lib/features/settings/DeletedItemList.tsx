import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/lib/auth/useSession';
import { Icon } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/metrics';

const DATA_ITEMS = ['trades', 'portfolios', 'tax'] as const;
const ITEMS_BY_SCOPE = { data: DATA_ITEMS, account: ['login', ...DATA_ITEMS] } as const;

export type DeletionScope = keyof typeof ITEMS_BY_SCOPE;

export function DeletedItemList({ scope }: { scope: DeletionScope }): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  return (
    <View style={styles.list}>
      {ITEMS_BY_SCOPE[scope].map((item) => (
        <View key={item} style={styles.item}>
          <Icon name="x" size="sm" color="loss" />
          <Text variant="label" style={styles.label}>
            {t(`deletion.items.${item}`, { email: user?.email })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
