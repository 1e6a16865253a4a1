import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from './Badge';

const STATUS_STYLES = {
  noTax: { tone: 'neutral', icon: 'minus' },
  exempt: { tone: 'gain', variant: 'muted', icon: 'shield' },
  due: { tone: 'due', icon: 'clock' },
  belowMinimum: { tone: 'neutral', icon: 'arrow-right' },
  paid: { tone: 'gain', icon: 'check' },
  overdue: { tone: 'loss', variant: 'solid', icon: 'alert-circle' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function TaxStatusBadge({ status }: { status: keyof typeof STATUS_STYLES }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`taxStatuses.${status}`)} {...STATUS_STYLES[status]} />;
}
