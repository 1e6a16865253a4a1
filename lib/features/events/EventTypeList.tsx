import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/lib/components/Divider';
import { ListRow } from '@/lib/components/ListRow';
import type { Option } from '@/lib/components/option';
import { Text } from '@/lib/components/Text';

import type { EventType } from './actionFormValues';

interface EventTypeListProps {
  options: readonly Option<EventType>[];
  onSelect: (eventType: EventType) => void;
}

export function EventTypeList({ options, onSelect }: EventTypeListProps): ReactElement {
  const { t } = useTranslation('events');
  return (
    <>
      <Text variant="bodyLarge" color="textSubtle">
        {t('action.question')}
      </Text>
      <DividedList>
        {options.map(({ value, icon, label, hint }) => (
          <ListRow
            key={value}
            isFlush
            icon={icon}
            title={label}
            subtitle={hint}
            onPress={() => onSelect(value)}
          />
        ))}
      </DividedList>
    </>
  );
}
