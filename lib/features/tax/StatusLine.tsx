import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

export interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
  isCompact?: boolean;
}

export function StatusLine({ icon, color, text, isCompact }: StatusLineProps): ReactElement {
  return (
    <View style={[styles.line, { gap: isCompact ? spacing.xs : spacing.sm }]}>
      <Icon name={icon} size={isCompact ? 'xs' : 'sm'} color={color} />
      <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
