import { serveApart } from '../apart/serve-apart';
import { parseTable, type TableShape } from './parse-table';

export interface TableFile {
  bytes: Buffer;
  shape: TableShape<string>;
}

serveApart(({ bytes, shape }: TableFile) => parseTable(bytes, shape));
