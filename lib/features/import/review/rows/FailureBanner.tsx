import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import type { ImportFailure } from '@/lib/import/errors';
import { spacing } from '@/lib/theme/metrics';

import { describeFailure } from '../describeFailure';

interface FailureBannerProps {
  fileName: string;
  failure: ImportFailure;
}

export function FailureBanner({ fileName, failure }: FailureBannerProps): ReactElement {
  const { t } = useTranslation('import');
  const { title, cause } = describeFailure(failure, t);
  return (
    <Banner tone="loss" title={title} message={`${fileName}\n${cause}`} style={styles.banner} />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
