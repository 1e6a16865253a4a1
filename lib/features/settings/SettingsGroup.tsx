import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/lib/components/Card';
import { SectionHeading } from '@/lib/components/SectionHeading';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <>
      <SectionHeading variant="overline" title={title} />
      <Card variant="rows">{children}</Card>
    </>
  );
}
