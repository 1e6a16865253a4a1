import type { IconName } from '@/lib/components/Icon';
import type { ActionType } from '@/lib/domain/records';

export const ACTION_ICONS: Record<ActionType, IconName> = {
  split: 'layers',
  bonus: 'gift',
  conversion: 'repeat',
  spinOff: 'git-branch',
  capitalReturn: 'corner-down-left',
  fractionSale: 'pie-chart',
};
