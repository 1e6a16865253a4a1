import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/lib/auth/useSession';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';

import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { IdentityCard } from './IdentityCard';
import { PreferencesSection } from './PreferencesSection';
import { SettingsFooter } from './SettingsFooter';
import { SyncSection } from './SyncSection';

/** Has no `RecordsGate`: signing out must work when the records do not load. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const title = t('tabs.settings');
  return (
    <Screen isTab header={<Header summary={{ title }} />}>
      <LargeTitle title={title} />
      {user && <IdentityCard user={user} />}
      <SyncSection />
      <PreferencesSection />
      <DataSection />
      <AccountSection />
      <SettingsFooter />
    </Screen>
  );
}
