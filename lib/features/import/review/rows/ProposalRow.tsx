import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { Banner } from '@/lib/components/Banner';
import { ListRow } from '@/lib/components/ListRow';
import { Switch } from '@/lib/components/Switch';
import { TextLink } from '@/lib/components/TextLink';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { Proposal } from '@/lib/import/proposals/types';
import { spacing } from '@/lib/theme/metrics';

import { isUnresolvedProposal } from '../proposalStatus';
import { useProposalText } from '../useProposalText';

interface ProposalRowProps {
  proposal: Proposal;
  onAcceptChange: (isAccepted: boolean) => void;
  onEdit: () => void;
}

export function ProposalRow({ proposal, onAcceptChange, onEdit }: ProposalRowProps): ReactElement {
  const { t } = useTranslation('import');
  const { kind, tickers, terms, problem } = useProposalText(proposal);
  const title = joinFacts(tickers, kind);

  if (proposal.isDuplicate) {
    return (
      <ListRow
        isDisabled
        title={title}
        subtitle={terms}
        trailing={<Badge label={t('proposal.duplicate')} />}
      />
    );
  }

  return (
    <View>
      {isUnresolvedProposal(proposal) ? (
        <ListRow
          title={title}
          subtitle={terms}
          trailing={<Badge label={t('proposal.unresolved')} tone="due" />}
        />
      ) : (
        <Switch label={title} hint={terms} value={proposal.isAccepted} onChange={onAcceptChange} />
      )}
      {problem !== null && (
        <Banner tone="due" icon="edit-2" title={problem} onPress={onEdit} style={styles.problem} />
      )}
      {problem === null && proposal.editableFields.length > 0 && (
        <View style={styles.link}>
          <TextLink label={t('proposal.edit')} trailingIcon="edit-2" onPress={onEdit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { marginHorizontal: spacing.row, marginBottom: spacing.row },
  link: { marginTop: -spacing.md, paddingHorizontal: spacing.row },
});
