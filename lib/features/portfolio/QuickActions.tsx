import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/components/Icon';
import { IconTile } from '@/lib/components/IconTile';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { getNewTradeHref, IMPORT_PATH } from '@/lib/features/shell/routes';
import { spacing } from '@/lib/theme/metrics';
import { maxFontScales } from '@/lib/theme/typography';

interface ActionCircleProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionCircle({ icon, label, onPress }: ActionCircleProps): ReactElement {
  return (
    <Pressable aria-label={label} feedback="pill" onPress={() => onPress()} style={styles.action}>
      <IconTile isRound icon={icon} color="gain" size="actionCircle" />
      <Text variant="footnoteStrong" align="center" maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </Pressable>
  );
}

interface QuickActionsProps {
  portfolioId: string;
  onAddTicker: () => void;
}

export function QuickActions({ portfolioId, onAddTicker }: QuickActionsProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  return (
    <View style={styles.row}>
      <ActionCircle
        icon="plus"
        label={t('common:actions.newTrade')}
        onPress={() => router.push(getNewTradeHref({ portfolioId }))}
      />
      <ActionCircle
        icon="download"
        label={t('common:actions.import')}
        onPress={() => router.push(IMPORT_PATH)}
      />
      <ActionCircle icon="star" label={t('watches.add')} onPress={onAddTicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
