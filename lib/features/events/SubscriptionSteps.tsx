import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/lib/components/Card';
import { NumberedSteps } from '@/lib/components/NumberedSteps';

export function SubscriptionSteps(): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'subscription' });
  return (
    <Card>
      <NumberedSteps steps={[t('quantityStep'), t('rightStep'), t('costStep')]} />
    </Card>
  );
}
