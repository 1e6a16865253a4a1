import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { spacing } from '@/lib/theme/metrics';

import type { PositionAction } from './usePositionActions';

export function PositionShortcuts({ actions }: { actions: PositionAction[] }): ReactElement {
  const { t } = useTranslation('position');
  return (
    <View style={styles.row}>
      {actions.map(({ name, icon, href }) => (
        <Chip
          key={name}
          isFilled
          icon={icon}
          label={t(`shortcuts.${name}`)}
          accessibilityLabel={t(`actions.${name}`)}
          onPress={() => router.push(href)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.lg },
});
