import { MAX_REPORT_DAY_COUNT } from '../constants/report.constant';
import { toDateKey } from '../helpers/date.helper';
import type { Formatter } from '../helpers/format.helper';
import { renderReport } from '../helpers/reportDocument.helper';
import type { ShareableFile } from '../platform/file.interface';
import { buildReport, getPageSize } from '../rules/report.rule';
import { isRangeTooLong } from '../rules/reportRange.rule';
import { summarizeDays } from '../rules/summary.rule';
import type { DateRange } from '../types/date.type';
import type { Day } from '../types/meal.type';
import type { DaysSummary } from '../types/summary.type';
import type { ServiceContext } from './context.service';
import { getDays } from './day.service';

async function getReportDays(context: ServiceContext, range: DateRange): Promise<Day[]> {
  if (isRangeTooLong(range)) {
    throw new RangeError(
      `range ${range.start} to ${range.end} exceeds ${MAX_REPORT_DAY_COUNT} days`,
    );
  }
  return getDays(context, range);
}

export async function getReportSummary(
  context: ServiceContext,
  range: DateRange,
): Promise<DaysSummary> {
  return summarizeDays(await getReportDays(context, range));
}

export async function createReportPdf(
  context: ServiceContext,
  { range, formatter }: { range: DateRange; formatter: Formatter },
): Promise<ShareableFile> {
  const { clock, locale, pdf } = context.platform;
  const days = await getReportDays(context, range);
  const { regionCode } = locale.getDeviceLocale();
  const report = buildReport(days, { range, regionCode, createdOn: toDateKey(clock.getNow()) });
  const pageSize = getPageSize(regionCode);
  return pdf.generatePdf({
    html: renderReport(report, pageSize, formatter),
    baseName: `lupini-review-${range.start}-${range.end}`,
    pageSize,
  });
}
