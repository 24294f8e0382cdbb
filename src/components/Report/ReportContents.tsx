import { useTranslation } from 'react-i18next';
import type { DaysSummary } from '../../types/summary.type';
import { AppText } from '../AppText';
import { AverageTiles } from '../AverageTiles';
import { Box } from '../Box';
import { Card, Panel } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { SectionTitle } from '../SectionTitle';

const CONTENTS = [
  { id: 'goals', icon: 'target' },
  { id: 'charts', icon: 'chart-bar' },
  { id: 'foods', icon: 'silverware-variant' },
  { id: 'days', icon: 'table' },
] as const;

/** What the PDF will hold for the chosen range. */
export function ReportContents({ summary }: { summary: DaysSummary }) {
  const { t } = useTranslation();
  if (summary.loggedDayCount === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        message={t('report.empty.message')}
        title={t('report.empty.title')}
      />
    );
  }
  return (
    <>
      <Panel gap="sm" testID="report-summary">
        <AppText color="onPanel" size="subheading">
          {t('report.loggedDays', { part: summary.loggedDayCount, count: summary.dayCount })}
        </AppText>
        <AverageTiles summary={summary} />
      </Panel>
      <SectionTitle title={t('report.contentsTitle')} />
      <Card gap="sm">
        {CONTENTS.map(({ id, icon }) => (
          <Box key={id} row gap="sm">
            <Icon name={icon} size={22} />
            <AppText>{t(`report.contents.${id}`)}</AppText>
          </Box>
        ))}
      </Card>
    </>
  );
}
