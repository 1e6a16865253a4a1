import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  variant?: 'heading' | 'subheading' | 'overline';
  onExplain?: () => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  variant = 'heading',
  onExplain,
  trailing,
  style,
}: SectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isOverline = variant === 'overline';
  return (
    <View style={[styles.row, { marginTop: isOverline ? spacing.xxl : spacing.section }, style]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={variant}
          color={isOverline ? 'textSubtle' : 'textPrimary'}
          style={styles.title}
        >
          {title}
        </Text>
        {onExplain && (
          <Pressable
            aria-label={t('actions.explain', { subject: title })}
            feedback="pill"
            onPress={onExplain}
            style={styles.explain}
          >
            <Icon name="info" color="textSubtle" />
          </Pressable>
        )}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  title: { flexShrink: 1 },
  explain: { justifyContent: 'center', paddingLeft: spacing.sm, marginVertical: -spacing.sm },
});
