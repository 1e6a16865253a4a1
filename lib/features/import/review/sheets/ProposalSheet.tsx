import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { Card } from '@/lib/components/Card';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { Proposal, ProposalEdit } from '@/lib/import/proposals/types';

import { useProposalText } from '../useProposalText';
import { ProposalFields } from './ProposalFields';
import { createProposalEdit, createProposalSchema, getInitialValues } from './proposalForm';

function ProposalSource({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('import');
  const { kind, tickers } = useProposalText(proposal);
  const { draft, heldQuantity, reportedQuantity } = proposal;
  const hasHolding = heldQuantity !== null && draft.ticker !== '';
  return (
    <Card variant="filled">
      <Text variant="bodyStrong">{joinFacts(tickers, kind)}</Text>
      <Text variant="caption" color="textSupporting">
        {joinFacts(
          t('proposal.reportedQuantity', { quantity: formatQuantity(reportedQuantity) }),
          hasHolding && t('proposal.heldQuantity', { quantity: formatQuantity(heldQuantity) }),
        )}
      </Text>
    </Card>
  );
}

interface ProposalFormProps {
  proposal: Proposal;
  onSubmit: (edit: ProposalEdit) => void;
}

function ProposalForm({ proposal, onSubmit }: ProposalFormProps): ReactElement {
  const { t } = useTranslation('import');
  const initialValues = getInitialValues(proposal);
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createProposalSchema(proposal, t)}
      onSubmit={(values) => onSubmit(createProposalEdit(values, initialValues))}
    >
      {({ submitForm }) => (
        <>
          <ProposalSource proposal={proposal} />
          <ProposalFields proposal={proposal} />
          <Button label={t('proposal.apply')} onPress={() => void submitForm()} />
        </>
      )}
    </Formik>
  );
}

interface ProposalSheetProps {
  /** The sheet is closed while this is `null`. */
  proposal: Proposal | null;
  onEdit: (proposalId: string, edit: ProposalEdit) => void;
  onClose: () => void;
}

export function ProposalSheet({ proposal, onEdit, onClose }: ProposalSheetProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <Sheet isOpen={proposal !== null} title={t('proposal.sheetTitle')} onClose={onClose}>
      {proposal && (
        <ProposalForm
          key={proposal.id}
          proposal={proposal}
          onSubmit={(edit) => {
            onEdit(proposal.id, edit);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
