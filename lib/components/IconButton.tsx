import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const iconColor = isDisabled ? 'controlOutline' : color;
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      feedback="pill"
      onPress={() => onPress()}
      style={styles.button}
    >
      {isFilled ? (
        <IconTile icon={icon} color={iconColor} size="tileLarge" isRound />
      ) : (
        <Icon name={icon} size="lg" color={iconColor} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
