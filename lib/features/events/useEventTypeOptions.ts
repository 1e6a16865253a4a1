import { useTranslation } from 'react-i18next';

import type { Option } from '@/lib/components/option';
import { ACTION_TYPES } from '@/lib/domain/records';

import type { EventType } from './actionFormValues';
import { ACTION_ICONS } from './actionIcons';

/** A stored action cannot become a subscription, which is a trade. */
export function useEventTypeOptions(isNew: boolean): Option<EventType>[] {
  const { t } = useTranslation(['events', 'common']);
  const actionOptions = ACTION_TYPES.map((actionType) => ({
    value: actionType,
    icon: ACTION_ICONS[actionType],
    label: t(`common:actionTypes.${actionType}`),
    hint: t(`hints.${actionType}`),
  }));
  const subscriptionOption: Option<EventType> = {
    value: 'subscription',
    icon: 'plus-circle',
    label: t('subscription.label'),
    hint: t('hints.subscription'),
  };
  return isNew ? [...actionOptions, subscriptionOption] : actionOptions;
}
