import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { Icon } from '@/lib/components/Icon';
import { ListRow } from '@/lib/components/ListRow';
import { Text } from '@/lib/components/Text';
import type { FilePreview } from '@/lib/import/preview/types';
import type { SkippedRow, SkipReason } from '@/lib/import/sheets/types';
import { spacing } from '@/lib/theme/metrics';

import { CardHeader } from './CardHeader';

/** Rows skipped for these reasons can affect the tax, so they are shown as warnings. */
const WARNING_REASONS: readonly SkipReason[] = [
  'unknownMovement',
  'unsupportedFuture',
  'forward',
  'debitedEvent',
  'taxableYield',
];

export function SheetHeader({ file }: { file: FilePreview }): ReactElement {
  const { t } = useTranslation('import');
  if (file.layout === 'movements') {
    const reference = t('counts.proposals', { count: file.proposals.length });
    return <CardHeader icon="grid" title={t('sheet.movements')} reference={reference} />;
  }
  return (
    <CardHeader
      icon="grid"
      title={t(file.layout === 'legacyTrades' ? 'sheet.legacyTrades' : 'sheet.trades')}
      reference={t('counts.trades', { count: file.sheetTrades.length })}
    >
      {file.newTradeCount > 0 && (
        <Banner title={t('sheet.noFeesTitle')} message={t('sheet.noFeesMessage')} />
      )}
    </CardHeader>
  );
}

interface SkipReasonRowProps {
  reason: SkipReason;
  rowCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SkipReasonRow({
  reason,
  rowCount,
  isExpanded,
  onToggle,
}: SkipReasonRowProps): ReactElement {
  const { t } = useTranslation('import');
  const isWarning = WARNING_REASONS.includes(reason);
  return (
    <ListRow
      icon={isWarning ? 'alert-triangle' : 'minus-circle'}
      iconColor={isWarning ? 'due' : 'textSubtle'}
      title={t('sheet.skippedRows', { count: rowCount })}
      subtitle={t(`sheet.skipReasons.${reason}`)}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSubtle" />}
      onPress={onToggle}
    />
  );
}

export function SkippedSheetRow({ row }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation('import');
  return (
    <View accessible style={styles.skippedRow}>
      <Text variant="mono" color="textSubtle">
        {t('sheet.rowNumber', { row: row.rowNumber })}
      </Text>
      <Text variant="caption" color="textSupporting" style={styles.description}>
        {row.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  skippedRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  description: { flex: 1 },
});
