import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Card } from '@/lib/components/Card';
import { DockedBar } from '@/lib/components/DockedBar';
import { Header } from '@/lib/components/Header';
import { ListScreen } from '@/lib/components/ListScreen';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Segments } from '@/lib/components/Segments';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { AnnualReport } from '@/lib/domain/annualReport/types';
import { AssetClassSheet } from '@/lib/features/position/AssetClassSheet';
import { ShareErrorBanner } from '@/lib/features/sharing/ShareErrorBanner';
import { useFileShare } from '@/lib/features/sharing/useFileShare';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { CompanySheet } from './CompanySheet';
import { renderReportHtml } from './renderReportHtml';
import { ReportEntryCard } from './ReportEntryCard';
import { ReportLimits } from './ReportLimits';
import { ReportSummary } from './ReportSummary';
import { describeProgram } from './reportText';
import {
  REPORT_TABS,
  type ReportEntry,
  type ReportQuestion,
  type ReportSection,
  type ReportTab,
} from './types';
import { YearTitle } from './YearTitle';

type ListItem = ReportSection | ReportEntry;

function isSection(item: ListItem): item is ReportSection {
  return 'entries' in item;
}

function SectionIntro({ title, note, entries }: ReportSection): ReactElement {
  const { t } = useTranslation('annualReport');
  return (
    <View style={styles.intro}>
      <View>
        <SectionHeading title={title} style={styles.heading} />
        <Text variant="caption" color="textSubtle">
          {note}
        </Text>
      </View>
      {entries.length === 0 && (
        <Card variant="filled">
          <Text variant="label" color="textSupporting">
            {t('emptySection')}
          </Text>
        </Card>
      )}
    </View>
  );
}

function ShareBar({ report }: { report: AnnualReport }): ReactElement {
  const { t } = useTranslation('annualReport');
  const { language } = useFormat();
  const calculation = useCalculation();
  const { status, shareFile } = useFileShare('annualReportFailed');

  function sharePdf(): void {
    const fileName = t('fileName', { year: report.year });
    void shareFile((fileSharing) =>
      fileSharing.sharePdf(fileName, renderReportHtml(report, calculation, language)),
    );
  }

  return (
    <DockedBar>
      {status === 'failed' && <ShareErrorBanner />}
      <Button icon="share" label={t('share')} isLoading={status === 'sharing'} onPress={sharePdf} />
    </DockedBar>
  );
}

interface ReportListProps {
  report: AnnualReport;
  sections: readonly ReportSection[];
}

export function ReportList({ report, sections }: ReportListProps): ReactElement {
  const { t } = useTranslation('annualReport');
  const [selectedTab, setSelectedTab] = useState<ReportTab>('holdings');
  const [question, setQuestion] = useState<ReportQuestion | null>(null);
  const items = useMemo(
    () =>
      sections
        .filter(({ tab }) => tab === selectedTab)
        .flatMap((section): ListItem[] => [section, ...section.entries]),
    [sections, selectedTab],
  );
  const summary = {
    title: t('yearTitle', { year: report.year }),
    subtitle: t(`tabs.${selectedTab}`),
  };
  const sheetProps = { ticker: question?.ticker ?? '', onClose: () => setQuestion(null) };

  return (
    <>
      <ListScreen
        header={<Header onBack={navigateBack} summary={summary} />}
        footer={<ShareBar report={report} />}
        data={items}
        keyExtractor={(item) => (isSection(item) ? item.title : item.key)}
        getItemType={(item) => (isSection(item) ? 'section' : 'entry')}
        renderItem={({ item }) =>
          isSection(item) ? (
            <SectionIntro {...item} />
          ) : (
            <ReportEntryCard entry={item} onAnswer={setQuestion} />
          )
        }
        ListHeaderComponent={
          <>
            <YearTitle year={report.year} />
            <ReportSummary report={report} />
            <Segments
              label={t('tabs.label')}
              options={REPORT_TABS.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
              value={selectedTab}
              onChange={setSelectedTab}
            />
            <Text variant="footnote" color="textSubtle" style={styles.program}>
              {`${t('copyHint')} ${describeProgram(report, t)}`}
            </Text>
          </>
        }
        ListFooterComponent={ReportLimits}
      />
      <AssetClassSheet {...sheetProps} isOpen={question?.kind === 'assetClass'} />
      <CompanySheet {...sheetProps} isOpen={question !== null && question.kind !== 'assetClass'} />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { marginTop: spacing.xl, marginBottom: spacing.xxs },
  program: { marginTop: spacing.sm },
});
