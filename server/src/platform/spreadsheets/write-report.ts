import { runApart } from '../apart/run-apart';
import { tooLarge } from '../http/refusal';
import { writeReportHere, type Report } from './write-workbook';

/** Up to this many take less time to write than an answer may wait, and less than a process takes to start. */
export const CELLS_WRITTEN_HERE = 4_000;

const writeApart = runApart<Report, Buffer>('report-writer', () =>
  tooLarge('These results are too many for one workbook. GET /course/results has them all.'),
);

export const writeReport = (report: Report): Promise<Buffer> =>
  report.rows.length * report.columns.length > CELLS_WRITTEN_HERE ? writeApart(report) : writeReportHere(report);
