import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormField } from '@/lib/components/fields/useFormField';
import type { IconName } from '@/lib/components/Icon';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { TextLink } from '@/lib/components/TextLink';
import { TRADE_TYPES, type TradeType } from '@/lib/domain/records';
import { spacing } from '@/lib/theme/metrics';
import { maxFontScales } from '@/lib/theme/typography';

const TRADE_TYPE_ICONS: Record<TradeType, IconName> = {
  regular: 'repeat',
  openingBalance: 'flag',
  exercise: 'git-merge',
};

export function TradeTypeButton(): ReactElement {
  const { t } = useTranslation('tradeForm');
  const { value, onChange } = useFormField<TradeType>('tradeType');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <TextLink
        label={t('tradeType.button')}
        maxFontScale={maxFontScales.compact}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('tradeType.label')}
        options={TRADE_TYPES.map((tradeType) => ({
          value: tradeType,
          label: t(`tradeType.labels.${tradeType}`),
          hint: t(`tradeType.hints.${tradeType}`),
          icon: TRADE_TYPE_ICONS[tradeType],
        }))}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: spacing.md } });
