import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/lib/components/Text';
import { lightColors } from '@/lib/theme/colors';
import { borderWidths, sizes, spacing } from '@/lib/theme/metrics';

import type { DarfForm } from './darfForm';

const IMAGE_WIDTH = 720;

function FormText(props: TextProps): ReactElement {
  return <Text color="paperText" variant="caption" allowFontScaling={false} {...props} />;
}

/**
 * The form for view-shot to capture. It must precede the opaque screen that covers it: iOS cannot
 * capture a hidden view, and Android has no native view for one that is `collapsable`.
 */
export function DarfFormImage({ form, ref }: { form: DarfForm; ref: Ref<View> }): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <View ref={ref} collapsable={false} style={styles.page}>
        <View style={styles.form}>
          <View style={styles.column}>
            <View style={styles.heading}>
              <FormText variant="title">{form.title}</FormText>
              <FormText>{form.documentName}</FormText>
            </View>
            <View style={styles.box}>
              <FormText variant="footnote">{form.taxpayer.label}</FormText>
              <FormText variant="value">{form.taxpayer.value}</FormText>
            </View>
            <View style={styles.box}>
              <FormText>{form.subject}</FormText>
              <FormText variant="captionStrong">{form.validity}</FormText>
            </View>
          </View>
          <View style={[styles.column, styles.rightColumn]}>
            {form.fields.map(({ label, value }, index) => (
              <View key={label} style={[styles.box, styles.inline, index === 0 && styles.first]}>
                <FormText variant="footnote">{label}</FormText>
                <FormText variant="monoStrong">{value}</FormText>
              </View>
            ))}
            <View style={[styles.box, styles.authentication]}>
              <FormText variant="footnote">{form.authenticationLabel}</FormText>
            </View>
          </View>
        </View>
        <FormText variant="footnote">{form.footer}</FormText>
      </View>
    </View>
  );
}

const borderColor = lightColors.paperText;

const styles = StyleSheet.create({
  // `scroll` lets the page be taller than the screen.
  container: { position: 'absolute', inset: 0, overflow: 'scroll', pointerEvents: 'none' },
  page: {
    width: IMAGE_WIDTH,
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: lightColors.paper,
  },
  form: { flexDirection: 'row', borderWidth: borderWidths.thick, borderColor },
  column: { flex: 1 },
  rightColumn: { borderLeftWidth: borderWidths.thick, borderColor },
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderColor,
  },
  inline: {
    minHeight: sizes.tileLarge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  first: { borderTopWidth: 0 },
  authentication: { minHeight: sizes.emptyCircle },
});
