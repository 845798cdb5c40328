import { serveApart } from '../apart/serve-apart';
import { writeReportHere } from './write-workbook';

serveApart(writeReportHere);
