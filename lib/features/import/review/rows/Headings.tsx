import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { Icon } from '@/lib/components/Icon';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import type { FilePreview } from '@/lib/import/preview/types';
import { spacing } from '@/lib/theme/metrics';

import type { SectionName } from '../itemTypes';

export function ReviewSectionHeading({ name }: { name: SectionName }): ReactElement {
  const { t } = useTranslation('import');
  return (
    <View>
      <SectionHeading
        title={t(`sections.${name}.title`)}
        variant="subheading"
        style={styles.title}
      />
      {name !== 'files' && (
        <Text variant="caption" color="textSubtle" style={styles.lead}>
          {t(`sections.${name}.lead`)}
        </Text>
      )}
    </View>
  );
}

export function FileNameHeading({ file }: { file: FilePreview }): ReactElement {
  const { t } = useTranslation('import');
  return (
    <View accessible style={styles.file}>
      <Icon name="paperclip" size="xs" color="textSubtle" />
      <Text
        variant="caption"
        color="textSubtle"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.fileName}
      >
        {file.name}
      </Text>
      {file.unansweredQuestions.length > 0 && <Badge label={t('review.blockedFile')} tone="due" />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xxl, marginBottom: spacing.xs },
  lead: { marginBottom: spacing.md },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  fileName: { flex: 1 },
});
