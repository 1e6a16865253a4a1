import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { Icon, type IconName } from '@/lib/components/Icon';
import { IconTile } from '@/lib/components/IconTile';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import type { PickableFileType } from '@/lib/services/types';
import { spacing } from '@/lib/theme/metrics';

import { FileGuideSheet } from './FileGuideSheet';

interface SourceCardProps {
  fileType: PickableFileType;
  icon: IconName;
  onPress: (fileType: PickableFileType) => void;
}

function SourceCard({ fileType, icon, onPress }: SourceCardProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <Card variant="rows">
      <Pressable onPress={() => onPress(fileType)} style={styles.source}>
        <IconTile icon={icon} color="gain" size="actionCircle" isRound />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t(`sources.${fileType}.title`)}</Text>
          <Text variant="caption" color="textSubtle">
            {t(`sources.${fileType}.hint`)}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSubtle" />
      </Pressable>
    </Card>
  );
}

export function SourceList({
  onPickFiles,
}: {
  onPickFiles: (fileType: PickableFileType) => void;
}): ReactElement {
  const { t } = useTranslation('import');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  return (
    <View style={styles.list}>
      <SourceCard fileType="note" icon="file-text" onPress={onPickFiles} />
      <SourceCard fileType="spreadsheet" icon="grid" onPress={onPickFiles} />
      <View>
        <SourceCard fileType="export" icon="archive" onPress={onPickFiles} />
        <TextLink
          label={t('guide.title')}
          trailingIcon="help-circle"
          onPress={() => setIsGuideOpen(true)}
        />
      </View>
      <FileGuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
