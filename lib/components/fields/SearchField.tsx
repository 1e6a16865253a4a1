import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { IconButton } from '@/lib/components/IconButton';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales, typography } from '@/lib/theme/typography';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = typography.input;
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceSecondary }]}>
      <Icon name="search" color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSubtle}
        value={value}
        onChangeText={onChange}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScales.regular}
        style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }]}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          color="textSubtle"
          label={t('actions.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
