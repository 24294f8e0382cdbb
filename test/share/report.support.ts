import { DOMParser } from '@xmldom/xmldom';
import { createReportPdf } from '../../src/services/report.service';
import { createTestFormatter, normalizeSpaces } from '../support/formatter.support';

export const WEEK = { start: '2027-01-01', end: '2027-01-07' };

export function getText(element) {
  return normalizeSpaces(element.textContent).replace(/\s+/g, ' ').trim();
}

export function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the request that the PDF generator received, with its HTML parsed. */
export async function generateReport(context, { range = WEEK, languageTag = 'en-US' } = {}) {
  await createReportPdf(context, { range, formatter: createTestFormatter(languageTag) });
  const request = context.platform.pdf.requests.at(-1);
  const document = new DOMParser().parseFromString(request.html, 'text/html');
  const rows = listElements(document, 'tr').map(row =>
    listElements(row, 'td').map(getText).filter(Boolean),
  );
  return { ...request, document, rows, text: getText(listElements(document, 'body')[0]) };
}
