import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { TextLink } from '@/lib/components/TextLink';
import { formatPasteAmount } from '@/lib/domain/annualReport/programText';
import type { DisplayedSlip } from '@/lib/domain/darf/slip';
import { formatCpf } from '@/lib/domain/darf/taxpayerIds';
import type { Centavos } from '@/lib/domain/money';
import { useCopyText } from '@/lib/features/sharing/useCopyText';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatMoney, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';

import { useTaxpayerIdentity } from './useTaxpayerIdentity';

type AmountName = 'principal' | 'fine' | 'interest' | 'total';

interface CopyableRowProps {
  name: AmountName | 'code' | 'period' | 'dueDate' | 'name' | 'cpf';
  value: string;
  pasteText?: string;
}

function CopyableRow({ name, value, pasteText = value }: CopyableRowProps): ReactElement {
  const { t } = useTranslation('darf');
  const copyText = useCopyText();
  return (
    <LabelValueRow
      isCompact
      isEmphasized={name === 'total'}
      label={t(`rows.${name}`)}
      value={value}
      actionIcon="copy"
      onPress={() => void copyText(pasteText, t(`copied.${name}`))}
    />
  );
}

function AmountRow({ name, amount }: { name: AmountName; amount: Centavos | null }): ReactElement {
  const { t } = useTranslation('darf');
  if (amount === null) {
    const label = t(`rows.${name}`);
    return <LabelValueRow isEmphasized={name === 'total'} label={label} value={UNDEFINED_VALUE} />;
  }
  return (
    <CopyableRow name={name} value={formatMoney(amount)} pasteText={formatPasteAmount(amount)} />
  );
}

export function SlipRows({ slip }: { slip: DisplayedSlip }): ReactElement {
  return (
    <>
      <CopyableRow name="code" value={slip.code} />
      <CopyableRow name="period" value={formatDate(slip.period)} />
      <CopyableRow name="dueDate" value={formatDate(slip.dueDate)} />
      <AmountRow name="principal" amount={slip.principal} />
      <AmountRow name="fine" amount={slip.fine} />
      <AmountRow name="interest" amount={slip.interest} />
      <Divider />
      <AmountRow name="total" amount={slip.total} />
    </>
  );
}

export function TaxpayerRows({ onEdit }: { onEdit: () => void }): ReactElement {
  const { t } = useTranslation('darf');
  const identity = useTaxpayerIdentity();
  if (!identity) {
    return <TextLink label={t('taxpayer.add')} trailingIcon="arrow-right" onPress={onEdit} />;
  }
  return (
    <>
      <CopyableRow name="name" value={identity.name} />
      <CopyableRow name="cpf" value={formatCpf(identity.cpf)} pasteText={identity.cpf} />
      <TextLink label={t('taxpayer.edit')} onPress={onEdit} />
    </>
  );
}
