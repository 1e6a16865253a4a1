import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteAccount, useDeleteAllData } from '@/lib/auth/useAccountMutations';
import { Card } from '@/lib/components/Card';
import { spacing } from '@/lib/theme/metrics';

import { DeletionRow } from './DeletionRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dataDeletion = useDeleteAllData();
  const accountDeletion = useDeleteAccount();
  return (
    <>
      <SettingsGroup title={t('account.title')}>
        <SignOutRow />
      </SettingsGroup>
      <Card variant="rows" style={styles.deletions}>
        <DeletionRow scope="data" mutation={dataDeletion} />
        <DeletionRow scope="account" mutation={accountDeletion} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ deletions: { marginTop: spacing.md } });
