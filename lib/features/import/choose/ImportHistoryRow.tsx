import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/lib/components/IconButton';
import { ListRow } from '@/lib/components/ListRow';
import { getBrokerName } from '@/lib/domain/brokers';
import { formatDateRange, formatTimestamp } from '@/lib/i18n/formatDate';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { ImportEntry } from '@/lib/import/history';

import { describeEntry } from './describeEntry';

interface ImportHistoryRowProps {
  entry: ImportEntry;
  onUndo: () => void;
}

export function ImportHistoryRow({ entry, onUndo }: ImportHistoryRowProps): ReactElement {
  const { t } = useTranslation('import');
  const time = formatTimestamp(entry.importedAt);
  const source = joinFacts(
    entry.brokerIds.map(getBrokerName).join(', '),
    formatDateRange(entry.firstDate, entry.lastDate),
  );
  return (
    <ListRow
      icon={entry.noteCount > 0 ? 'file-text' : 'grid'}
      title={describeEntry(entry, t)}
      subtitle={`${source}\n${t('history.importedAt', { time })}`}
      trailing={
        <IconButton
          icon="rotate-ccw"
          color="loss"
          label={t('history.undoLabel', { time })}
          onPress={onUndo}
        />
      }
    />
  );
}
