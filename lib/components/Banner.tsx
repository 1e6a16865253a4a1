import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONE_COLORS, type Tone } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TextLink } from './TextLink';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  gain: 'check-circle',
  due: 'clock',
  loss: 'alert-circle',
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button. Not for use with `action`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onPress,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[tint] },
    action && styles.withAction,
    style,
  ];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        <View
          accessible={!onPress}
          role={tone === 'loss' && !onPress ? 'alert' : undefined}
          style={styles.texts}
        >
          <Text variant="labelStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="textSupporting">
              {message}
            </Text>
          ) : null}
        </View>
        {action && <TextLink {...action} color={text} trailingIcon="arrow-right" />}
      </View>
    </>
  );

  if (!onPress) return <View style={bannerStyle}>{content}</View>;
  return (
    <Pressable onPress={() => onPress()} style={[bannerStyle, styles.pressable]}>
      {content}
      <Icon name="chevron-right" color={text} />
    </Pressable>
  );
}

/** Reports a failed action. Phones do not announce `role="alert"`, so this announces `title`. */
export function ErrorBanner(props: Omit<BannerProps, 'tone'>): ReactElement {
  const { title } = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return <Banner tone="loss" {...props} />;
}

export function SaveErrorBanner(): ReactElement {
  const { t } = useTranslation();
  return <ErrorBanner title={t('states.saveErrorTitle')} message={t('states.saveErrorMessage')} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.row,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  withAction: { paddingBottom: spacing.xxs },
  pressable: { alignItems: 'center' },
  body: { flex: 1 },
  texts: { gap: spacing.xxs },
});
