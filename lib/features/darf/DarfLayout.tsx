import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { IconButton } from '@/lib/components/IconButton';
import { useToast } from '@/lib/components/OverlayProvider';
import { Screen } from '@/lib/components/Screen';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { isIssuable, type DarfSlip, type DisplayedSlip } from '@/lib/domain/darf/slip';
import { ShareErrorBanner } from '@/lib/features/sharing/ShareErrorBanner';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { spacing } from '@/lib/theme/metrics';

import type { SlipValidity } from './darfForm';
import { DarfFormImage } from './DarfFormImage';
import { SlipCard } from './SlipCard';
import { TaxpayerSheet } from './TaxpayerSheet';
import { useDarfShare, type ShareFormat } from './useDarfShare';
import { useTaxpayerIdentity } from './useTaxpayerIdentity';

type OpenSheet = 'taxpayer' | 'taxpayerThenFormat' | 'format' | null;

interface DarfLayoutProps {
  slip: DisplayedSlip;
  validity: SlipValidity;
  isEstimated?: boolean;
  aboveSlip?: ReactNode;
  belowSlip?: ReactNode;
  secondaryAction?: { label: string; onPress: () => void };
  onShared?: (slip: DarfSlip) => void;
}

/** The slip and its sharing, for an owed DARF and a paid one. */
export function DarfLayout(props: DarfLayoutProps): ReactElement {
  const { slip, validity, isEstimated = false, secondaryAction, onShared } = props;
  const { t } = useTranslation(['darf', 'common']);
  const { showToast } = useToast();
  const identity = useTaxpayerIdentity();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const { status, imageForm, imageRef, selectFormat, shareSelectedFormat } = useDarfShare({
    slip: isIssuable(slip) ? slip : null,
    validity,
    onShared,
  });
  const isSharing = status === 'sharing';

  function startSharing(): void {
    if (!isIssuable(slip)) showToast(t('late.incomplete'), 'loss');
    else setOpenSheet(identity ? 'format' : 'taxpayerThenFormat');
  }

  const shareButton = (
    <IconButton
      isFilled
      icon="share"
      label={t('share.title')}
      isDisabled={isSharing}
      onPress={startSharing}
    />
  );
  const footer = (
    <DockedBar isRow={status !== 'failed'}>
      {status === 'failed' && <ShareErrorBanner />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      <Button label={t('common:actions.share')} isLoading={isSharing} onPress={startSharing} />
    </DockedBar>
  );

  return (
    <View style={styles.fill}>
      {imageForm && <DarfFormImage form={imageForm} ref={imageRef} />}
      <Screen
        header={<Header title={t('title')} onBack={navigateBack} trailing={shareButton} />}
        footer={footer}
        contentStyle={styles.content}
      >
        <SyncNotice />
        <View style={styles.sections}>
          {props.aboveSlip}
          <SlipCard
            slip={slip}
            validity={validity}
            isEstimated={isEstimated}
            onEditTaxpayer={() => setOpenSheet('taxpayer')}
          />
          {props.belowSlip}
        </View>
      </Screen>
      <TaxpayerSheet
        isOpen={openSheet === 'taxpayer' || openSheet === 'taxpayerThenFormat'}
        onClose={() => setOpenSheet(null)}
        onSaved={() => setOpenSheet(openSheet === 'taxpayerThenFormat' ? 'format' : null)}
      />
      <OptionSheet<ShareFormat>
        isOpen={openSheet === 'format'}
        title={t('share.title')}
        options={[
          { value: 'pdf', icon: 'file-text', label: t('share.pdf'), hint: t('share.pdfHint') },
          { value: 'image', icon: 'image', label: t('share.image'), hint: t('share.imageHint') },
        ]}
        onClose={() => setOpenSheet(null)}
        onSelect={selectFormat}
        onClosed={() => void shareSelectedFormat()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: spacing.xs },
  sections: { gap: spacing.md },
});
