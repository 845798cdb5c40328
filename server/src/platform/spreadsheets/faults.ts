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

/** Gathers a file's faults, so that all of them are told at once. */
export class RowFaults {
  private readonly faults: RowFault[];

  constructor(found: readonly RowFault[] = []) {
    this.faults = [...found];
  }

  add(row: number, cause: string): void {
    this.faults.push({ row, cause });
  }

  has(row: number): boolean {
    return this.faults.some((fault) => fault.row === row);
  }

  /** What `read` gives. If it refuses, that is a fault of the row. */
  attempt<Value>(row: number, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.add(row, error.message);
      return undefined;
    }
  }

  refuseIfAny(): void {
    if (this.faults.length > 0) throw new FileRefusal(this.faults);
  }
}

const QUOTED_CHARACTERS = 40;

export const quoted = (cell: string): string =>
  `"${cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell}"`;
