import type { ShareableFile } from '../platform/file.interface';
import { createReportPdf } from '../services/report.service';
import type { DateRange } from '../types/date.type';
import { selectFormatter } from './language.selector';
import type { AppThunk } from './root.reducer';

/** Creates the PDF review of `range` in the app's current language. */
export function createReport(range: DateRange): AppThunk<Promise<ShareableFile>> {
  return (_dispatch, getState, context) =>
    createReportPdf(context, { range, formatter: selectFormatter(getState()) });
}
