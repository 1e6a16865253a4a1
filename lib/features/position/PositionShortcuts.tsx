import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import type { PositionAction } from './usePositionActions';

const MAX_FULL_LABEL_COUNT = 2;

export function PositionShortcuts({ actions }: { actions: PositionAction[] }): ReactElement | null {
  const { t } = useTranslation('position');
  const { colors } = useTheme();
  if (actions.length === 0) return null;
  const labelGroup = actions.length > MAX_FULL_LABEL_COUNT ? 'shortcuts' : 'actions';
  return (
    <View style={styles.row}>
      {actions.map(({ name, icon, href }) => (
        <Pressable
          key={name}
          aria-label={t(`actions.${name}`)}
          feedback="button"
          onPress={() => router.push(href)}
          style={[styles.tile, { backgroundColor: colors.surfaceSecondary }]}
        >
          <Icon name={icon} color="gain" />
          <Text
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {t(`${labelGroup}.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xl },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
