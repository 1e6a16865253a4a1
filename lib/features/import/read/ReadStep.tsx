import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { IconTile } from '@/lib/components/IconTile';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListScreen } from '@/lib/components/ListScreen';
import { Meter } from '@/lib/components/Meter';
import { Text } from '@/lib/components/Text';
import type { ReadProgress } from '@/lib/import/reading/types';
import { spacing } from '@/lib/theme/metrics';

import { CardSegment } from '../CardSegment';

interface FileProgressRowProps {
  fileName: string;
  isFinished: boolean;
  /** Null unless this file is being read, so that a progress event renders one row. */
  progress: ReadProgress | null;
}

const FileProgressRow = memo(function FileProgressRow({
  fileName,
  isFinished,
  progress,
}: FileProgressRowProps): ReactElement {
  const { t } = useTranslation('import');
  const pages = progress?.pages;
  const isActive = progress !== null;
  const activeStatus = pages ? t('read.page', { ...pages }) : t('read.opening');
  const inactiveStatus = t(isFinished ? 'read.finished' : 'read.queued');
  return (
    <View style={styles.row}>
      <IconTile
        icon={isFinished ? 'check' : 'file'}
        color={isFinished || isActive ? 'gain' : 'textSubtle'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="textSubtle" isTabular>
          {isActive ? activeStatus : inactiveStatus}
        </Text>
        {isActive && (
          <View style={styles.meter}>
            <Meter label={fileName} fraction={pages ? pages.page / pages.pageCount : 0} />
          </View>
        )}
      </View>
    </View>
  );
});

interface ReadStepProps {
  fileNames: string[];
  progress: ReadProgress;
  onCancel: () => void;
}

export function ReadStep({ fileNames, progress, onCancel }: ReadStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const fileCount = fileNames.length;
  const title = t('read.title', { count: fileCount, fileNumber: progress.fileIndex + 1 });
  return (
    <ListScreen
      header={<Header onBack={onCancel} summary={{ title }} />}
      footer={
        <DockedBar>
          <Button label={t('common:actions.cancel')} variant="secondary" onPress={onCancel} />
        </DockedBar>
      }
      data={fileNames}
      extraData={progress}
      ListHeaderComponent={
        <View style={styles.title}>
          <LargeTitle title={title} subtitle={t('read.lead')} />
        </View>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === fileCount - 1}>
          <FileProgressRow
            fileName={item}
            isFinished={index < progress.fileIndex}
            progress={index === progress.fileIndex ? progress : null}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.row },
  texts: { flex: 1 },
  meter: { marginTop: spacing.sm },
});
