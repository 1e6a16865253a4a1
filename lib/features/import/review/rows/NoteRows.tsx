import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { ListRow } from '@/lib/components/ListRow';
import { useFormat } from '@/lib/components/useFormat';
import type { RecordDraft } from '@/lib/domain/records';
import { formatDate } from '@/lib/i18n/formatDate';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { SkippedNoteLine } from '@/lib/import/notes/types';
import { spacing } from '@/lib/theme/metrics';

import { CardHeader } from './CardHeader';

interface NoteProps {
  note: RecordDraft<'note'>;
}

export function NoteHeader({ note }: NoteProps): ReactElement {
  const { t } = useTranslation('import');
  const { brokerName, noteNumber, tradeDate } = note;
  const numberText = noteNumber === null ? t('note.noNumber') : t('note.number', { noteNumber });
  return (
    <CardHeader
      icon="file-text"
      title={brokerName}
      reference={joinFacts(numberText, formatDate(tradeDate))}
    />
  );
}

export function SkippedLineRow({ line }: { line: SkippedNoteLine }): ReactElement {
  const { t } = useTranslation('import');
  return (
    <ListRow
      isDisabled
      title={line.securityText}
      subtitle={t(`note.skipReasons.${line.reason}`, { page: line.page })}
      trailing={<Badge label={t('note.skipped')} tone="due" />}
    />
  );
}

export function NoteTotals({
  note,
  hasUnallocatedFees,
}: NoteProps & { hasUnallocatedFees: boolean }): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { formatMoney } = useFormat();
  return (
    <View style={styles.totals}>
      <LabelValueRow
        isCompact
        label={t('common:terms.fees')}
        hint={hasUnallocatedFees ? t('note.unallocatedFees') : undefined}
        value={formatMoney(note.fees)}
      />
      <LabelValueRow
        isCompact
        label={t('common:terms.withheldTax')}
        value={formatMoney(note.withheldTax)}
      />
      {note.dayTradeWithheldTax > 0 && (
        <LabelValueRow
          isCompact
          label={t('note.dayTradeWithheldTax')}
          value={formatMoney(note.dayTradeWithheldTax)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
