import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { DarfSlip } from '@/lib/domain/darf/slip';
import { useFileShare, type ShareStatus } from '@/lib/features/sharing/useFileShare';

import { createDarfForm, type DarfForm, type SlipValidity } from './darfForm';
import { renderDarfHtml } from './renderDarfHtml';
import { useTaxpayerIdentity } from './useTaxpayerIdentity';

export type ShareFormat = 'pdf' | 'image';

export interface DarfShareOptions {
  /** Null while an amount is missing. */
  slip: DarfSlip | null;
  validity: SlipValidity;
  onShared?: (slip: DarfSlip) => void;
}

export interface DarfShare {
  status: ShareStatus;
  /** Non-null while `DarfFormImage` must be mounted with `imageRef`. */
  imageForm: DarfForm | null;
  imageRef: RefObject<View | null>;
  selectFormat(format: ShareFormat): void;
  /** Call it after the format sheet is dismissed. It does nothing when no format was selected. */
  shareSelectedFormat(): Promise<void>;
}

export function useDarfShare({ slip, validity, onShared }: DarfShareOptions): DarfShare {
  const identity = useTaxpayerIdentity();
  const { status, shareFile } = useFileShare('darfFailed');
  const imageRef = useRef<View>(null);
  const [format, setFormat] = useState<ShareFormat | null>(null);
  const form = format && slip && identity && createDarfForm(slip, identity, validity);

  async function shareSelectedFormat(): Promise<void> {
    if (!slip || !form) return setFormat(null);

    const baseName = `darf-${slip.taxMonthId}`;
    const isShared = await shareFile((fileSharing) =>
      format === 'pdf'
        ? fileSharing.sharePdf(`${baseName}.pdf`, renderDarfHtml(form))
        : fileSharing.shareImage(`${baseName}.png`, imageRef),
    );
    setFormat(null);
    if (isShared) onShared?.(slip);
  }

  return {
    status,
    imageForm: format === 'image' ? form : null,
    imageRef,
    selectFormat: setFormat,
    shareSelectedFormat,
  };
}
