import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Icon } from '@/lib/components/Icon';
import { ListRow } from '@/lib/components/ListRow';
import type { Centavos } from '@/lib/domain/money';
import { spacing } from '@/lib/theme/metrics';

interface AmountRowProps {
  title: string;
  subtitle?: string;
  amount: Centavos;
  onPress: () => void;
}

export function AmountRow({ amount, ...rowProps }: AmountRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      isTrailingWide
      trailing={
        <View style={styles.trailing}>
          <Amount value={amount} color={amount === 0 ? 'textSubtle' : undefined} />
          <Icon name="chevron-right" color="textSubtle" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
