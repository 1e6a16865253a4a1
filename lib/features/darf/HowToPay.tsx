import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { Icon } from '@/lib/components/Icon';
import { ListRow } from '@/lib/components/ListRow';
import { NumberedSteps } from '@/lib/components/NumberedSteps';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { spacing } from '@/lib/theme/metrics';

import { useOpenSicalc } from './useOpenSicalc';

export function HowToPay(): ReactElement {
  const { t } = useTranslation('darf');
  const openSicalc = useOpenSicalc();
  return (
    <View>
      <SectionHeading title={t('howToPay.title')} style={styles.heading} />
      <NumberedSteps
        steps={[t('howToPay.openBank'), t('howToPay.typeFields'), t('howToPay.markPaid')]}
      />
      <Card variant="rows" style={styles.sicalc}>
        <ListRow
          title={t('howToPay.sicalcTitle')}
          subtitle={t('howToPay.sicalcMessage')}
          trailing={<Icon name="external-link" color="textSubtle" />}
          onPress={openSicalc}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: spacing.md },
  sicalc: { marginTop: spacing.xl },
});
