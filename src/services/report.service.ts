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
import type { ReportPreview } from '../types/report.type';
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

export async function getReportPreview(
  context: ServiceContext,
  range: DateRange,
): Promise<ReportPreview> {
  const days = await getReportDays(context, range);
  return { summary: summarizeDays(days), goals: days.at(-1)?.goals ?? null };
}

export async function createReportPdf(
  context: ServiceContext,
  { range, formatter }: { range: DateRange; formatter: Formatter },
): Promise<ShareableFile> {
  const { clock, locale, pdf } = context.platform;
  const days = await getReportDays(context, range);
  const report = buildReport(range, days, toDateKey(clock.getNow()));
  const pageSize = getPageSize(locale.getDeviceLocale().regionCode);
  return pdf.generatePdf({
    html: renderReport(report, pageSize, formatter),
    baseName: `lupini-review-${range.start}-${range.end}`,
    pageSize,
  });
}
