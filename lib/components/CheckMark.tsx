import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radii, sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The indicator of a checkbox, or of a radio button when `isRound`. */
export function CheckMark({ isChecked, isRound = false }: CheckMarkProps): ReactElement {
  const { colors } = useTheme();
  const markColors = isChecked
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { borderColor: colors.controlOutline };
  return (
    <View style={[styles.mark, markColors, { borderRadius: isRound ? radii.full : radii.xs }]}>
      {isChecked && <Icon name="check" size="sm" color="textOnFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thick,
  },
});
