import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/lib/components/Icon';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { radii, spacing } from '@/lib/theme/metrics';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { FieldLabel } from './FieldLabel';

interface PickerFieldProps extends FieldProps {
  text: string | null;
  placeholder?: string;
  icon: IconName;
  isOpen: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  isOpen,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayedText = text ?? placeholder ?? t('fields.select');
  return (
    <FieldFrame isFocused={isOpen} {...frameProps}>
      <Pressable
        aria-label={`${label}, ${displayedText}`}
        disabled={frameProps.isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <FieldLabel label={label} />
        <View style={styles.valueRow}>
          <Text
            variant="input"
            color={text === null ? 'textSubtle' : 'textPrimary'}
            numberOfLines={1}
            style={styles.value}
          >
            {displayedText}
          </Text>
          <Icon name={icon} size="sm" color="textSubtle" />
        </View>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  value: { flex: 1 },
});
