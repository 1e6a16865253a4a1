import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/components/Icon';
import { IconTile } from '@/lib/components/IconTile';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/metrics';

interface CardHeaderProps {
  icon: IconName;
  title: string;
  reference: string;
  children?: ReactNode;
}

export function CardHeader({ icon, title, reference, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View accessible style={styles.row}>
        <IconTile icon={icon} size="tileLarge" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="mono" color="textSubtle">
            {reference}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
