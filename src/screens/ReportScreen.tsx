import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { QueryFallback } from '../components/QueryFallback';
import { RangeFields } from '../components/Report/RangeFields';
import { RangePresets } from '../components/Report/RangePresets';
import { ReportContents } from '../components/Report/ReportContents';
import { ScrollScreen } from '../components/Screen';
import { ShareButton } from '../components/ShareButton';
import { getWeekRange } from '../helpers/date.helper';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/route.type';
import { isRangeTooLong, trimFutureDays } from '../rules/reportRange.rule';
import { selectDeviceLocale, selectToday } from '../store/environment.slice';
import { useGetReportSummaryQuery } from '../store/report.api';
import { createReport } from '../store/report.thunk';

export function ReportScreen({ route }: RootScreenProps<'Report'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const thisWeek = getWeekRange(today, regionCode);
  const [range, setRange] = useState(trimFutureDays(route.params.range ?? thisWeek, today));
  const isTooLong = isRangeTooLong(range);
  const summaryQuery = useGetReportSummaryQuery(range, { skip: isTooLong });
  const summary = summaryQuery.currentData;

  return (
    <ScrollScreen
      footer={
        <ShareButton
          busyLabel={t('report.creating')}
          createFile={() => dispatch(createReport(range))}
          disabled={!summary || summary.loggedDayCount === 0}
          failureMessage={t('report.failed')}
          label={t('report.share')}
        />
      }
      header={<Header title={t('report.title')} />}
      testID="report-screen"
    >
      <RangePresets range={range} thisWeek={thisWeek} today={today} onChange={setRange} />
      <RangeFields range={range} onChange={setRange} />
      {summary && <ReportContents summary={summary} />}
      {!summary && !isTooLong && <QueryFallback query={summaryQuery} />}
    </ScrollScreen>
  );
}
