import { Refusal } from '../http/refusal';

const FAULTS_IN_MESSAGE = 100;

export interface RowFault {
  row: number;
  cause: string;
}

function describe(faults: readonly RowFault[]): string {
  const shown = faults.slice(0, FAULTS_IN_MESSAGE).map(({ row, cause }) => `Row ${row}: ${cause}`);
  const unshown = faults.length - shown.length;
  return ['Nothing was saved.', ...shown, ...(unshown > 0 ? [`And ${unshown} more.`] : [])].join('\n');
}

/** A file refused whole, with every faulty row. */
export class FileRefusal extends Refusal {
  readonly faults: RowFault[];

  constructor(faults: readonly RowFault[]) {
    const inOrder = faults.toSorted((a, b) => a.row - b.row);
    super(400, 'invalid_request', describe(inOrder));
    this.faults = inOrder;
  }
}

const QUOTED_CHARACTERS = 40;

export const quoted = (cell: string): string =>
  `"${cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell}"`;
