import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/metrics';

import { listLimits } from './reportText';

export function ReportLimits(): ReactElement {
  const { t } = useTranslation('annualReport');
  return (
    <>
      <SectionHeading variant="overline" title={t('limits.title')} />
      {listLimits(t).map((limit) => (
        <View key={limit} style={styles.row}>
          <Icon name="minus" size="sm" color="textSubtle" />
          <Text variant="caption" color="textSupporting" style={styles.text}>
            {limit}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  text: { flex: 1 },
});
