import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/lib/components/OverlayProvider';
import { SICALC_URL } from '@/lib/domain/darf/slip';

export function useOpenSicalc(): () => void {
  const { t } = useTranslation('darf');
  const { showToast } = useToast();
  return () => {
    Linking.openURL(SICALC_URL).catch(() => showToast(t('howToPay.linkFailed'), 'loss'));
  };
}
