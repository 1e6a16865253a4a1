import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '@/lib/components/fields/SelectField';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListScreen } from '@/lib/components/ListScreen';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import type { Portfolio } from '@/lib/domain/records';
import { DownloadGate } from '@/lib/features/shell/DownloadGate';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { listImports, type ImportEntry } from '@/lib/import/history';
import { useRecords } from '@/lib/records/useRecords';
import type { PickableFileType } from '@/lib/services/types';
import { spacing } from '@/lib/theme/metrics';

import { CardSegment } from '../CardSegment';
import { ImportHistoryRow } from './ImportHistoryRow';
import { SourceList } from './SourceList';
import { UndoImportSheet } from './UndoImportSheet';

interface ChooseStepProps {
  portfolio: Portfolio;
  onPortfolioChange: (portfolioId: string) => void;
  onPickFiles: (fileType: PickableFileType) => void;
}

export function ChooseStep({
  portfolio,
  onPortfolioChange,
  onPickFiles,
}: ChooseStepProps): ReactElement {
  const { t } = useTranslation('import');
  const getPortfolioName = usePortfolioName();
  const records = useRecords();
  const entries = useMemo(() => listImports(records), [records]);
  const [entryToUndo, setEntryToUndo] = useState<ImportEntry | null>(null);

  const listHeader = (
    <View>
      <LargeTitle title={t('title')} subtitle={t('choose.lead')} />
      <DownloadGate>
        <SyncNotice />
        <SourceList onPickFiles={onPickFiles} />
        <SelectField
          label={t('choose.destination')}
          options={records.portfolio.map((item) => ({
            value: item.id,
            label: getPortfolioName(item),
          }))}
          value={portfolio.id}
          onChange={onPortfolioChange}
        />
      </DownloadGate>
      <SectionHeading title={t('history.title')} variant="subheading" style={styles.heading} />
    </View>
  );

  return (
    <>
      <ListScreen
        header={<Header onBack={navigateBack} summary={{ title: t('title') }} />}
        data={entries}
        keyExtractor={(entry) => entry.importId}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Text variant="label" color="textSubtle">
            {t('history.empty')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <ImportHistoryRow entry={item} onUndo={() => setEntryToUndo(item)} />
          </CardSegment>
        )}
      />
      <UndoImportSheet entry={entryToUndo} onClose={() => setEntryToUndo(null)} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.md } });
