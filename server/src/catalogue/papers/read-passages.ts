import { hash } from 'node:crypto';
import { id } from '@tracker/core/contract/common';
import { passageBody, type PassageBody } from '@tracker/core/contract/course';
import { invalid } from '../../platform/http/refusal';
import { quoted } from '../../platform/spreadsheets/faults';
import { isAsDownloaded, passageCells, type PaperRow } from './paper-sheet';
import type { SheetImages } from './sheet-images';

const LONGEST_ID = 64;

const namesIn = (cell: string): string[] => cell.split(/[,;\n]/).flatMap((name) => name.trim() || []);

/** A name that is already an id stays as it is, so that a download comes back with the same ids. */
function idOf(name: string): string {
  const joined = name.replace(/\s+/g, '-');
  if (id.safeParse(joined).success) return joined;
  const mark = hash('sha256', joined.toLowerCase(), 'hex').slice(0, 6);
  return `${joined.replace(/[^\w-]/g, '').slice(0, LONGEST_ID - mark.length - 1)}-${mark}`;
}

/** The passages of a sheet, as its rows give them. */
export class SheetPassages {
  private readonly rows = new Map<string, PaperRow>();
  readonly all: PassageBody[] = [];

  constructor(
    private readonly images: SheetImages,
    private readonly stored: readonly PassageBody[],
  ) {}

  rowOf(passageId: string): PaperRow | undefined {
    return this.rows.get(passageId);
  }

  /** `image` is the row's picture, unless that belongs to a question in the same row. */
  add(row: PaperRow, image: string): void {
    const [name, second] = namesIn(row.passageName);
    if (!name || second) throw invalid('a passage needs one Passage name, with no comma in it');
    const passageId = idOf(name);
    const first = this.rows.get(passageId);
    // A cell that is merged or filled down repeats its passage.
    if (first?.passageText === row.passageText) return;
    if (first) throw invalid(`row ${first.row} has another passage named ${quoted(name)}. Give each its own name`);
    this.rows.set(passageId, row);

    const kept = this.stored.find((passage) => passage.id === passageId);
    if (kept && !image && isAsDownloaded(row, passageCells(kept), 'passageTitle', 'passageText')) {
      this.all.push(kept);
      return;
    }
    const textMd = this.images.illustrated(row.passageText, image, 'Picture for this passage');
    const { data, error } = passageBody.safeParse({ id: passageId, title: row.passageTitle, textMd });
    const [issue] = error?.issues ?? [];
    if (!data) throw invalid(`Passage ${issue?.path[0] === 'title' ? 'title' : 'text'} ${issue?.message}`);
    this.all.push(data);
  }

  /** The ids of the passages that a question's cell names, in any case. */
  idsNamed(cell: string): string[] {
    const ids = [...this.rows.keys()];
    return namesIn(cell).map((name) => {
      const wanted = idOf(name);
      const found = this.rows.has(wanted) ? wanted : ids.find((each) => each.toLowerCase() === wanted.toLowerCase());
      if (!found) throw invalid(`no row has the Passage text for ${quoted(name)}`);
      return found;
    });
  }
}
