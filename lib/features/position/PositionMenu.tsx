import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/lib/components/IconButton';
import type { Option } from '@/lib/components/option';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';

import type { PositionAction } from './usePositionActions';

interface PositionMenuProps {
  ticker: string;
  actions: PositionAction[];
  onRemove?: () => void;
}

export function PositionMenu({
  ticker,
  actions,
  onRemove,
}: PositionMenuProps): ReactElement | null {
  const { t } = useTranslation(['position', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<PositionAction['name'] | 'remove'>[] = actions.map(({ name, icon }) => ({
    value: name,
    icon,
    label: t(`actions.${name}`),
    hint: t(`actions.${name}Hint`),
  }));
  if (onRemove) {
    const label = t('actions.remove');
    options.push({ value: 'remove', icon: 'trash-2', label, isDestructive: true });
  }
  if (options.length === 0) return null;

  function runAction(selectedName: string): void {
    const action = actions.find(({ name }) => name === selectedName);
    if (action) router.push(action.href);
    else onRemove?.();
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={ticker}
        options={options}
        onSelect={runAction}
      />
    </>
  );
}
